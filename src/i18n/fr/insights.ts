import type { insights as english } from '../en/insights';

export const insights: typeof english = {
  week: {
    title: '7 derniers jours',
    reduction: '{{percent}} de moins',
    reductionDetail: '{{average}} par jour, contre {{baseline}} au départ.',
    average: '{{average}} par jour',
    averageDetail: 'Au départ : {{baseline}} par jour.',
    previous: 'Semaine d’avant : {{average}} par jour.',
    pendingTitle: 'Bilan à venir',
    pendingDetail:
      'Votre moyenne s’affichera après {{minimum}} journées complètes notées. Pour l’instant : {{logged}} sur {{minimum}}.',
  },
  heatmap: {
    title: 'Quand vous fumez',
    peak: {
      weekdays: 'Surtout en semaine, de {{start}} à {{end}}.',
      weekends: 'Surtout le week-end, de {{start}} à {{end}}.',
      anyDay: 'Surtout de {{start}} à {{end}}.',
    },
    pending:
      'Vos heures de pointe s’afficheront ici après {{cigaretteCount}} cigarettes notées avec leur heure, sur au moins {{dayCount}} jours.',
    label: 'Cigarettes selon le jour de la semaine et l’heure. {{period}}. {{summary}}',
    period: '{{count}} derniers jours',
    fewer: 'Moins',
    more: 'Plus',
  },
  topTrigger: {
    subtitle: 'Votre principal déclencheur ces {{count}} derniers jours',
    edit: 'Modifier votre stratégie : {{trigger}}',
    pendingTitle: 'Une stratégie pour votre principal déclencheur',
    pendingBody:
      'Quand vous aurez choisi {{count}} fois le même déclencheur, sa stratégie s’affichera ici.',
    showAll: 'Toutes mes stratégies',
  },
  calendar: {
    previousMonth: 'Mois précédent',
    nextMonth: 'Mois suivant',
    previousYear: 'Un an avant',
    nextYear: 'Un an après',
    legend: { withinQuota: 'Dans l’objectif', overQuota: 'Au-delà', unlogged: 'Non notés' },
    pending: 'Chaque journée reçoit son repère une fois terminée.',
    day: {
      withinQuota: '{{day}}, {{smoked}} sur {{quota}}, dans l’objectif',
      smokeFree: '{{day}}, sans cigarette',
      overQuota: '{{day}}, {{smoked}} sur {{quota}}, au-delà de l’objectif',
      firstDay: '{{day}}, {{smoked}} au total, votre premier jour',
      noQuota: '{{day}}, {{smoked}} au total, avant votre programme',
      unlogged: '{{day}}, non noté, rattraper',
      today: '{{day}}, {{smoked}} sur {{quota}} pour l’instant',
    },
  },
  milestones: {
    title: 'Étapes',
    showAll: 'Tout voir',
    showAllLabel: 'Tout voir : étapes',
    summary: 'Étapes franchies : {{reached}} sur {{total}}',
    explanation:
      'Chaque journée complète s’ajoute à vos totaux le lendemain. Un jour difficile ne vous retire jamais une étape.',
    reached: 'Franchie',
    progress: '{{progress}} sur {{threshold}}',
    newTitle_one: 'Une nouvelle étape franchie',
    newTitle_other: '{{count}} nouvelles étapes franchies',
    acknowledge: 'C’est noté',
    metrics: {
      resistedCount: 'Envies surmontées',
      avoidedCount: 'Cigarettes évitées',
      savedCents: 'Économies',
      withinQuotaDayCount: 'Jours dans l’objectif',
      smokeFreeDayCount: 'Jours sans cigarette',
    },
  },
  totals: {
    resistedCount_one: '{{value}} envie surmontée',
    resistedCount_other: '{{value}} envies surmontées',
    avoidedCount_one: '{{value}} cigarette évitée',
    avoidedCount_other: '{{value}} cigarettes évitées',
    savedCents: '{{value}} économisés',
    withinQuotaDayCount_one: '{{value}} jour dans l’objectif',
    withinQuotaDayCount_other: '{{value}} jours dans l’objectif',
    smokeFreeDayCount_one: '{{value}} jour sans cigarette',
    smokeFreeDayCount_other: '{{value}} jours sans cigarette',
  },
};
