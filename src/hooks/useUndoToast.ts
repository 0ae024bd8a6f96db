import type { ParseKeys } from 'i18next';
import type { Toast } from '../store/createAppStore';
import { showToast, UNDO_TIMEOUT_MS } from '../store/toastActions';
import { useAppStore } from './useAppStore';

type UndoToastOptions = Pick<Toast, 'messageValues'> & Required<Pick<Toast, 'undo'>>;

/** Returns a function that confirms a reversible change: a haptic, and a toast with Undo. */
export function useUndoToast(): (messageKey: ParseKeys, options: UndoToastOptions) => void {
  const store = useAppStore();
  return (messageKey, { undo, messageValues }) => {
    store.services.device.playHaptic('light');
    showToast(store, messageKey, { undo, messageValues, timeoutMs: UNDO_TIMEOUT_MS });
  };
}
