/** Loads the view models of Insights. Only `loadMilestones` reads the whole history. */
import { ALL_DAYS, getDayKey, getTrailingRange } from '../domain/calendar';
import {
  buildCalendarPage,
  getHistoryMonths,
  getPageRange,
  type CalendarPage,
} from '../domain/calendarPage';
import { countTriggersNearTime, TRIGGER_DAY_COUNT } from '../domain/coping';
import { getHistoryStartDay, summarizeLoggedDays } from '../domain/daySummary';
import { buildHeatmap, HEATMAP_DAY_COUNT, type Heatmap } from '../domain/heatmap';
import { listMilestones, type Milestone } from '../domain/milestones';
import type { DayKey } from '../domain/model';
import type { TriggerCounts } from '../domain/triggers';
import { compareWeeks, getComparisonRange, type WeekComparison } from '../domain/weekComparison';
import { selectDayCounts, selectTriggerCounts } from '../services/storage/countQueries';
import { selectFirstEntryDay } from '../services/storage/entryQueries';
import type { SqlDatabase } from '../services/storage/SqlDatabase';
import { selectDayTimestamps, selectTaggedCigarettes } from '../services/storage/timeOfDayQueries';
import type { AppState } from './createAppStore';

export interface InsightsOverview {
  weekComparison: WeekComparison;
  heatmap: Heatmap | null;
  triggerCounts: TriggerCounts;
}

export async function loadInsightsOverview(
  database: SqlDatabase,
  state: AppState,
): Promise<InsightsOverview> {
  const { todayKey, timeZone } = state;
  const [dayCounts, dayTimestamps, triggerCounts] = await Promise.all([
    selectDayCounts(database, getComparisonRange(todayKey)),
    selectDayTimestamps(database, getTrailingRange(todayKey, HEATMAP_DAY_COUNT)),
    selectTriggerCounts(database, getTrailingRange(todayKey, TRIGGER_DAY_COUNT)),
  ]);
  return {
    weekComparison: compareWeeks(dayCounts, state),
    heatmap: buildHeatmap(dayTimestamps, timeZone),
    triggerCounts,
  };
}

/** The month of `dayKey`, or the nearest month of the history. */
export async function loadCalendarPage(
  database: SqlDatabase,
  state: AppState,
  dayKey: DayKey = state.todayKey,
): Promise<CalendarPage> {
  const historyStartDay = getHistoryStartDay(await selectFirstEntryDay(database), state);
  const monthRange = getHistoryMonths(historyStartDay, state.todayKey);
  const pageRange = getPageRange(dayKey, monthRange);
  const dayCounts = await selectDayCounts(database, pageRange);
  const { firstWeekday } = state.locale;
  return buildCalendarPage({ pageRange, monthRange, dayCounts, firstWeekday }, state);
}

export async function loadMilestones(database: SqlDatabase, state: AppState): Promise<Milestone[]> {
  const days = summarizeLoggedDays(await selectDayCounts(database, ALL_DAYS), state);
  return listMilestones(days, state.acknowledgedMilestoneIds);
}

/** The recent triggers around the time of day of `timestamp`, for the craving screen. */
export async function loadTriggerCountsNearTime(
  database: SqlDatabase,
  { timeZone }: AppState,
  timestamp: number,
): Promise<TriggerCounts> {
  const range = getTrailingRange(getDayKey(timestamp, timeZone), TRIGGER_DAY_COUNT);
  return countTriggersNearTime(await selectTaggedCigarettes(database, range), timestamp, timeZone);
}
