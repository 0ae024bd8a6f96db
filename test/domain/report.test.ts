import { summarizeDays } from '../../src/domain/daySummary';
import { getReportRange, listUnloggedRanges, summarizeWeeks } from '../../src/domain/report';
import { buildContext, buildCounts, buildPlan } from '../support/summaryContext';

/** The quota is 14 on Monday 2 March and falls by 1 a day. */
const CONTEXT = {
  ...buildContext('2026-03-02', '2026-03-20'),
  plans: [buildPlan('2026-03-02', { baselinePerDay: 14, lengthDays: 14 })],
};

function createDays(startDay: string, endDay: string, smokedByDay: Record<string, number>) {
  const dayCounts = Object.entries(smokedByDay).map(([dayKey, smokedCount]) =>
    buildCounts(dayKey, smokedCount, { hasSmokeFreeRow: smokedCount === 0 }),
  );
  return summarizeDays({ startDay, endDay }, dayCounts, CONTEXT);
}

test.each([
  ['month', '2020-01-01', '2026-02-19'],
  ['quarter', '2020-01-01', '2025-12-21'],
  ['year', '2020-01-01', '2025-03-21'],
  ['year', '2026-03-02', '2026-03-02'],
  ['all', '2020-01-01', '2020-01-01'],
] as const)('the %s period of a history from %s starts on %s', (period, historyStart, startDay) => {
  expect(getReportRange(period, historyStart, '2026-03-20')).toEqual({
    startDay,
    endDay: '2026-03-20',
  });
});

describe('summarizeWeeks', () => {
  test('averages cigarettes and quota over the same completed days', () => {
    const days = createDays('2026-03-02', '2026-03-08', {
      '2026-03-02': 3,
      '2026-03-03': 15,
      '2026-03-06': 10,
    });
    expect(summarizeWeeks(days, 1)).toEqual([
      {
        startDay: '2026-03-02',
        endDay: '2026-03-08',
        completedCount: 2,
        smokedAverage: 12.5,
        quotaAverage: 11.5,
        withinQuotaCount: 1,
      },
    ]);
  });

  test('starts each week on the first weekday of the locale', () => {
    const weeks = summarizeWeeks(createDays('2026-03-04', '2026-03-16', {}), 0);
    expect(weeks.map(({ startDay, endDay }) => [startDay, endDay])).toEqual([
      ['2026-03-04', '2026-03-07'],
      ['2026-03-08', '2026-03-14'],
      ['2026-03-15', '2026-03-16'],
    ]);
  });

  test('gives an unlogged week no average', () => {
    const [week] = summarizeWeeks(createDays('2026-03-09', '2026-03-15', {}), 1);
    expect(week).toMatchObject({ completedCount: 0, smokedAverage: null });
  });

  test('gives a week before the first plan no quota', () => {
    const [week] = summarizeWeeks(createDays('2026-02-23', '2026-03-01', { '2026-02-24': 22 }), 1);
    expect(week).toMatchObject({ smokedAverage: 22, quotaAverage: null, withinQuotaCount: null });
  });
});

test('listUnloggedRanges merges consecutive days and excludes smoke-free days and today', () => {
  expect(listUnloggedRanges(createDays('2026-03-15', '2026-03-20', { '2026-03-18': 0 }))).toEqual([
    { startDay: '2026-03-15', endDay: '2026-03-17' },
    { startDay: '2026-03-19', endDay: '2026-03-19' },
  ]);
});
