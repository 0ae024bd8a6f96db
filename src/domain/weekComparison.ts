/** The last 7 days, against the baseline and against the 7 days before them. */
import { daysInWeek } from 'date-fns/constants';
import { getTrailingRange } from './calendar';
import { summarizeDays, type DayCounts, type DaySummary, type SummaryContext } from './daySummary';
import { computeDailyAverage, listCompletedDays, sumDays } from './dayTotals';
import { clampToRange } from './limits';
import type { DayKey, DayRange } from './model';
import { getLatestSavingsPeriod } from './savings';

export const MIN_COMPLETED_DAY_COUNT = 3;

export interface WeekComparison {
  completedDayCount: number;
  /** Null below `MIN_COMPLETED_DAY_COUNT`, like `previousAverage`. */
  average: number | null;
  previousAverage: number | null;
  baselinePerDay: number;
  /** Whole percentage below the baseline; 0 without an average, or at or above the baseline. */
  reductionPercent: number;
  resistedCount: number;
  savedCents: number;
}

/** The days whose counts `compareWeeks` needs. */
export function getComparisonRange(todayKey: DayKey): DayRange {
  return getTrailingRange(todayKey, 2 * daysInWeek);
}

function computeWeekAverage(days: DaySummary[]): number | null {
  return listCompletedDays(days).length < MIN_COMPLETED_DAY_COUNT
    ? null
    : computeDailyAverage(days);
}

/** Only an average of 0 gives 100. */
function computeReductionPercent(average: number, baselinePerDay: number): number {
  const percentage = Math.round((100 * (baselinePerDay - average)) / baselinePerDay);
  return average === 0 ? 100 : clampToRange(percentage, { min: 0, max: 99 });
}

/** The last 7 days include today, as in Tracking, so both tabs show the same figures. */
export function compareWeeks(dayCounts: DayCounts[], context: SummaryContext): WeekComparison {
  const days = summarizeDays(getComparisonRange(context.todayKey), dayCounts, context);
  const currentWeek = days.slice(daysInWeek);
  const average = computeWeekAverage(currentWeek);
  const { baselinePerDay } = getLatestSavingsPeriod(context.savingsPeriods);
  return {
    completedDayCount: listCompletedDays(currentWeek).length,
    average,
    previousAverage: computeWeekAverage(days.slice(0, daysInWeek)),
    baselinePerDay,
    reductionPercent: average === null ? 0 : computeReductionPercent(average, baselinePerDay),
    resistedCount: sumDays(currentWeek, 'resistedCount'),
    savedCents: sumDays(currentWeek, 'savedCents'),
  };
}
