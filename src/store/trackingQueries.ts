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

/** Everything on the Tracking tab except the all-time savings. Its cost follows the range only. */
export async function loadTrackingOverview(
  database: SqlDatabase,
  context: SummaryContext,
  rangeDayCount: RangeDayCount,
): Promise<TrackingOverview> {
  const range = getTrailingRange(context.todayKey, rangeDayCount);
  const [firstEntryDay, dayCounts, triggerCounts] = await Promise.all([
    selectFirstEntryDay(database),
    selectDayCounts(database, range),
    selectTriggerCounts(database, range),
  ]);
  const clippedRange = clipRange(range, getHistoryStartDay(firstEntryDay, context));
  const days = summarizeDays(clippedRange, dayCounts, context);
  const totals = computeRangeTotals(days);
  return { rangeDayCount, hasEntries: firstEntryDay !== null, days, totals, triggerCounts };
}

/** Every range at once, so that a range switch waits for no query. */
export function loadTrackingOverviews(
  database: SqlDatabase,
  context: SummaryContext,
): Promise<TrackingOverview[]> {
  return Promise.all(
    RANGE_DAY_COUNTS.map((dayCount) => loadTrackingOverview(database, context, dayCount)),
  );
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
