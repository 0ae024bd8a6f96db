import { previewRestore, restoreBackup, shareBackup } from '../../src/store/backupActions';
import { addReason } from '../../src/store/copingActions';
import { importHistory } from '../../src/store/historyTransferActions';
import { savePlan, startPause } from '../../src/store/planActions';
import { showToast } from '../../src/store/toastActions';
import { BACKUP_FIXTURE, parseValidBackup } from '../support/backupFixture';
import { createTestStore } from '../support/createTestStore';
import { buildCigarette, buildCigarettes } from '../support/entries';
import { createPickedFile } from '../support/FakeFileService';
import { parseText } from '../support/historyFiles';

describe('shareBackup', () => {
  test('leaves the date of the last backup unset when sharing fails', async () => {
    const { store, files } = await createTestStore();
    jest.spyOn(files, 'shareTextFile').mockRejectedValue(new Error('No space left'));

    await expect(shareBackup(store)).rejects.toThrow('No space left');

    expect(store.getState().settings.lastBackupAt).toBeNull();
  });

  test('shares the file even when the database refuses writes', async () => {
    const { store, files, database } = await createTestStore({
      cigarettes: buildCigarettes(3, '2026-03-10T09:00+01:00'),
    });
    database.setWritesFailing(true);

    await shareBackup(store);

    expect(parseValidBackup(files.sharedTextFiles[0]!.content).cigarettes).toHaveLength(3);
  });

  test('does not share a backup that is too large to be restored', async () => {
    const { store, files } = await createTestStore({
      seed: (database) =>
        database.executeScript("INSERT INTO reasons VALUES ('large', hex(zeroblob(26214400)))"),
    });

    await shareBackup(store);

    expect(files.sharedTextFiles).toEqual([]);
    expect(store.getState().toast?.messageKey).toBe('backup.tooLarge');
  });
});

test('a backup is valid after an import of a label that ends in an unpaired surrogate', async () => {
  const { store, files } = await createTestStore();
  const entries = [{ timestamp: 1772353800000, trigger: `${'a'.repeat(23)}\ud83d` }];
  await importHistory(store, parseText(JSON.stringify({ entries })));

  await shareBackup(store);

  const { triggers } = parseValidBackup(files.sharedTextFiles[0]!.content);
  expect(triggers.at(-1)).toMatchObject({ customLabel: 'a'.repeat(23) });
});

test('a backup restores on a new install with the same state and entries', async () => {
  const source = await createTestStore({
    profile: { startDate: '2026-03-02' },
    cigarettes: [buildCigarette('2026-03-10T09:00+01:00', { triggerIds: ['coffee'] })],
  });
  await savePlan(source.store, { baselinePerDay: '15', weekCount: '4', targetPerDay: '2' });
  await startPause(source.store, 3);
  await addReason(source.store, 'Sleep better');
  await shareBackup(source.store);
  const target = await createTestStore({ profile: null });

  const file = createPickedFile('backup.json', source.files.sharedTextFiles[0]!.content);
  const preview = await previewRestore(target.store, file);
  if ('backup' in preview) {
    await restoreBackup(target.store, preview.backup);
  }

  expect(await target.readStoredState()).toEqual(await source.readStoredState());
  expect(await target.readEntries()).toEqual(await source.readEntries());
});

describe('restoreBackup', () => {
  test('removes the Undo of a change to the replaced data', async () => {
    const { store } = await createTestStore();
    showToast(store, 'common.undo', { undo: jest.fn() });
    await restoreBackup(store, BACKUP_FIXTURE);
    expect(store.getState().toast).toBeNull();
  });

  test('requests the notification permission for a restored reminder', async () => {
    const { store, scheduler } = await createTestStore({ profile: null });
    await restoreBackup(store, BACKUP_FIXTURE);
    expect(scheduler.promptCount).toBe(1);
  });

  test('requests no permission when notifications are all off', async () => {
    const { store, scheduler } = await createTestStore({ profile: null });
    const settings = { ...BACKUP_FIXTURE.settings, areNotificationsOff: true };
    await restoreBackup(store, { ...BACKUP_FIXTURE, settings });
    expect(scheduler.promptCount).toBe(0);
  });

  test('succeeds when the permission request fails', async () => {
    const { store, scheduler } = await createTestStore({ profile: null });
    jest.spyOn(scheduler, 'requestPermission').mockRejectedValue(new Error('No activity'));
    await restoreBackup(store, BACKUP_FIXTURE);
    expect(store.getState().profile?.currency).toBe('CHF');
  });
});
