import type { Backfill } from '../domain/backfill';
import { backfillDay } from '../store/historyActions';
import { useAppStore } from './useAppStore';
import { useUndoToast } from './useUndoToast';

/** Returns a function that saves a backfill and shows its toast. */
export function useBackfillAction(): (backfill: Backfill) => Promise<void> {
  const store = useAppStore();
  const showUndoToast = useUndoToast();
  return async (backfill) =>
    showUndoToast('tracking.backfill.saved', await backfillDay(store, backfill));
}
