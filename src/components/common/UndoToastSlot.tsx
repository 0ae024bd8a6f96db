import { useAppState } from '../../hooks/useAppStore';
import type { Toast } from '../../store/createAppStore';
import { UNDO_TIMEOUT_MS } from '../../store/toastActions';
import { ToastCard } from './ToastCard';

export function isLongUndoToast({ timeoutMs }: Toast): boolean {
  return timeoutMs === UNDO_TIMEOUT_MS;
}

/**
 * Draws a long Undo toast at the bottom of a screen's content. It stays during other input,
 * so it must not cover the header, the figures under it or the footer.
 */
export function UndoToastSlot({ bottomInset }: { bottomInset: number }) {
  const toast = useAppState(({ toast }) => (toast && isLongUndoToast(toast) ? toast : null));
  return toast && <ToastCard toast={toast} edge="bottom" inset={bottomInset} />;
}
