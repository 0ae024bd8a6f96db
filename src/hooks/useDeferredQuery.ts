import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { SqlDatabase } from '../services/storage/SqlDatabase';
import type { AppState } from '../store/createAppStore';
import { useAppState, useAppStore } from './useAppStore';
import type { QueryState } from './useRepositoryQuery';

/**
 * For a query over the whole history. It runs after the render, and only while the screen is
 * focused, so it is queued behind the queries that a tap waits for. `load` must be memoized.
 */
export function useDeferredQuery<Data>(
  load: (database: SqlDatabase, state: AppState) => Promise<Data>,
): QueryState<Data> {
  const store = useAppStore();
  const dataVersion = useAppState((state) => state.dataVersion);
  const todayKey = useAppState((state) => state.todayKey);
  const [result, setResult] = useState<{ data?: Data; hasFailed: boolean }>({ hasFailed: false });

  const runQuery = useCallback(() => {
    const { repository, device } = store.services;
    const state = { ...store.getState(), dataVersion, todayKey };
    // The queue delivers results in order, so a stale one never replaces a newer one.
    repository
      .runQuery((database) => load(database, state))
      .then(
        (data) => setResult({ data, hasFailed: false }),
        (error: unknown) => {
          device.logError(error);
          setResult({ hasFailed: true });
        },
      );
  }, [store, load, dataVersion, todayKey]);
  useFocusEffect(runQuery);

  return { data: result.data, hasFailed: result.hasFailed, retry: runQuery };
}
