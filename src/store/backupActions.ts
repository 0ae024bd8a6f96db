import { summarizeBackup, type Backup, type BackupSummary } from '../domain/backup/Backup';
import { parseBackup, serializeBackup, type BackupRefusal } from '../domain/backup/backupFile';
import { ALL_DAYS } from '../domain/calendar';
import type { PickedFile } from '../services/files/FileService';
import {
  MAX_FILE_SIZE_BYTES,
  readFileText,
  type FileRefusal,
} from '../services/files/readFileText';
import { replaceWithBackup, selectBackup } from '../services/storage/backupStorage';
import { selectDayCounts } from '../services/storage/countQueries';
import { updateRows } from '../services/storage/statements';
import { commitTransaction } from './commit';
import type { AppStore } from './createAppStore';
import { requestNotificationPermission } from './notificationActions';
import { showErrorToast } from './toastActions';

export interface RestorePreview {
  backup: Backup;
  summary: BackupSummary;
  /** The logged days on the device, which the restore replaces. */
  replacedDayCount: number;
}

export type RestoreRefusal = BackupRefusal | { refusal: FileRefusal };

/** Opens the share sheet with a new backup. A backup too large to be restored is not shared. */
export async function shareBackup(store: AppStore): Promise<void> {
  const { repository, files, device } = store.services;
  const createdAt = Date.now();
  const backup = await repository.runQuery((database) => selectBackup(database, createdAt));
  const content = serializeBackup(backup);
  if (new TextEncoder().encode(content).length > MAX_FILE_SIZE_BYTES) {
    showErrorToast(store, 'backup.tooLarge');
    return;
  }
  const name = `calando-backup-${store.getState().todayKey}.json`;
  await files.shareTextFile({ name, content, mimeType: 'application/json' });
  // The file is already shared, so a failure to store its date is not a failure of the backup.
  await commitTransaction(store, (database) =>
    updateRows(database, 'settings', { lastBackupAt: createdAt }),
  ).catch(device.logError);
}

/** Reads and validates `file`, and writes nothing. */
export async function previewRestore(
  store: AppStore,
  file: PickedFile,
): Promise<RestorePreview | RestoreRefusal> {
  const readResult = await readFileText(file);
  const result = 'text' in readResult ? parseBackup(readResult.text) : readResult;
  if ('refusal' in result) {
    return result;
  }
  const { backup } = result;
  const dayCounts = await store.services.repository.runQuery((database) =>
    selectDayCounts(database, ALL_DAYS),
  );
  return { backup, summary: summarizeBackup(backup), replacedDayCount: dayCounts.length };
}

/** A new phone has not granted the permission yet, so restored reminders would never arrive. */
async function requestMissingPermission(store: AppStore): Promise<void> {
  const { notificationSettings, settings } = store.getState();
  const hasEnabledFamily = notificationSettings.some(({ enabled }) => enabled);
  const { isGranted } = await store.services.scheduler.getPermission();
  if (hasEnabledFamily && !settings.areNotificationsOff && !isGranted) {
    await requestNotificationPermission(store);
  }
}

/** Replaces all data with `backup`, or changes nothing. */
export async function restoreBackup(store: AppStore, backup: Backup): Promise<void> {
  const { device } = store.services;
  const timeZone = device.getTimeZone();
  await commitTransaction(store, (database) => replaceWithBackup(database, backup, timeZone));
  // The Undo of a visible toast holds replaced entries and would insert them again.
  store.setState({ toast: null });
  await requestMissingPermission(store).catch(device.logError);
}
