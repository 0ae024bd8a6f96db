/** The view models of Tracking and of day detail. */
import { ALL_DAYS, getSingleDayRange, getTrailingRange } from '../domain/calendar';
import { listDayEntries, type DayEntry } from '../domain/dayEntries';
import {
  clipRange,
  getHistoryStartDay,
  summarizeDay,
  summarizeDays,
  summarizeLoggedDays,
  type DaySummary,
  type SummaryContext,
} from '../domain/daySummary';
import { sumDays } from '../domain/dayTotals';
import type { DayKey } from '../domain/model';
import {
  computeRangeTotals,
  RANGE_DAY_COUNTS,
  type RangeDayCount,
  type RangeTotals,
} from '../domain/rangeTotals';
import type { TriggerCounts } from '../domain/triggers';
import { selectDayCounts, selectTriggerCounts } from '../services/storage/countQueries';
import { selectEntries, selectFirstEntryDay } from '../services/storage/entryQueries';
import type { SqlDatabase } from '../services/storage/SqlDatabase';

export interface TrackingOverview {
  rangeDayCount: RangeDayCount;
  /** False when nothing has ever been logged, in this range or outside it. */
  hasEntries: boolean;
  /** The range, clipped to the start of history, in date order. The last one is today. */
  days: DaySummary[];
  totals: RangeTotals;
  triggerCounts: TriggerCounts;
}

export interface DayOverview {
  day: DaySummary;
  entries: DayEntry[];
}

/**
 * Everything on the Tracking tab except the all-time savings, with one overview per range, so that
 * a range switch waits for no query. Its cost follows the longest range only.
 */
export async function loadTrackingOverviews(
  database: SqlDatabase,
  context: SummaryContext,
): Promise<TrackingOverview[]> {
  const getRange = (dayCount: number) => getTrailingRange(context.todayKey, dayCount);
  const longestRange = getRange(Math.max(...RANGE_DAY_COUNTS));
  const [firstEntryDay, dayCounts, ranges] = await Promise.all([
    selectFirstEntryDay(database),
    selectDayCounts(database, longestRange),
    Promise.all(
      RANGE_DAY_COUNTS.map(async (rangeDayCount) => ({
        rangeDayCount,
        triggerCounts: await selectTriggerCounts(database, getRange(rangeDayCount)),
      })),
    ),
  ]);
  const clippedRange = clipRange(longestRange, getHistoryStartDay(firstEntryDay, context));
  const allDays = summarizeDays(clippedRange, dayCounts, context);
  return ranges.map((range) => {
    const days = allDays.slice(-range.rangeDayCount);
    return { ...range, hasEntries: firstEntryDay !== null, days, totals: computeRangeTotals(days) };
  });
}

/** Reads the whole history, so keep it off the path of a tap. */
export async function loadAllTimeSavingsCents(
  database: SqlDatabase,
  context: SummaryContext,
): Promise<number> {
  const dayCounts = await selectDayCounts(database, ALL_DAYS);
  return sumDays(summarizeLoggedDays(dayCounts, context), 'savedCents');
}

export async function loadDaySummary(
  database: SqlDatabase,
  context: SummaryContext,
  dayKey: DayKey,
): Promise<DaySummary> {
  const [counts] = await selectDayCounts(database, getSingleDayRange(dayKey));
  return summarizeDay(dayKey, counts, context);
}

export async function loadDayEntries(database: SqlDatabase, dayKey: DayKey): Promise<DayEntry[]> {
  return listDayEntries(dayKey, await selectEntries(database, getSingleDayRange(dayKey)));
}

export async function loadDayOverview(
  database: SqlDatabase,
  context: SummaryContext,
  dayKey: DayKey,
): Promise<DayOverview> {
  const [day, entries] = await Promise.all([
    loadDaySummary(database, context, dayKey),
    loadDayEntries(database, dayKey),
  ]);
  return { day, entries };
}
