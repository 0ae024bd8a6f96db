/** The figures of a day. Every screen and report derives them here, so that they agree. */
import { listDays } from './calendar';
import type { DayKey, DayRange, PlanHistory } from './model';
import { getDayQuota, getFirstPlan } from './quota';
import { computeAvoidedCount, computeDailySavingsCents, findSavingsPeriod } from './savings';

/** The stored counts of a day that has at least one row. */
export interface DayCounts {
  dayKey: DayKey;
  smokedCount: number;
  resistedCount: number;
  /** Cravings whose outcome is `smoked`. */
  smokedCravingCount: number;
  hasSmokeFreeRow: boolean;
}

export interface DaySummary extends Omit<DayCounts, 'hasSmokeFreeRow'> {
  /** Null for a past day before the first plan. */
  quota: number | null;
  /** Zero for an unlogged day and for a day before onboarding, like `savedCents`. */
  avoidedCount: number;
  savedCents: number;
  /** False for a past day without any row: its counts are unknown, not zero. */
  isLogged: boolean;
  /** True for a logged past day other than the onboarding day, which is partial. */
  isCompleted: boolean;
  /** True only when the user confirmed a count of zero. */
  isSmokeFree: boolean;
}

export interface SummaryContext extends PlanHistory {
  todayKey: DayKey;
}

export function summarizeDay(
  dayKey: DayKey,
  counts: DayCounts | undefined,
  context: SummaryContext,
): DaySummary {
  const { todayKey, plans, savingsPeriods } = context;
  const smokedCount = counts?.smokedCount ?? 0;
  const isLogged = counts !== undefined || dayKey === todayKey;
  const period = isLogged ? findSavingsPeriod(savingsPeriods, dayKey) : undefined;
  return {
    dayKey,
    smokedCount,
    resistedCount: counts?.resistedCount ?? 0,
    smokedCravingCount: counts?.smokedCravingCount ?? 0,
    quota: getDayQuota(context, dayKey, todayKey),
    avoidedCount: period ? computeAvoidedCount(period.baselinePerDay, smokedCount) : 0,
    savedCents: period ? computeDailySavingsCents(period, smokedCount) : 0,
    isLogged,
    isCompleted: isLogged && dayKey < todayKey && dayKey !== getFirstPlan(plans).startDate,
    // A time-zone change can move a cigarette onto a confirmed day, and back off it.
    isSmokeFree: counts?.hasSmokeFreeRow === true && smokedCount === 0,
  };
}

/** One summary per day of `range`, in date order, unlogged days included. */
export function summarizeDays(
  range: DayRange,
  dayCounts: DayCounts[],
  context: SummaryContext,
): DaySummary[] {
  const countsByDay = new Map(dayCounts.map((counts) => [counts.dayKey, counts]));
  return listDays(range).map((dayKey) => summarizeDay(dayKey, countsByDay.get(dayKey), context));
}

/** One summary per logged day up to today. It skips the gaps, which suits all-time totals. */
export function summarizeLoggedDays(dayCounts: DayCounts[], context: SummaryContext): DaySummary[] {
  const { todayKey } = context;
  const todayCounts = dayCounts.find(({ dayKey }) => dayKey === todayKey);
  return dayCounts
    .filter(({ dayKey }) => dayKey < todayKey)
    .map((counts) => summarizeDay(counts.dayKey, counts, context))
    .concat(summarizeDay(todayKey, todayCounts, context));
}

export function isOverQuota({ smokedCount, quota }: DaySummary): boolean {
  return quota !== null && smokedCount > quota;
}

export function isWithinQuota(day: DaySummary): boolean {
  return day.isLogged && day.quota !== null && !isOverQuota(day);
}

/** The first plan's start, the first entry's day or today, whichever is earliest. */
export function getHistoryStartDay(
  firstEntryDay: DayKey | null,
  { plans, todayKey }: SummaryContext,
): DayKey {
  const candidates = [getFirstPlan(plans).startDate, firstEntryDay ?? todayKey, todayKey];
  return candidates.reduce((earliest, dayKey) => (dayKey < earliest ? dayKey : earliest));
}

/** Removes the days of `range` before `historyStartDay`. */
export function clipRange(range: DayRange, historyStartDay: DayKey): DayRange {
  return range.startDay < historyStartDay ? { ...range, startDay: historyStartDay } : range;
}
