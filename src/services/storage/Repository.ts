/**
 * The only access to the database. Reads and transactions share one connection and one queue:
 * expo-sqlite's own transaction helpers either interleave or open a connection without our pragmas.
 */
import { RuleError } from '../../domain/RuleError';
import { createTaskQueue } from '../createTaskQueue';
import { createIdGenerator } from './createIdGenerator';
import { migrateSchema } from './schema';
import type { DatabaseCallback, IdGenerator, SqlDatabase } from './SqlDatabase';
import { StorageError } from './StorageError';

/** A callback must use the handle that it receives: calling the repository inside it deadlocks. */
export interface Repository {
  runQuery: <Result>(callback: DatabaseCallback<Result>) => Promise<Result>;
  /** Commits when `callback` resolves and rolls back when it rejects. */
  runTransaction: <Result>(callback: DatabaseCallback<Result>) => Promise<Result>;
  /** Removes deleted rows from the bytes of the database file and of its write-ahead log. */
  purgeDeletedRows: () => Promise<void>;
}

const CONNECTION_PRAGMAS = `
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  -- 32 MB at most, which holds ten years of entries. The default is 2 MB.
  PRAGMA cache_size = -32000;
`;

async function runInTransaction<Result>(
  database: SqlDatabase,
  callback: (database: SqlDatabase) => Promise<Result>,
): Promise<Result> {
  await database.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await callback(database);
    await database.executeScript('COMMIT');
    return result;
  } catch (error) {
    // ROLLBACK fails when SQLite has already rolled back; the original error is the useful one.
    await database.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

function throwTypedError(code: StorageError['code'], error: unknown): never {
  const isTyped = error instanceof StorageError || error instanceof RuleError;
  throw isTyped ? error : new StorageError(code, error);
}

/** The first operation opens and migrates the database. If that fails, the next one retries. */
export function createRepository(openDatabase: () => Promise<SqlDatabase>): Repository {
  const enqueueTask = createTaskQueue();
  let connection: SqlDatabase | undefined;
  let idGenerator: IdGenerator | undefined;

  async function prepareConnection(): Promise<[SqlDatabase, IdGenerator]> {
    connection ??= await openDatabase();
    if (!idGenerator) {
      await connection.executeScript(CONNECTION_PRAGMAS);
      await runInTransaction(connection, migrateSchema);
      idGenerator = await createIdGenerator(connection);
    }
    return [connection, idGenerator];
  }

  function enqueueOperation<Result>(
    errorCode: StorageError['code'],
    operation: DatabaseCallback<Result>,
  ): Promise<Result> {
    return enqueueTask(async () => {
      const [database, generateId] = await prepareConnection().catch((error: unknown) =>
        throwTypedError('openFailed', error),
      );
      return operation(database, generateId).catch((error: unknown) =>
        throwTypedError(errorCode, error),
      );
    });
  }

  return {
    runQuery: (callback) => enqueueOperation('readFailed', callback),
    runTransaction: (callback) =>
      enqueueOperation('writeFailed', (database, generateId) =>
        runInTransaction(database, () => callback(database, generateId)),
      ),
    purgeDeletedRows: () =>
      enqueueOperation('writeFailed', (database) =>
        // VACUUM needs free disk space. The checkpoint does not, so it runs either way.
        database
          .executeScript('VACUUM')
          .finally(() => database.executeScript('PRAGMA wal_checkpoint(TRUNCATE)')),
      ),
  };
}
