import type { craving as english } from '../en/craving';

export const craving: typeof english = {
  title: 'Laissez-la passer',
  subtitle: 'Une envie monte, culmine, puis s’éloigne.',
  inhale: 'Inspirez',
  exhale: 'Expirez',
  remainingTime: 'Temps restant : {{time}}',
  outcomeTitle: 'Comment ça s’est passé ?',
  outcomeSubtitle: 'Vous avez pris un moment pour vous.\nLes deux réponses comptent.',
  resisted: 'J’ai tenu bon',
  smoked: 'J’ai fumé',
  extend: 'Encore deux minutes',
  acknowledgementTitle: 'Vous avez tenu bon',
  acknowledgementSubtitle: 'L’envie est venue, puis repartie.\nGardez ce calme avec vous.',
};
