import type { AppState, AppStore } from './createAppStore';
import { clearNotifications } from './notificationActions';
import { rescheduleNotifications, type RescheduleScope } from './rescheduleNotifications';

/** Keeps the reschedule off the path of +1, and makes a burst of entry changes cost one. */
const ENTRY_DEBOUNCE_MS = 500;

/** A change of these reschedules at once. Any other write does after `ENTRY_DEBOUNCE_MS`. */
const SCHEDULE_FIELDS: (keyof AppState)[] = [
  'settings',
  'notificationSettings',
  'profile',
  'plans',
  'pauses',
  'locale',
  'timeZone',
  'todayKey',
];

/**
 * Reschedules now, on each return to the foreground and after each change of the state, so no
 * action has to. Returns the function that stops it.
 */
export function startNotificationSync(store: AppStore): () => void {
  const { device } = store.services;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function requestReschedule(scope: RescheduleScope): void {
    clearTimeout(timeoutId);
    rescheduleNotifications(store, scope).catch(device.logError);
  }

  const unsubscribe = store.subscribe((state, previousState) => {
    if (state.profile !== null && previousState.profile === null) {
      clearNotifications(store).catch(device.logError);
    }
    if (SCHEDULE_FIELDS.some((field) => state[field] !== previousState[field])) {
      requestReschedule('changed');
    } else if (state.dataVersion !== previousState.dataVersion) {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => requestReschedule('changed'), ENTRY_DEBOUNCE_MS);
    }
  });
  const removeForegroundListener = device.addForegroundListener(() => requestReschedule('all'));
  requestReschedule('all');

  return () => {
    clearTimeout(timeoutId);
    unsubscribe();
    removeForegroundListener();
  };
}
