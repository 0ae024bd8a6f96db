/** Loads the view models of Today. They run after each +1, so their cost must not follow the history. */
import { addDays, getSingleDayRange, getTrailingRange } from '../domain/calendar';
import { summarizeDay, summarizeDays, type DaySummary } from '../domain/daySummary';
import { getLastSmokedAt } from '../domain/lastCigarette';
import type { EntrySet } from '../domain/model';
import { getActiveQuota } from '../domain/quota';
import { RECENT_DAY_COUNT, selectTodayNotice, type TodayNotice } from '../domain/todayNotice';
import { selectDayCounts } from '../services/storage/countQueries';
import { selectEntries, selectLastCigarette } from '../services/storage/entryQueries';
import type { SqlDatabase } from '../services/storage/SqlDatabase';
import type { AppState } from './createAppStore';

export interface TodayOverview {
  summary: DaySummary;
  quota: number;
  tomorrowQuota: number;
  lastSmokedAt: number | null;
  notice: TodayNotice | null;
}

export async function loadTodayOverview(
  database: SqlDatabase,
  state: AppState,
): Promise<TodayOverview> {
  const { todayKey } = state;
  const pastRange = getTrailingRange(addDays(todayKey, -1), RECENT_DAY_COUNT);
  const [dayCounts, lastCigarette] = await Promise.all([
    selectDayCounts(database, { ...pastRange, endDay: todayKey }),
    selectLastCigarette(database, todayKey),
  ]);
  const todayCounts = dayCounts.find(({ dayKey }) => dayKey === todayKey);
  return {
    summary: summarizeDay(todayKey, todayCounts, state),
    quota: getActiveQuota(state, todayKey),
    tomorrowQuota: getActiveQuota(state, addDays(todayKey, 1)),
    lastSmokedAt: getLastSmokedAt(lastCigarette, todayKey),
    notice: selectTodayNotice(summarizeDays(pastRange, dayCounts, state), state),
  };
}

export function loadTodayEntries(database: SqlDatabase, { todayKey }: AppState): Promise<EntrySet> {
  return selectEntries(database, getSingleDayRange(todayKey));
}
