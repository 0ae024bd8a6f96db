/** The figures of a Tracking range. */
import type { DaySummary } from './daySummary';
import { computeDailyAverage, countDaysWithinQuota, listCompletedDays, sumDays } from './dayTotals';

export const RANGE_DAY_COUNTS = [7, 30, 90] as const;
export type RangeDayCount = (typeof RANGE_DAY_COUNTS)[number];

export type RangeTotals = ReturnType<typeof computeRangeTotals>;

export function computeRangeTotals(days: DaySummary[]) {
  return {
    smokedCount: sumDays(days, 'smokedCount'),
    dailyAverage: computeDailyAverage(days),
    /** The completed days that have a quota; `withinQuotaCount` counts among these. */
    quotaDayCount: listCompletedDays(days).filter(({ quota }) => quota !== null).length,
    withinQuotaCount: countDaysWithinQuota(days),
    avoidedCount: sumDays(days, 'avoidedCount'),
    savedCents: sumDays(days, 'savedCents'),
    resistedCount: sumDays(days, 'resistedCount'),
    smokedCravingCount: sumDays(days, 'smokedCravingCount'),
  };
}

/** For each of `days`, the savings from the first of them through that day. */
export function listCumulativeSavingsCents(days: DaySummary[]): number[] {
  let totalCents = 0;
  return days.map(({ savedCents }) => (totalCents += savedCents));
}
