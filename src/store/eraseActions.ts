import { resetSchema } from '../services/storage/schema';
import { commitTransaction } from './commit';
import type { AppStore } from './createAppStore';
import { clearNotifications } from './notificationActions';
import { showErrorToast, showToast } from './toastActions';

/**
 * Rejects only when the transaction fails, and then nothing is erased. After the commit, every
 * clean-up step runs even if another one fails.
 */
export async function eraseAllData(store: AppStore): Promise<void> {
  const { repository, files, device } = store.services;
  await commitTransaction(store, resetSchema);
  // The Undo of a visible toast holds erased entries and would insert them again.
  store.setState({ toast: null });

  const results = await Promise.allSettled([
    repository.purgeDeletedRows(),
    clearNotifications(store),
    files.clearCache(),
  ]);
  const failures = results.filter((result) => result.status === 'rejected');
  failures.forEach(({ reason }) => device.logError(reason));
  if (failures.length > 0) {
    showErrorToast(store, 'profile.erase.cleanupFailed');
  } else {
    showToast(store, 'profile.erase.done');
  }
}
