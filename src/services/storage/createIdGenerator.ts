import type { IdGenerator, SqlDatabase } from './SqlDatabase';

/** An id is a random prefix and a counter. The prefix comes from SQLite: Hermes has no `crypto`. */
export async function createIdGenerator(database: SqlDatabase): Promise<IdGenerator> {
  const [row] = await database.selectRows<{ prefix: string }>(
    'SELECT lower(hex(randomblob(8))) AS prefix',
  );
  if (!row) {
    throw new Error('SELECT randomblob(8) returned no row');
  }
  let sequenceNumber = 0;
  return () => `${row.prefix}${(sequenceNumber++).toString(36)}`;
}
