import { listOffsetSegments } from '../../domain/utcOffset';
import type { SqlDatabase } from './SqlDatabase';
import { updateRows } from './statements';

/** A backfilled cigarette keeps its day, because its time is a placeholder. */
const TIMED_TABLES = [
  { table: 'cigarettes', timeColumn: 'smokedAt', condition: "source <> 'backfilled'" },
  { table: 'cravings', timeColumn: 'startedAt', condition: 'true' },
];

/**
 * Call inside a transaction. Recomputes the day key of every timed entry in `timeZone`, with one
 * statement per period of constant UTC offset.
 */
export async function deriveDayKeys(database: SqlDatabase, timeZone: string): Promise<void> {
  for (const { table, timeColumn, condition } of TIMED_TABLES) {
    const [bounds] = await database.selectRows<{ firstAt: number; lastAt: number }>(
      `SELECT min(${timeColumn}) AS firstAt, max(${timeColumn}) AS lastAt
       FROM ${table} HAVING firstAt IS NOT NULL`,
    );
    const segments = bounds ? listOffsetSegments(bounds.firstAt, bounds.lastAt + 1, timeZone) : [];
    const derivedDayKey = `date((${timeColumn} + ?3) / 1000, 'unixepoch')`;
    for (const { startAt, endAt, offsetMs } of segments) {
      await database.executeStatement(
        `UPDATE ${table} SET dayKey = ${derivedDayKey}
         WHERE ${timeColumn} >= ?1 AND ${timeColumn} < ?2
           AND ${condition} AND dayKey <> ${derivedDayKey}`,
        [startAt, endAt, offsetMs],
      );
    }
  }
  await updateRows(database, 'settings', { dayKeyTimeZone: timeZone });
}
