import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import type { Milestone } from '../domain/milestones';
import { loadMilestones } from '../store/insightsQueries';
import { useAppState, useAppStore } from './useAppStore';
import type { QueryState } from './useRepositoryQuery';

/**
 * Runs the all-time query after the render, and only while the screen is focused.
 * `useRepositoryQuery` would start it at each commit, ahead of the query of a screen on top.
 */
export function useMilestones(): QueryState<Milestone[]> {
  const store = useAppStore();
  const dataVersion = useAppState((state) => state.dataVersion);
  const todayKey = useAppState((state) => state.todayKey);
  const [result, setResult] = useState<{ data?: Milestone[]; hasFailed: boolean }>({
    hasFailed: false,
  });

  const runQuery = useCallback(() => {
    const { repository, device } = store.services;
    const state = { ...store.getState(), dataVersion, todayKey };
    // The queue delivers results in order, so a stale one never replaces a newer one.
    repository
      .runQuery((database) => loadMilestones(database, state))
      .then(
        (data) => setResult({ data, hasFailed: false }),
        (error: unknown) => {
          device.logError(error);
          setResult({ hasFailed: true });
        },
      );
  }, [store, dataVersion, todayKey]);
  useFocusEffect(runQuery);

  return { data: result.data, hasFailed: result.hasFailed, retry: runQuery };
}
