import { getTrailingRange } from '../../src/domain/calendar';
import { summarizeDays, type DayCounts } from '../../src/domain/daySummary';
import { computeDailyAverage, sumDays } from '../../src/domain/dayTotals';
import { computeRangeTotals, listCumulativeSavingsCents } from '../../src/domain/rangeTotals';
import { buildContext, buildCounts } from '../support/summaryContext';

/** The 7 days from 4 to 10 March, which is today. */
function summarizeWeek(dayCounts: DayCounts[], context = buildContext('2026-03-04', '2026-03-10')) {
  return summarizeDays(getTrailingRange('2026-03-10', 7), dayCounts, context);
}

const week = summarizeWeek([
  buildCounts('2026-03-04', 2),
  buildCounts('2026-03-05', 21, { resistedCount: 2 }),
  buildCounts('2026-03-06', 10, { smokedCravingCount: 1 }),
  buildCounts('2026-03-08', 0, { hasSmokeFreeRow: true }),
  buildCounts('2026-03-09', 8),
  buildCounts('2026-03-10', 1, { resistedCount: 1 }),
]);

test('39 cigarettes over 4 completed days average 9.75, without onboarding, gaps or today', () => {
  expect(computeDailyAverage(week)).toBe(9.75);
});

test('there is no average without a completed day', () => {
  expect(computeDailyAverage(summarizeWeek([buildCounts('2026-03-04', 2)]))).toBeNull();
});

test('three days without opening the app add 0.00', () => {
  expect(sumDays(summarizeWeek([]).slice(3, 6), 'savedCents')).toBe(0);
});

test('a total is the sum of rounded days', () => {
  const context = buildContext('2026-03-04', '2026-03-10');
  context.savingsPeriods[0]!.packPriceCents = 910;
  const dayCounts = [buildCounts('2026-03-09', 19), buildCounts('2026-03-10', 19)];

  expect(sumDays(summarizeWeek(dayCounts, context), 'savedCents')).toBe(92);
});

test('cumulative savings are constant over an unlogged day and a day above the baseline', () => {
  expect(listCumulativeSavingsCents(week)).toEqual([1080, 1080, 1680, 1680, 2880, 3600, 4740]);
});

test('the totals of a range count both craving outcomes and the completed days within quota', () => {
  expect(computeRangeTotals(week)).toEqual({
    smokedCount: 42,
    dailyAverage: 9.75,
    quotaDayCount: 4,
    withinQuotaCount: 3,
    avoidedCount: 79,
    savedCents: 4740,
    resistedCount: 3,
    smokedCravingCount: 1,
  });
});

test('a day before the first plan counts in the average but not against a quota', () => {
  const context = buildContext('2026-03-10', '2026-03-10');

  const totals = computeRangeTotals(summarizeWeek([buildCounts('2026-03-09', 25)], context));

  expect(totals).toMatchObject({ dailyAverage: 25, quotaDayCount: 0 });
});
