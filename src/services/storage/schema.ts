/** Applies the numbered migrations. `PRAGMA user_version` holds how many have run. */
import { INITIAL_SCHEMA } from './migrations/001-initialSchema';
import type { SqlDatabase } from './SqlDatabase';
import { StorageError } from './StorageError';

/** Append only: a released migration never changes. */
const MIGRATIONS = [INITIAL_SCHEMA];

/** Call inside a transaction. Leaves a database from a newer app version untouched. */
export async function migrateSchema(database: SqlDatabase): Promise<void> {
  const [row] = await database.selectRows<{ user_version: number }>('PRAGMA user_version');
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    const cause = `user_version ${storedVersion} is above the supported ${MIGRATIONS.length}`;
    throw new StorageError('newerSchema', cause);
  }
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index >= storedVersion) {
      await database.executeScript(`${migration} PRAGMA user_version = ${index + 1};`);
    }
  }
}

/** Call inside a transaction. Drops every table and recreates the schema of a new install. */
export async function resetSchema(database: SqlDatabase): Promise<void> {
  // Reverse creation order drops each table before the tables that it references.
  const tables = await database.selectRows<{ name: string }>(
    `SELECT name FROM sqlite_schema
     WHERE type = 'table' AND name NOT LIKE 'sqlite_%' ORDER BY rowid DESC`,
  );
  const dropStatements = tables.map(({ name }) => `DROP TABLE ${name};`).join('');
  await database.executeScript(`${dropStatements} PRAGMA user_version = 0;`);
  await migrateSchema(database);
}
