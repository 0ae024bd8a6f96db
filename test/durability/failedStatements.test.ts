import type { AppStore } from '../../src/store/createAppStore';
import { createTestStore } from '../support/createTestStore';
import type { TestDatabase } from '../support/TestDatabase';
import { PREPARED_WRITES, SAMPLE_LOG, SIMPLE_WRITES } from './writes';

async function dumpTables(database: TestDatabase) {
  const tables = await database.selectRows<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
  );
  return Promise.all(tables.map(({ name }) => database.selectRows(`SELECT * FROM ${name}`)));
}

/** Fails statement `failureIndex` of `write`. Resolves to false when it committed before that. */
async function runWithFailure(
  database: TestDatabase,
  write: () => Promise<unknown>,
  failureIndex: number,
): Promise<boolean> {
  const statements: string[] = [];
  database.shouldFail = (sql) =>
    !statements.includes('COMMIT') && statements.push(sql) === failureIndex + 1;
  await write().catch(() => undefined);
  database.shouldFail = () => false;
  return statements.length > failureIndex;
}

const WRITES = [
  ...Object.entries(PREPARED_WRITES),
  ...Object.entries(SIMPLE_WRITES).map(
    ([name, write]) => [name, (store: AppStore) => Promise.resolve(() => write(store))] as const,
  ),
];

test.each(WRITES)('%s: failing each statement in turn changes nothing', async (_name, prepare) => {
  const { store, database } = await createTestStore(SAMPLE_LOG);
  const write = await prepare(store);
  const expectedTables = await dumpTables(database);
  const { dataVersion } = store.getState();

  for (let index = 0; await runWithFailure(database, write, index); index++) {
    expect(await dumpTables(database)).toEqual(expectedTables);
    expect(store.getState().dataVersion).toBe(dataVersion);
  }

  // The last run had no failure, which shows that the write does change the data.
  expect(await dumpTables(database)).not.toEqual(expectedTables);
});
