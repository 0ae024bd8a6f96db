import type { ParseKeys } from 'i18next';
import type { CommittedChange } from '../store/commit';
import { showToast, UNDO_TIMEOUT_MS } from '../store/toastActions';
import { useAppStore } from './useAppStore';

/** Returns what follows a correction of the log: a haptic, and a toast that can undo it. */
export function useUndoToast(): (messageKey: ParseKeys, change: CommittedChange) => void {
  const store = useAppStore();
  return (messageKey, { undo }) => {
    store.services.device.playHaptic('light');
    showToast(store, messageKey, { undo, timeoutMs: UNDO_TIMEOUT_MS });
  };
}
