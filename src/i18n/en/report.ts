export const report = {
  screen: {
    title: 'Report for my doctor',
    intro: 'A PDF of one or two pages to bring to an appointment. You choose who receives it.',
    period: 'Period',
    periods: { month: '30 days', quarter: '3 months', year: '1 year', all: 'All' },
    contents: 'In the report',
    excluded: 'Your reasons, coping plans and savings stay out of it.',
    create: 'Create the PDF',
    creating: 'Preparing your report…',
  },
  fileName: 'calando-report-{{dayKey}}.pdf',
  title: 'Smoking reduction report',
  subtitle: '{{startDate}} to {{endDate}} · Self-reported in the Calando app',
  plan: {
    title: 'Plan',
    baseline: 'Cigarettes a day before starting',
    average: 'Daily average over this period',
    quota: 'Today’s goal',
    target: 'Daily target of the plan',
    reduction_one:
      'Current plan, started on {{date}}: from {{count}} cigarette a day to {{target}}, over {{weeks}} weeks.',
    reduction_other:
      'Current plan, started on {{date}}: from {{count}} cigarettes a day to {{target}}, over {{weeks}} weeks.',
    maintenance_one: 'Current plan, started on {{date}}: stay at {{count}} cigarette a day.',
    maintenance_other: 'Current plan, started on {{date}}: stay at {{count}} cigarettes a day.',
    firstPlan: 'The first plan started on {{date}}.',
  },
  weeks: {
    title: 'Weekly averages and goal',
    empty: 'No full day was logged in this period, so there is no average yet.',
    week: 'Week',
    smoked: 'Cigarettes a day',
    quota: 'Daily goal',
    completedDays: 'Days counted',
    withinQuota: 'Days within goal',
    gap: 'No day counted',
    method: 'Averages leave out unlogged days, today and the first day of use.',
    truncated: 'The chart covers the whole period, and the table its last {{rowCount}} weeks.',
  },
  triggers: {
    title: 'Triggers',
    empty: 'No trigger was logged in this period.',
    method:
      'Number of cigarettes, and share of those with a trigger. One cigarette can have several.',
    omitted_one: '{{count}} less frequent trigger is not listed.',
    omitted_other: '{{count}} less frequent triggers are not listed.',
  },
  cravings: {
    title: 'Cravings',
    empty: 'No craving was logged in this period.',
    total: 'Cravings logged',
    resisted: 'Overcome',
    smoked: 'Followed by a cigarette',
    share: 'Share overcome',
  },
  unlogged: {
    title: 'Unlogged days',
    none: 'No day is missing from this period.',
    summary_one:
      '{{count}} day of {{dayCount}} has no entry. It counts as unknown, not as smoke-free.',
    summary_other:
      '{{count}} days of {{dayCount}} have no entry. They count as unknown, not as smoke-free.',
    dates: 'Dates',
    latestDates: 'Most recent',
  },
};
