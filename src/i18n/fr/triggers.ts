import type { triggers as english } from '../en/triggers';

export const triggers: typeof english = {
  builtIn: {
    stress: 'Stress',
    coffee: 'Café',
    party: 'Soirée',
    boredom: 'Ennui',
    alcohol: 'Alcool',
    afterMeal: 'Après le repas',
    work: 'Travail',
    other: 'Autre',
  },
  sheetTitle: 'Qu’est-ce qui l’a déclenchée ?',
  sheetHint: 'Choisissez ce qui correspond, ou rien.',
  addCustom: 'Ajouter le vôtre',
  customLabel: 'Votre déclencheur',
};
