/** Reads the times of cigarettes. Backfilled ones are left out: their 12:00 is a placeholder. */
import type { TaggedCigarette } from '../../domain/coping';
import type { DayTimestamps } from '../../domain/heatmap';
import type { DayKey, DayRange } from '../../domain/model';
import type { SqlDatabase } from './SqlDatabase';
import type { StoredRow } from './storedState';

const TIMED_IN_RANGE = `dayKey BETWEEN ? AND ? AND source <> 'backfilled'`;

export async function selectDayTimestamps(
  database: SqlDatabase,
  { startDay, endDay }: DayRange,
): Promise<DayTimestamps[]> {
  const rows = await database.selectRows<{ dayKey: DayKey; timestamps: string }>(
    `SELECT dayKey, json_group_array(smokedAt) AS timestamps
     FROM cigarettes WHERE ${TIMED_IN_RANGE} GROUP BY dayKey`,
    [startDay, endDay],
  );
  return rows.map((row) => ({ ...row, timestamps: JSON.parse(row.timestamps) as number[] }));
}

export async function selectTaggedCigarettes(
  database: SqlDatabase,
  { startDay, endDay }: DayRange,
): Promise<TaggedCigarette[]> {
  const rows = await database.selectRows<StoredRow<TaggedCigarette>>(
    `SELECT smokedAt, json_group_array(triggerId) AS triggerIds
     FROM cigarettes JOIN cigaretteTriggers ON cigaretteId = id
     WHERE ${TIMED_IN_RANGE} GROUP BY dayKey, cigarettes.rowid`,
    [startDay, endDay],
  );
  return rows.map((row) => ({ ...row, triggerIds: JSON.parse(row.triggerIds) as string[] }));
}
