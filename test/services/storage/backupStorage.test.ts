import fc from 'fast-check';
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Backup } from '../../../src/domain/backup/Backup';
import { serializeBackup } from '../../../src/domain/backup/backupFile';
import { replaceWithBackup, selectBackup } from '../../../src/services/storage/backupStorage';
import { createRepository } from '../../../src/services/storage/Repository';
import { resetSchema } from '../../../src/services/storage/schema';
import { updateRows } from '../../../src/services/storage/statements';
import { selectStoredState } from '../../../src/services/storage/storedState';
import { createBackupArbitrary } from '../../support/backupArbitrary';
import { BACKUP_FIXTURE, parseValidBackup } from '../../support/backupFixture';
import { TestDatabase } from '../../support/TestDatabase';

function openStorage(filePath?: string) {
  const database = new TestDatabase(filePath);
  const repository = createRepository(() => Promise.resolve(database));
  return {
    database,
    repository,
    restoreBackup: (backup: Backup, timeZone = 'Europe/Paris') =>
      repository.runTransaction((handle) => replaceWithBackup(handle, backup, timeZone)),
    readBackup: (createdAt = BACKUP_FIXTURE.createdAt) =>
      repository.runQuery((handle) => selectBackup(handle, createdAt)),
  };
}

const EMPTY_LOG_BACKUP: Backup = {
  ...BACKUP_FIXTURE,
  profile: { ...BACKUP_FIXTURE.profile, currency: 'CAD' },
  reasons: [],
  cigarettes: [],
  cravings: [],
  smokeFreeDays: [],
};

test.each(['Europe/Paris', 'Australia/Lord_Howe'])(
  'backup, erase and restore give identical data in %s',
  async (timeZone) => {
    const { repository, restoreBackup, readBackup } = openStorage();
    const property = fc.asyncProperty(createBackupArbitrary(timeZone), async (original) => {
      await restoreBackup(original, timeZone);
      const text = serializeBackup(await readBackup(original.createdAt));
      await repository.runTransaction(resetSchema);
      await restoreBackup(parseValidBackup(text), timeZone);
      expect(await readBackup(original.createdAt)).toEqual(original);
    });
    await fc.assert(property, { seed: 20260302, numRuns: 40 });
  },
);

test('restores the format 1 backup whole', async () => {
  const { restoreBackup, readBackup } = openStorage();
  await restoreBackup(BACKUP_FIXTURE);
  expect(await readBackup()).toEqual(BACKUP_FIXTURE);
});

test('opens the format 1 database whole', async () => {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'calando-'));
  const filePath = path.join(temporaryDirectory, 'calando.sqlite');
  copyFileSync(path.join(__dirname, '../../fixtures/database-format-1.sqlite'), filePath);
  const { database, readBackup } = openStorage(filePath);
  try {
    expect(await readBackup()).toEqual(BACKUP_FIXTURE);
  } finally {
    database.close();
    rmSync(temporaryDirectory, { recursive: true });
  }
});

test('a restore keeps nothing of the previous data', async () => {
  const { restoreBackup, readBackup } = openStorage();
  await restoreBackup(BACKUP_FIXTURE);
  await restoreBackup(EMPTY_LOG_BACKUP);
  expect(await readBackup()).toEqual(EMPTY_LOG_BACKUP);
});

test('a restore in another zone moves timed entries and keeps backfilled ones', async () => {
  const { restoreBackup, readBackup } = openStorage();
  await restoreBackup(BACKUP_FIXTURE, 'Etc/GMT+12');
  const { cigarettes, cravings } = await readBackup();
  expect(cigarettes.map(({ source, dayKey }) => [source, dayKey])).toEqual([
    ['tap', '2026-03-01'],
    ['backdated', '2026-03-03'],
    ['backfilled', '2026-03-05'],
    ['craving', '2026-03-11'],
  ]);
  expect(cravings[0]?.dayKey).toBe('2026-03-03');
});

test('a backup holds no value that is tied to the device', async () => {
  const { repository, restoreBackup, readBackup } = openStorage();
  await restoreBackup(BACKUP_FIXTURE);
  await repository.runTransaction((handle) =>
    updateRows(handle, 'notificationSettings', { scheduledIds: ['pending1'] }),
  );
  expect(serializeBackup(await readBackup())).not.toMatch(
    /scheduledIds|hasRequestedPermission|dayKeyTimeZone|lastBackupAt/,
  );
});

test('a restore keeps the permission flag of the device and dates the last backup', async () => {
  const { repository, restoreBackup } = openStorage();
  await repository.runTransaction((handle) =>
    updateRows(handle, 'settings', { hasRequestedPermission: true }),
  );
  await restoreBackup(BACKUP_FIXTURE);
  expect((await repository.runQuery(selectStoredState)).settings).toMatchObject({
    hasRequestedPermission: true,
    lastBackupAt: Date.UTC(2026, 2, 12, 19, 30),
    dayKeyTimeZone: 'Europe/Paris',
  });
});

test('a failure at any statement of a restore leaves the previous data whole', async () => {
  const { database, restoreBackup, readBackup } = openStorage();
  const previousBackup = { ...BACKUP_FIXTURE, reasons: [{ id: 'previous', text: 'Sleep' }] };
  await restoreBackup(previousBackup);
  database.statements.length = 0;
  await restoreBackup(previousBackup);
  const statementCount = database.statements.length;

  for (let failingNumber = 1; failingNumber <= statementCount; failingNumber++) {
    database.statements.length = 0;
    database.shouldFail = () => database.statements.length === failingNumber;
    await expect(restoreBackup(BACKUP_FIXTURE)).rejects.toMatchObject({ code: 'writeFailed' });
    expect(await readBackup()).toEqual(previousBackup);
  }
});
