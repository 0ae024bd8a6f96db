import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import type { SqlDatabase } from '../services/storage/SqlDatabase';
import { useAppStore } from './useAppStore';
import { waitForScreenUpdate } from './waitForScreenUpdate';

export interface QueryState<Data> {
  /** Undefined until the first result. While `query` runs again, it is the previous result. */
  data: Data | undefined;
  hasFailed: boolean;
  retry: () => void;
}

export interface QueryOptions {
  /** For data that no tap waits for: it loads after the rest is drawn, and only with the focus. */
  isDeferred?: boolean;
}

/**
 * Runs `query`, and again after each write: at once, even under another route, except on a tab that
 * is not selected, which waits for its next visit. `query` must be memoized.
 * It should return everything that the screen shows, because `data` lags when its parameters change.
 */
export function useRepositoryQuery<Data>(
  query: (database: SqlDatabase) => Promise<Data>,
  { isDeferred = false }: QueryOptions = {},
): QueryState<Data> {
  const store = useAppStore();
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  // React renders a store's update at once, and could batch a state's with a slower, later one.
  const [resultStore] = useState(() =>
    createStore<Omit<QueryState<Data>, 'retry'>>(() => ({ data: undefined, hasFailed: false })),
  );
  const [attemptCount, setAttemptCount] = useState(0);

  // Listeners, not hooks, so that neither a commit nor a change of focus renders the screen.
  useEffect(() => {
    const { repository, device } = store.services;
    let requestedVersion: number | null = null;

    function isScreenActive(): boolean {
      const state = navigation.getState();
      const isHiddenTab = state?.type === 'tab' && state.routes[state.index]?.key !== routeKey;
      return isDeferred ? navigation.isFocused() : !isHiddenTab;
    }

    async function runQuery(dataVersion: number): Promise<void> {
      const isStale = () => dataVersion !== requestedVersion || store.getState().profile === null;
      try {
        if (isDeferred) {
          await waitForScreenUpdate(repository);
        }
        const data = await repository.runQuery(async (database) =>
          isStale() ? undefined : query(database),
        );
        if (!isStale()) {
          resultStore.setState({ data, hasFailed: false });
        }
      } catch (error) {
        if (!isStale()) {
          // The next visit tries again.
          requestedVersion = null;
          device.logError(error);
          resultStore.setState({ data: undefined, hasFailed: true });
        }
      }
    }

    function refreshData(): void {
      const { dataVersion } = store.getState();
      if (dataVersion !== requestedVersion && isScreenActive()) {
        requestedVersion = dataVersion;
        void runQuery(dataVersion);
      }
    }

    refreshData();
    const removeFocusListener = navigation.addListener('focus', refreshData);
    const unsubscribe = store.subscribe((state, previousState) => {
      if (state.dataVersion !== previousState.dataVersion) {
        refreshData();
      }
    });
    return () => {
      requestedVersion = null;
      removeFocusListener();
      unsubscribe();
    };
  }, [store, resultStore, navigation, routeKey, query, isDeferred, attemptCount]);

  return {
    ...useStore(resultStore),
    retry: () => setAttemptCount((count) => count + 1),
  };
}
