import type { onboarding as english } from '../en/onboarding';

export const onboarding: typeof english = {
  progress: '{{step}} sur {{total}}',
  progressLabel: 'Étape {{step}} sur {{total}}',
  start: 'Commencer',
  baseline: {
    title: 'Fumer moins,\npas à pas',
    subtitle: 'Votre objectif baisse en douceur.\nSans compte et sans jugement.',
    question: 'Combien en fumez-vous par jour ?',
  },
  pack: {
    title: 'Combien coûte un paquet ?',
    subtitle: 'Pour calculer vos vraies économies.',
    unitSaving: 'Chaque cigarette évitée, c’est {{amount}} d’économie.',
  },
  pace: {
    title: 'Choisissez votre rythme',
    subtitle: 'Vous pourrez le changer à tout moment.',
    daysPerCigarette: 'Environ une de moins tous les {{count}} jours',
    cigarettesPerDay_one: 'Environ une de moins chaque jour',
    cigarettesPerDay_other: 'Environ {{count}} de moins chaque jour',
  },
  summary: {
    title: 'Tout est prêt',
    subtitle: 'Vous ne verrez que l’objectif du jour et celui du lendemain.',
  },
};
