import { createRepository } from '../../../src/services/storage/Repository';
import type { SqlDatabase } from '../../../src/services/storage/SqlDatabase';
import { insertRows } from '../../../src/services/storage/statements';
import { selectStoredState } from '../../../src/services/storage/storedState';
import { TestDatabase } from '../../support/TestDatabase';

function createTestRepository(database = new TestDatabase()) {
  const repository = createRepository(() => Promise.resolve(database));
  const readReasons = async () =>
    (await repository.runQuery(selectStoredState)).reasons.map(({ text }) => text);
  return { database, repository, readReasons };
}

function insertReason(database: SqlDatabase, text: string) {
  return insertRows(database, 'reasons', [{ id: text, text }]);
}

test('a new database is migrated to version 1', async () => {
  const { repository } = createTestRepository();
  const rows = await repository.runQuery((database) => database.selectRows('PRAGMA user_version'));
  expect(rows).toEqual([{ user_version: 1 }]);
});

test('a failed migration leaves no table behind', async () => {
  const { database, readReasons } = createTestRepository();
  database.setWritesFailing(true);

  await expect(readReasons()).rejects.toMatchObject({ code: 'openFailed' });

  expect(await database.selectRows('SELECT name FROM sqlite_schema')).toEqual([]);
});

test('a database from a newer version is refused and keeps its rows', async () => {
  const { database, readReasons } = createTestRepository();
  await database.executeScript(
    'CREATE TABLE future (value); INSERT INTO future VALUES (7); PRAGMA user_version = 99',
  );

  await expect(readReasons()).rejects.toMatchObject({ code: 'newerSchema' });

  expect(await database.selectRows('SELECT value FROM future')).toEqual([{ value: 7 }]);
});

test('a failed transaction does not undo a concurrent one', async () => {
  const { repository, readReasons } = createTestRepository();

  await Promise.allSettled([
    repository.runTransaction((database) => insertReason(database, 'kept')),
    repository.runTransaction(async (database) => {
      await insertReason(database, 'dropped');
      throw new Error('Callback failure');
    }),
  ]);

  expect(await readReasons()).toEqual(['kept']);
});

test('a read never sees the rows of an open transaction', async () => {
  const { database, repository, readReasons } = createTestRepository();
  await readReasons();
  database.setWritesFailing(true);

  const [, reasons] = await Promise.all([
    repository.runTransaction((handle) => insertReason(handle, 'uncommitted')).catch(() => null),
    readReasons(),
  ]);

  expect(reasons).toEqual([]);
});

test('the original error is kept when ROLLBACK fails too', async () => {
  const { database, repository, readReasons } = createTestRepository();
  await readReasons();
  database.shouldFail = (sql) => sql === 'ROLLBACK';
  const cause = new Error('Disk full');

  await expect(repository.runTransaction(() => Promise.reject(cause))).rejects.toMatchObject({
    code: 'writeFailed',
    cause,
  });
});

test.each(["'); DROP TABLE reasons; --", '{"a": [1]}', '007', 'é 🚲 "quoted" \\'])(
  'the text %s is stored unchanged',
  async (text) => {
    const { repository, readReasons } = createTestRepository();
    await repository.runTransaction((database) => insertReason(database, text));
    expect(await readReasons()).toEqual([text]);
  },
);

test.each([
  ['a malformed day key', "INSERT INTO smokeFreeDays VALUES ('2026-3-1')"],
  ['a tag without a cigarette', "INSERT INTO cigaretteTriggers VALUES ('missing', 'coffee')"],
  [
    'a target above the baseline',
    "INSERT INTO plans VALUES ('a', '2026-03-01', 5, 6, 14, NULL, 0)",
  ],
  ['a plan of no day', "INSERT INTO plans VALUES ('a', '2026-03-01', 5, 0, 14, '2026-03-01', 0)"],
  ['a second settings row', 'INSERT INTO settings DEFAULT VALUES'],
])('the schema refuses %s', async (_title, sql) => {
  const { repository } = createTestRepository();
  await expect(
    repository.runTransaction((database) => database.executeScript(sql)),
  ).rejects.toThrow(/constraint failed/);
});
