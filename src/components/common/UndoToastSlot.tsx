import { useIsFocused } from '@react-navigation/native';
import { useAppState } from '../../hooks/useAppStore';
import type { Toast } from '../../store/createAppStore';
import { UNDO_TIMEOUT_MS } from '../../store/toastActions';
import { ToastCard, type ToastCardProps } from './ToastCard';

export function isLongUndoToast({ timeoutMs }: Toast): boolean {
  return timeoutMs === UNDO_TIMEOUT_MS;
}

/** A separate component, so that a slot needs a navigator only while it has a toast. */
function FocusedToastCard(props: ToastCardProps) {
  return useIsFocused() && <ToastCard {...props} />;
}

/**
 * Draws a long Undo toast while its route has the focus. The toast stays during other input, so
 * each layout puts the slot where it covers neither the header nor the footer.
 */
export function UndoToastSlot(position: Omit<ToastCardProps, 'toast'>) {
  const toast = useAppState(({ toast }) => (toast && isLongUndoToast(toast) ? toast : null));
  return toast && <FocusedToastCard toast={toast} {...position} />;
}
