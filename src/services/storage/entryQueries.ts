/** Reads entries by id or by day range. Each query uses an index. */
import type { LastCigarette } from '../../domain/lastCigarette';
import type { Cigarette, Craving, DayKey, DayRange, EntrySet } from '../../domain/model';
import type { SqlDatabase, SqlValue } from './SqlDatabase';
import type { StoredRow } from './storedState';

async function selectCigarettes(
  database: SqlDatabase,
  clauses: string,
  parameters: SqlValue[],
): Promise<Cigarette[]> {
  const rows = await database.selectRows<StoredRow<Cigarette>>(
    `SELECT *, (
       SELECT json_group_array(triggerId) FROM cigaretteTriggers WHERE cigaretteId = cigarettes.id
     ) AS triggerIds
     FROM cigarettes ${clauses}`,
    parameters,
  );
  return rows.map((row) => ({ ...row, triggerIds: JSON.parse(row.triggerIds) as string[] }));
}

export async function selectCigarette(
  database: SqlDatabase,
  cigaretteId: string,
): Promise<Cigarette | undefined> {
  const [cigarette] = await selectCigarettes(database, 'WHERE id = ?', [cigaretteId]);
  return cigarette;
}

/** Every entry of `range`, each list in chronological order. */
export async function selectEntries(database: SqlDatabase, range: DayRange): Promise<EntrySet> {
  const rangeClause = 'WHERE dayKey BETWEEN ? AND ?';
  const bounds = [range.startDay, range.endDay];
  const [cigarettes, cravings, smokeFreeRows] = await Promise.all([
    selectCigarettes(database, `${rangeClause} ORDER BY dayKey, smokedAt, id`, bounds),
    database.selectRows<Craving>(
      `SELECT * FROM cravings ${rangeClause} ORDER BY dayKey, startedAt, id`,
      bounds,
    ),
    database.selectRows<{ dayKey: DayKey }>(
      `SELECT dayKey FROM smokeFreeDays ${rangeClause} ORDER BY dayKey`,
      bounds,
    ),
  ]);
  return { cigarettes, cravings, smokeFreeDays: smokeFreeRows.map(({ dayKey }) => dayKey) };
}

/** The latest cigarette up to `todayKey`. */
export async function selectLastCigarette(
  database: SqlDatabase,
  todayKey: DayKey,
): Promise<LastCigarette | undefined> {
  const [row] = await database.selectRows<StoredRow<LastCigarette>>(
    `WITH last AS (
       SELECT dayKey, max(smokedAt) AS smokedAt, max(source = 'backfilled') AS isDayBackfilled
       FROM cigarettes WHERE dayKey = (SELECT max(dayKey) FROM cigarettes WHERE dayKey <= ?1)
       GROUP BY dayKey
     )
     SELECT *, (
       SELECT count(*) FROM (
         SELECT dayKey FROM cravings WHERE dayKey > last.dayKey AND dayKey < ?1
         UNION SELECT dayKey FROM smokeFreeDays WHERE dayKey > last.dayKey AND dayKey < ?1
       )
     ) AS loggedDayCountSince
     FROM last`,
    [todayKey],
  );
  return row && { ...row, isDayBackfilled: row.isDayBackfilled === 1 };
}

/** The earliest day that has a row; null when nothing is logged. */
export async function selectFirstEntryDay(database: SqlDatabase): Promise<DayKey | null> {
  const [row] = await database.selectRows<{ dayKey: DayKey | null }>(
    `SELECT min(dayKey) AS dayKey FROM (
       SELECT min(dayKey) AS dayKey FROM cigarettes
       UNION ALL SELECT min(dayKey) FROM cravings
       UNION ALL SELECT min(dayKey) FROM smokeFreeDays
     )`,
  );
  return row?.dayKey ?? null;
}
