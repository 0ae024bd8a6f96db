import type { SummaryContext } from '../domain/daySummary';
import { useAppState } from './useAppStore';

/** The argument that `summarizeDays` needs. Its identity changes only with its content. */
export function useSummaryContext(): SummaryContext {
  return useAppState(({ plans, pauses, savingsPeriods, todayKey }) => ({
    plans,
    pauses,
    savingsPeriods,
    todayKey,
  }));
}
