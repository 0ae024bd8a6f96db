import type { report as english } from '../en/report';

export const report: typeof english = {
  screen: {
    title: 'Rapport pour mon médecin',
    intro: 'Un PDF d’une ou deux pages à apporter en consultation. Vous choisissez qui le reçoit.',
    period: 'Période',
    periods: { month: '30 jours', quarter: '3 mois', year: '1 an', all: 'Tout' },
    contents: 'Dans le rapport',
    excluded: 'Vos raisons, vos stratégies et vos économies n’y figurent pas.',
    create: 'Créer le PDF',
    creating: 'Préparation du rapport…',
  },
  fileName: 'calando-rapport-{{dayKey}}.pdf',
  title: 'Rapport de réduction du tabac',
  subtitle: 'Du {{startDate}} au {{endDate}} · Données déclarées dans l’application Calando',
  plan: {
    title: 'Programme',
    baseline: 'Cigarettes par jour avant de commencer',
    average: 'Moyenne par jour sur la période',
    quota: 'Objectif du jour',
    target: 'Objectif final, par jour',
    reduction_one:
      'Programme actuel, commencé le {{date}} : passer de {{count}} cigarette par jour à {{target}}, en {{weeks}} semaines.',
    reduction_other:
      'Programme actuel, commencé le {{date}} : passer de {{count}} cigarettes par jour à {{target}}, en {{weeks}} semaines.',
    maintenance_one:
      'Programme actuel, commencé le {{date}} : rester à {{count}} cigarette par jour.',
    maintenance_other:
      'Programme actuel, commencé le {{date}} : rester à {{count}} cigarettes par jour.',
    firstPlan: 'Le premier programme a commencé le {{date}}.',
  },
  weeks: {
    title: 'Moyennes par semaine et objectif',
    empty:
      'Aucune journée complète n’est notée sur cette période : il n’y a pas encore de moyenne.',
    week: 'Semaine',
    smoked: 'Cigarettes par jour',
    quota: 'Objectif par jour',
    completedDays: 'Jours pris en compte',
    withinQuota: 'Jours dans l’objectif',
    gap: 'Aucun jour pris en compte',
    method:
      'Les moyennes excluent les jours non notés, le jour en cours et le premier jour d’utilisation.',
    truncated:
      'Le graphique couvre toute la période, et le tableau ses {{rowCount}} dernières semaines.',
  },
  triggers: {
    title: 'Déclencheurs',
    empty: 'Aucun déclencheur n’est noté sur cette période.',
    method:
      'Nombre de cigarettes, et part de celles qui ont un déclencheur. Une cigarette peut en avoir plusieurs.',
    omitted_one: '{{count}} déclencheur moins fréquent ne figure pas dans la liste.',
    omitted_other: '{{count}} déclencheurs moins fréquents ne figurent pas dans la liste.',
  },
  cravings: {
    title: 'Envies',
    empty: 'Aucune envie n’est notée sur cette période.',
    total: 'Envies notées',
    resisted: 'Surmontées',
    smoked: 'Suivies d’une cigarette',
    share: 'Part des envies surmontées',
  },
  unlogged: {
    title: 'Jours non notés',
    none: 'Aucun jour ne manque sur cette période.',
    summary_one:
      '{{count}} jour sur {{dayCount}} n’est pas noté. Il compte comme inconnu, et non comme un jour sans cigarette.',
    summary_other:
      '{{count}} jours sur {{dayCount}} ne sont pas notés. Ils comptent comme inconnus, et non comme des jours sans cigarette.',
    dates: 'Dates',
    latestDates: 'Les plus récents',
  },
};
