import { useCallback } from 'react';
import type { RangeDayCount } from '../domain/rangeTotals';
import type { SqlDatabase } from '../services/storage/SqlDatabase';
import { loadTrackingOverview, type TrackingOverview } from '../services/storage/trackingQueries';
import { useAppState, useAppStore } from './useAppStore';
import { useRepositoryQuery, type QueryState } from './useRepositoryQuery';

export interface VersionedOverview extends TrackingOverview {
  /** Changes with the stored data and with today's key, but not with the range. */
  version: string;
}

export function useTrackingOverview(rangeDayCount: RangeDayCount): QueryState<VersionedOverview> {
  const store = useAppStore();
  const todayKey = useAppState((state) => state.todayKey);
  return useRepositoryQuery(
    useCallback(
      async (database: SqlDatabase) => {
        const state = { ...store.getState(), todayKey };
        const overview = await loadTrackingOverview(database, state, rangeDayCount);
        return { ...overview, version: `${state.dataVersion} ${todayKey}` };
      },
      [store, todayKey, rangeDayCount],
    ),
  );
}
