export const craving = {
  title: 'Let it pass',
  subtitle: 'A craving rises, peaks and fades.',
  inhale: 'Breathe in',
  exhale: 'Breathe out',
  remainingTime: 'Time left: {{time}}',
  outcomeTitle: 'How did it go?',
  outcomeSubtitle: 'You took a moment for yourself.\nEither answer counts.',
  resisted: 'I held on',
  smoked: 'I smoked',
  extend: 'Two more minutes',
  acknowledgementTitle: 'You held on',
  acknowledgementSubtitle: 'That craving came and went.\nTake this calm with you.',
};
