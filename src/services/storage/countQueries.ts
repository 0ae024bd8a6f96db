/** Aggregates entries in SQL, so that the cost follows the range and not the whole history. */
import type { DayCounts } from '../../domain/daySummary';
import type { DayRange } from '../../domain/model';
import type { TriggerCounts } from '../../domain/triggers';
import type { SqlDatabase } from './SqlDatabase';
import type { StoredRow } from './storedState';

/** One item per day of `range` that has a row, in date order. */
export async function selectDayCounts(
  database: SqlDatabase,
  { startDay, endDay }: DayRange,
): Promise<DayCounts[]> {
  const rows = await database.selectRows<StoredRow<DayCounts>>(
    `WITH counts (dayKey, smoked, resisted, smokedCravings, smokeFree) AS (
       SELECT dayKey, count(*), 0, 0, 0
       FROM cigarettes WHERE dayKey BETWEEN ?1 AND ?2 GROUP BY dayKey
       UNION ALL
       SELECT dayKey, 0, sum(outcome = 'resisted'), sum(outcome = 'smoked'), 0
       FROM cravings WHERE dayKey BETWEEN ?1 AND ?2 GROUP BY dayKey
       UNION ALL
       SELECT dayKey, 0, 0, 0, 1 FROM smokeFreeDays WHERE dayKey BETWEEN ?1 AND ?2
     )
     SELECT dayKey, sum(smoked) AS smokedCount, sum(resisted) AS resistedCount,
       sum(smokedCravings) AS smokedCravingCount, max(smokeFree) AS hasSmokeFreeRow
     FROM counts GROUP BY dayKey ORDER BY dayKey`,
    [startDay, endDay],
  );
  return rows.map((row) => ({ ...row, hasSmokeFreeRow: row.hasSmokeFreeRow === 1 }));
}

export async function selectTriggerCounts(
  database: SqlDatabase,
  { startDay, endDay }: DayRange,
): Promise<TriggerCounts> {
  const rows = await database.selectRows<{ triggerId: string; count: number; taggedCount: number }>(
    `WITH tags AS (
       SELECT cigaretteId, triggerId
       FROM cigarettes JOIN cigaretteTriggers ON cigaretteId = id
       WHERE dayKey BETWEEN ? AND ?
     )
     SELECT triggerId, count(*) AS count,
       (SELECT count(DISTINCT cigaretteId) FROM tags) AS taggedCount
     FROM tags GROUP BY triggerId`,
    [startDay, endDay],
  );
  return {
    counts: rows.map(({ triggerId, count }) => ({ triggerId, count })),
    taggedCount: rows[0]?.taggedCount ?? 0,
  };
}
