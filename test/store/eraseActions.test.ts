import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { SqlDatabase } from '../../src/services/storage/SqlDatabase';
import { insertRows, updateRows } from '../../src/services/storage/statements';
import { eraseAllData } from '../../src/store/eraseActions';
import { showToast } from '../../src/store/toastActions';
import { createTestStore } from '../support/createTestStore';
import { buildCigarettes, buildCraving } from '../support/entries';
import { TestDatabase } from '../support/TestDatabase';

const STORED_TEXTS = [
  'Night shift',
  'I call Sam',
  'For my daughter',
  '2026-0',
  'cigarette-0',
  'craving-0',
  'Europe/Paris',
];

async function seedOtherTables(database: SqlDatabase): Promise<void> {
  await insertRows(database, 'triggers', [
    { id: 'shift', customLabel: 'Night shift', archived: false },
  ]);
  await updateRows(database, 'triggers', { copingPlan: 'I call Sam' }, { id: 'stress' });
  await insertRows(database, 'reasons', [{ id: 'reason', text: 'For my daughter' }]);
  await insertRows(database, 'planPauses', [{ startDay: '2026-03-04', dayCount: 3 }]);
  await insertRows(database, 'acknowledgedMilestones', [{ id: 'milestone' }]);
  await updateRows(database, 'notificationSettings', { enabled: true, time: '07:15' });
}

/** Every table differs from that of a new install. */
function createFilledStore(database?: TestDatabase) {
  return createTestStore({
    database,
    profile: { startDate: '2026-03-02' },
    seed: seedOtherTables,
    cigarettes: buildCigarettes(90, '2026-03-09T09:00+01:00', { triggerIds: ['shift'] }),
    cravings: [buildCraving('2026-03-10T10:00+01:00')],
    smokeFreeDays: ['2026-03-08'],
  });
}

async function selectAllTables(database: SqlDatabase) {
  const tables = await database.selectRows<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
  );
  return Promise.all(
    tables.map(async ({ name }) => ({
      name,
      rows: await database.selectRows(`SELECT * FROM ${name}`),
    })),
  );
}

test('every table returns to that of a new install', async () => {
  const newTables = await selectAllTables((await createTestStore({ profile: null })).database);
  const { store, database } = await createFilledStore();
  for (const table of await selectAllTables(database)) {
    expect(newTables).not.toContainEqual(table);
  }

  await eraseAllData(store);

  expect(await selectAllTables(database)).toEqual(newTables);
});

test('the state in memory returns to that of a new install', async () => {
  const newState = await (await createTestStore({ profile: null })).readStoredState();
  const { store } = await createFilledStore();

  await eraseAllData(store);

  expect(store.getState()).toMatchObject(newState);
});

test('no logged value is left in the bytes of the database files', async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'calando-erase-'));
  const filePath = path.join(directory, 'calando.db');
  const database = new TestDatabase(filePath);
  const listTextsInFiles = () => {
    const contents = [filePath, `${filePath}-wal`]
      .filter(existsSync)
      .map((file) => readFileSync(file));
    return STORED_TEXTS.filter((text) => contents.some((bytes) => bytes.includes(text)));
  };
  try {
    const { store } = await createFilledStore(database);
    expect(listTextsInFiles()).toEqual(STORED_TEXTS);

    await eraseAllData(store);

    expect(listTextsInFiles()).toEqual([]);
  } finally {
    database.close();
    rmSync(directory, { recursive: true });
  }
});

test('the write-ahead log is truncated after the commit', async () => {
  const { store, database } = await createFilledStore();

  await eraseAllData(store);

  const statementsAfterCommit = database.statements.slice(
    database.statements.lastIndexOf('COMMIT'),
  );
  expect(statementsAfterCommit.join()).toMatch(/VACUUM.*wal_checkpoint\(TRUNCATE\)/);
});

test('no Undo is available during the clean-up', async () => {
  const { store, files } = await createFilledStore();
  showToast(store, 'common.saved', { undo: () => Promise.resolve() });
  const toasts: unknown[] = [];
  files.clearCache = () => {
    toasts.push(store.getState().toast);
    return Promise.resolve();
  };

  await eraseAllData(store);

  expect(toasts).toEqual([null]);
});

test.each(['purgeDeletedRows', 'cancelAll', 'clearCache'] as const)(
  'a failure of %s is reported and skips no other clean-up step',
  async (failingStep) => {
    const { store, repository, scheduler, files, device } = await createFilledStore();
    const steps = {
      purgeDeletedRows: jest.spyOn(repository, 'purgeDeletedRows'),
      cancelAll: jest.spyOn(scheduler, 'cancelAll'),
      clearCache: jest.spyOn(files, 'clearCache'),
    };
    const error = new Error(`Injected failure of ${failingStep}`);
    steps[failingStep].mockRejectedValue(error);

    await eraseAllData(store);

    expect(Object.values(steps).map((step) => step.mock.calls.length)).toEqual([1, 1, 1]);
    expect(device.loggedErrors).toEqual([error]);
    expect(store.getState().toast?.messageKey).toBe('profile.erase.cleanupFailed');
  },
);
