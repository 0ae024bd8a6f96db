import type { AppStore } from './createAppStore';

/** Cancels the pending notifications and dismisses the delivered ones. */
export async function clearNotifications(store: AppStore): Promise<void> {
  await store.services.scheduler.cancelAll();
  await store.services.scheduler.dismissDelivered();
}
