/** Launch, and synchronization with the phone's clock, zone and locale. */
import { millisecondsInMinute } from 'date-fns/constants';
import { getDayKey } from '../domain/calendar';
import { deriveDayKeys } from '../services/storage/deriveDayKeys';
import { StorageError } from '../services/storage/StorageError';
import { selectStoredState } from '../services/storage/storedState';
import { commitTransaction, pickChangedFields, setStoredState } from './commit';
import type { AppStore } from './createAppStore';

/** If the day keys cannot be rewritten, the app stays in their zone until the next call. */
export async function syncWithDevice(store: AppStore): Promise<void> {
  const { device } = store.services;
  const deviceZone = device.getTimeZone();
  const { dayKeyTimeZone } = store.getState().settings;
  if (dayKeyTimeZone !== null && dayKeyTimeZone !== deviceZone) {
    // A pending Undo would restore entries with day keys of the previous zone.
    store.setState({ toast: null });
    await commitTransaction(store, (database) => deriveDayKeys(database, deviceZone)).catch(
      device.logError,
    );
  }
  const timeZone = store.getState().settings.dayKeyTimeZone ?? deviceZone;
  const todayKey = getDayKey(Date.now(), timeZone);
  store.setState(pickChangedFields(store, { timeZone, todayKey, locale: device.getLocale() }));
}

/** Opens the database. A failure becomes `status`, and calling again retries. */
export async function launchApp(store: AppStore): Promise<void> {
  const { repository, device, files } = store.services;
  files.clearCache().catch(device.logError);
  try {
    setStoredState(store, await repository.runQuery(selectStoredState));
    await syncWithDevice(store);
    store.setState({ status: 'ready' });
  } catch (error) {
    device.logError(error);
    const isNewerSchema = error instanceof StorageError && error.code === 'newerSchema';
    store.setState({ status: isNewerSchema ? 'newerSchema' : 'openFailed' });
  }
}

/**
 * Syncs on each return to the foreground and at the start of each minute, which covers midnight
 * and a clock or zone change while the app is open. Returns the function that stops it.
 */
export function startDeviceSync(store: AppStore): () => void {
  let timeoutId: ReturnType<typeof setTimeout>;
  function scheduleNextSync(): void {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(runSync, millisecondsInMinute - (Date.now() % millisecondsInMinute));
  }
  function runSync(): void {
    void syncWithDevice(store);
    scheduleNextSync();
  }
  scheduleNextSync();
  const removeListener = store.services.device.addForegroundListener(runSync);
  return () => {
    clearTimeout(timeoutId);
    removeListener();
  };
}
