import type { ParseKeys } from 'i18next';
import { RuleError } from '../domain/RuleError';
import { StorageError } from '../services/storage/StorageError';
import type { AppStore, Toast } from './createAppStore';

const CONFIRMATION_TIMEOUT_MS = 3000;
const ERROR_TIMEOUT_MS = 6000;
/** For a toast whose Undo restores deleted or replaced entries. */
export const UNDO_TIMEOUT_MS = 8000;

type ToastOptions = Partial<Pick<Toast, 'messageValues' | 'timeoutMs' | 'undo'>>;

/** Replaces the current toast, so only the latest change can be undone. */
export function showToast(
  store: AppStore,
  messageKey: ParseKeys,
  options: ToastOptions = {},
): void {
  store.setState({
    toast: { kind: 'success', messageKey, timeoutMs: CONFIRMATION_TIMEOUT_MS, ...options },
  });
}

export function showErrorToast(store: AppStore, messageKey: ParseKeys): void {
  store.setState({ toast: { kind: 'error', messageKey, timeoutMs: ERROR_TIMEOUT_MS } });
}

/** Does nothing when another toast has replaced `toast`. */
export function hideToast(store: AppStore, toast: Toast): void {
  if (store.getState().toast === toast) {
    store.setState({ toast: null });
  }
}

/** The handler of every failed action. A refusal by a rule is expected, so it is not logged. */
export function handleActionError(store: AppStore, error: unknown): void {
  if (error instanceof RuleError) {
    showErrorToast(store, `errors.rules.${error.code}`);
    return;
  }
  store.services.device.logError(error);
  const isWriteFailure = error instanceof StorageError && error.code === 'writeFailed';
  showErrorToast(store, isWriteFailure ? 'errors.writeFailed' : 'errors.unexpected');
}
