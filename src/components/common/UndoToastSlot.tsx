import { useAppState } from '../../hooks/useAppStore';
import type { Toast } from '../../store/createAppStore';
import { UNDO_TIMEOUT_MS } from '../../store/toastActions';
import { ToastCard } from './ToastCard';

export function isLongUndoToast({ timeoutMs }: Toast): boolean {
  return timeoutMs === UNDO_TIMEOUT_MS;
}

/**
 * Draws a long Undo toast at the bottom of a screen's content. It stays while the user carries on,
 * so it must leave the header, the figures under it and the footer free.
 */
export function UndoToastSlot({ bottomInset }: { bottomInset: number }) {
  const toast = useAppState(({ toast }) => (toast && isLongUndoToast(toast) ? toast : null));
  return toast && <ToastCard toast={toast} edge="bottom" inset={bottomInset} />;
}
