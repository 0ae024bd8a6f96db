export const onboarding = {
  progress: '{{step}} of {{total}}',
  progressLabel: 'Step {{step}} of {{total}}',
  start: 'Start',
  baseline: {
    title: 'Smoke less,\none step at a time',
    subtitle: 'Calando lowers your daily goal gently.\nNo account, and no judgement.',
    question: 'How many do you smoke a day?',
  },
  pack: {
    title: 'What does a pack cost?',
    subtitle: 'To work out what you save.',
    unitSaving: 'Each one you skip saves {{amount}}.',
  },
  pace: {
    title: 'Choose your pace',
    subtitle: 'You can change it at any time.',
    daysPerCigarette: 'About one fewer every {{count}} days',
    cigarettesPerDay_one: 'About one fewer each day',
    cigarettesPerDay_other: 'About {{count}} fewer each day',
  },
  summary: {
    title: 'You’re ready',
    subtitle: 'You only ever see today’s goal and tomorrow’s.',
  },
};
