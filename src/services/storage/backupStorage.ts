/** Reads and replaces all of the user's data. */
import { createBackup, type Backup } from '../../domain/backup/Backup';
import { ALL_DAYS } from '../../domain/calendar';
import { deriveDayKeys } from './deriveDayKeys';
import { selectEntries } from './entryQueries';
import { insertEntries } from './entryWrites';
import { replacePlanHistory } from './replacePlanHistory';
import { resetSchema } from './schema';
import type { SqlDatabase } from './SqlDatabase';
import { insertRows, updateRows } from './statements';
import { selectStoredState } from './storedState';

export async function selectBackup(database: SqlDatabase, createdAt: number): Promise<Backup> {
  const state = await selectStoredState(database);
  return createBackup(state, await selectEntries(database, ALL_DAYS), createdAt);
}

/** Call inside a transaction. Replaces everything with `backup`, with day keys in `timeZone`. */
export async function replaceWithBackup(
  database: SqlDatabase,
  backup: Backup,
  timeZone: string,
): Promise<void> {
  // The permission belongs to the device, so it outlives the data.
  const { hasRequestedPermission } = (await selectStoredState(database)).settings;
  await resetSchema(database);
  await database.executeScript('DELETE FROM triggers');

  await insertRows(database, 'profile', [backup.profile]);
  await replacePlanHistory(database, backup);
  await insertRows(database, 'triggers', backup.triggers);
  await insertRows(database, 'reasons', backup.reasons);
  const milestones = backup.acknowledgedMilestoneIds.map((id) => ({ id }));
  await insertRows(database, 'acknowledgedMilestones', milestones);
  await insertEntries(database, backup);

  for (const { family, ...fields } of backup.notificationSettings) {
    await updateRows(database, 'notificationSettings', fields, { family });
  }
  await updateRows(database, 'settings', {
    ...backup.settings,
    hasRequestedPermission,
    lastBackupAt: backup.createdAt,
  });
  await deriveDayKeys(database, timeZone);
}
