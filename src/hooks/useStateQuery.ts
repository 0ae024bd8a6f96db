import { useCallback } from 'react';
import type { SqlDatabase } from '../services/storage/SqlDatabase';
import type { AppState } from '../store/createAppStore';
import { useAppState, useAppStore } from './useAppStore';
import { useRepositoryQuery, type QueryOptions, type QueryState } from './useRepositoryQuery';

/** Runs `load` with the current state, and again when the day or the locale changes. `load` must be memoized. */
export function useStateQuery<Data>(
  load: (database: SqlDatabase, state: AppState) => Promise<Data>,
  options?: QueryOptions,
): QueryState<Data> {
  const store = useAppStore();
  const todayKey = useAppState((state) => state.todayKey);
  const locale = useAppState((state) => state.locale);
  return useRepositoryQuery(
    useCallback(
      (database: SqlDatabase) => load(database, { ...store.getState(), todayKey, locale }),
      [load, store, todayKey, locale],
    ),
    options,
  );
}
