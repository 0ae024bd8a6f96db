/** The figures of the doctor's report. They come from the same day summaries as the screens. */
import { daysInWeek } from 'date-fns/constants';
import { addDays, getSingleDayRange, getTrailingRange } from './calendar';
import { clipRange, type DaySummary } from './daySummary';
import { computeDailyAverage, countDaysWithinQuota, listCompletedDays } from './dayTotals';
import type { DayKey, DayRange } from './model';
import { getIndexInWeek } from './weekdays';

export const REPORT_PERIODS = ['month', 'quarter', 'year', 'all'] as const;
export type ReportPeriod = (typeof REPORT_PERIODS)[number];

const PERIOD_DAY_COUNTS = { month: 30, quarter: 90, year: 365 };

/** Every figure covers only the completed days, so that cigarettes and quota are comparable. */
interface CompletedDayTotals {
  completedCount: number;
  /** Null without a completed day. */
  smokedAverage: number | null;
  /** Null, like `withinQuotaCount`, when no completed day has a quota. */
  quotaAverage: number | null;
  withinQuotaCount: number | null;
}

export interface ReportWeek extends DayRange, CompletedDayTotals {}

export function getReportRange(
  period: ReportPeriod,
  historyStartDay: DayKey,
  todayKey: DayKey,
): DayRange {
  return period === 'all'
    ? { startDay: historyStartDay, endDay: todayKey }
    : clipRange(getTrailingRange(todayKey, PERIOD_DAY_COUNTS[period]), historyStartDay);
}

function computeCompletedDayTotals(days: DaySummary[]): CompletedDayTotals {
  const completedDays = listCompletedDays(days);
  const quotas = completedDays.flatMap(({ quota }) => quota ?? []);
  const hasQuota = quotas.length > 0;
  return {
    completedCount: completedDays.length,
    smokedAverage: computeDailyAverage(days),
    quotaAverage: hasQuota ? quotas.reduce((sum, quota) => sum + quota) / quotas.length : null,
    withinQuotaCount: hasQuota ? countDaysWithinQuota(days) : null,
  };
}

/** Splits consecutive `days` into calendar weeks. The first and the last can be partial. */
export function summarizeWeeks(days: DaySummary[], firstWeekday: number): ReportWeek[] {
  return days.flatMap(({ dayKey }, dayIndex) => {
    const indexInWeek = getIndexInWeek(dayKey, firstWeekday);
    if (dayIndex > 0 && indexInWeek > 0) {
      return [];
    }
    const weekDays = days.slice(dayIndex, dayIndex + daysInWeek - indexInWeek);
    const endDay = addDays(dayKey, weekDays.length - 1);
    return [{ startDay: dayKey, endDay, ...computeCompletedDayTotals(weekDays) }];
  });
}

/** The runs of unlogged days among consecutive `days`, in date order. */
export function listUnloggedRanges(days: DaySummary[]): DayRange[] {
  const ranges: DayRange[] = [];
  for (const { dayKey } of days.filter(({ isLogged }) => !isLogged)) {
    const lastRange = ranges.at(-1);
    if (lastRange?.endDay === addDays(dayKey, -1)) {
      lastRange.endDay = dayKey;
    } else {
      ranges.push(getSingleDayRange(dayKey));
    }
  }
  return ranges;
}
