import { useCallback } from 'react';
import { addDays, getTrailingRange } from '../domain/calendar';
import { summarizeDay, summarizeDays, type DaySummary } from '../domain/daySummary';
import { getLastSmokedAt } from '../domain/lastCigarette';
import type { EntrySet } from '../domain/model';
import { getActiveQuota } from '../domain/quota';
import { RECENT_DAY_COUNT, selectTodayNotice, type TodayNotice } from '../domain/todayNotice';
import type { SqlDatabase } from '../services/storage/SqlDatabase';
import { selectTodayRows } from '../services/storage/todayQueries';
import { useAppStore, useAppState } from './useAppStore';
import { useRepositoryQuery, type QueryState } from './useRepositoryQuery';

export interface TodayOverview {
  summary: DaySummary;
  quota: number;
  tomorrowQuota: number;
  entries: EntrySet;
  lastSmokedAt: number | null;
  notice: TodayNotice | null;
}

export function useTodayOverview(): QueryState<TodayOverview> {
  const store = useAppStore();
  const todayKey = useAppState((state) => state.todayKey);
  return useRepositoryQuery(
    useCallback(
      async (database: SqlDatabase) => {
        const context = { ...store.getState(), todayKey };
        const { entries, recentCounts, lastCigarette } = await selectTodayRows(database, todayKey);
        const pastRange = getTrailingRange(addDays(todayKey, -1), RECENT_DAY_COUNT);
        const todayCounts = recentCounts.find(({ dayKey }) => dayKey === todayKey);
        return {
          summary: summarizeDay(todayKey, todayCounts, context),
          quota: getActiveQuota(context, todayKey),
          tomorrowQuota: getActiveQuota(context, addDays(todayKey, 1)),
          entries,
          lastSmokedAt: getLastSmokedAt(lastCigarette, todayKey),
          notice: selectTodayNotice(summarizeDays(pastRange, recentCounts, context), context),
        };
      },
      [store, todayKey],
    ),
  );
}
