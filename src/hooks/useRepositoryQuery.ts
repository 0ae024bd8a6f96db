import { useNavigationState, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import type { SqlDatabase } from '../services/storage/SqlDatabase';
import { useAppStore } from './useAppStore';

export interface QueryState<Data> {
  /** Undefined until the first result. While `query` runs again, it is the previous result. */
  data: Data | undefined;
  hasFailed: boolean;
  retry: () => void;
}

/** True for the top screen of the stack, and for the selected tab even under a sheet. */
function useIsRouteSelected(): boolean {
  const { key } = useRoute();
  return useNavigationState((state) => state.routes[state.index]?.key === key);
}

/**
 * Runs `query`, and again after each write while the screen is selected. `query` must be memoized.
 * It should return everything that the screen shows, because `data` lags when its parameters change.
 */
export function useRepositoryQuery<Data>(
  query: (database: SqlDatabase) => Promise<Data>,
): QueryState<Data> {
  const store = useAppStore();
  const isSelected = useIsRouteSelected();
  const [result, setResult] = useState<{ data?: Data; hasFailed: boolean }>({ hasFailed: false });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (!isSelected) {
      return;
    }
    const { repository, device } = store.services;
    let latestRunId = 0;
    async function runQuery(): Promise<void> {
      const runId = ++latestRunId;
      const isStale = () => runId !== latestRunId || store.getState().profile === null;
      try {
        const data = await repository.runQuery(async (database) =>
          isStale() ? undefined : query(database),
        );
        if (!isStale()) {
          setResult({ data, hasFailed: false });
        }
      } catch (error) {
        if (!isStale()) {
          device.logError(error);
          setResult({ hasFailed: true });
        }
      }
    }
    void runQuery();
    // Subscribing here starts the query at the commit, without a render in between.
    const unsubscribe = store.subscribe((state, previousState) => {
      if (state.dataVersion !== previousState.dataVersion) {
        void runQuery();
      }
    });
    return () => {
      latestRunId++;
      unsubscribe();
    };
  }, [store, query, isSelected, attemptCount]);

  return {
    data: result.data,
    hasFailed: result.hasFailed,
    retry: () => setAttemptCount((count) => count + 1),
  };
}
