/** Aggregates entries in SQL, so that the cost follows the range and not the whole history. */
import type { DayCounts } from '../../domain/daySummary';
import type { DayKey, DayRange } from '../../domain/model';
import type { TriggerCounts } from '../../domain/triggers';
import type { SqlDatabase } from './SqlDatabase';

/** The counts of one day in one table. */
type CountTuple = [
  dayKey: DayKey,
  smokedCount: number,
  resistedCount: number,
  smokedCravingCount: number,
  smokeFreeCount: number,
];

/** Over ten years, one JSON value merged in JavaScript is faster than rows grouped again in SQL. */
async function selectCountTuples(database: SqlDatabase, range: DayRange): Promise<CountTuple[]> {
  const [row] = await database.selectRows<{ tuples: string }>(
    `WITH counts (dayKey, smoked, resisted, smokedCravings, smokeFree) AS (
       SELECT dayKey, count(*), 0, 0, 0
       FROM cigarettes WHERE dayKey BETWEEN ?1 AND ?2 GROUP BY dayKey
       UNION ALL
       SELECT dayKey, 0, sum(outcome = 'resisted'), sum(outcome = 'smoked'), 0
       FROM cravings WHERE dayKey BETWEEN ?1 AND ?2 GROUP BY dayKey
       UNION ALL
       SELECT dayKey, 0, 0, 0, 1 FROM smokeFreeDays WHERE dayKey BETWEEN ?1 AND ?2
     )
     SELECT json_group_array(json_array(dayKey, smoked, resisted, smokedCravings, smokeFree))
       AS tuples FROM counts`,
    [range.startDay, range.endDay],
  );
  return JSON.parse(row?.tuples ?? '[]') as CountTuple[];
}

/** One item per day of `range` that has a row, in date order. */
export async function selectDayCounts(
  database: SqlDatabase,
  range: DayRange,
): Promise<DayCounts[]> {
  const tuples = await selectCountTuples(database, range);
  const countsByDay = new Map<DayKey, DayCounts>();
  for (const [dayKey, smoked, resisted, smokedCravings, smokeFree] of tuples) {
    const counts = countsByDay.get(dayKey);
    countsByDay.set(dayKey, {
      dayKey,
      smokedCount: smoked + (counts?.smokedCount ?? 0),
      resistedCount: resisted + (counts?.resistedCount ?? 0),
      smokedCravingCount: smokedCravings + (counts?.smokedCravingCount ?? 0),
      hasSmokeFreeRow: smokeFree > 0 || counts?.hasSmokeFreeRow === true,
    });
  }
  return [...countsByDay.values()].sort((left, right) => (left.dayKey < right.dayKey ? -1 : 1));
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
