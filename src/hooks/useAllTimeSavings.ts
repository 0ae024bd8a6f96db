import { useEffect, useState } from 'react';
import { loadAllTimeSavingsCents } from '../services/storage/trackingQueries';
import { useAppStore } from './useAppStore';

/**
 * Loads the all-time savings in cents, once per `version` of the overview on screen; undefined
 * until then and after a failure. `useRepositoryQuery` would start this query at each commit, where
 * it would delay the queries of the range and of day detail, which share its queue.
 */
export function useAllTimeSavings(version: string): number | undefined {
  const store = useAppStore();
  const [savedCents, setSavedCents] = useState<number>();
  useEffect(() => {
    const { repository, device } = store.services;
    // The queue delivers results in order, so a stale one never replaces a newer one.
    repository
      .runQuery((database) => loadAllTimeSavingsCents(database, store.getState()))
      .then(setSavedCents, (error: unknown) => {
        device.logError(error);
        setSavedCents(undefined);
      });
  }, [store, version]);
  return savedCents;
}
