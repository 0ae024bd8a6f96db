/** What the Today screen reads. It runs after each +1, so its cost must not follow the history. */
import { getTrailingRange } from '../../domain/calendar';
import type { DayCounts } from '../../domain/daySummary';
import type { LastCigarette } from '../../domain/lastCigarette';
import type { DayKey, EntrySet } from '../../domain/model';
import { RECENT_DAY_COUNT } from '../../domain/todayNotice';
import { selectDayCounts } from './countQueries';
import { selectEntries } from './entryQueries';
import type { SqlDatabase } from './SqlDatabase';
import type { StoredRow } from './storedState';

interface TodayRows {
  entries: EntrySet;
  /** Today and the `RECENT_DAY_COUNT` days before it. */
  recentCounts: DayCounts[];
  lastCigarette: LastCigarette | undefined;
}

async function selectLastCigarette(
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

export async function selectTodayRows(database: SqlDatabase, todayKey: DayKey): Promise<TodayRows> {
  const [entries, recentCounts, lastCigarette] = await Promise.all([
    selectEntries(database, getTrailingRange(todayKey, 1)),
    selectDayCounts(database, getTrailingRange(todayKey, RECENT_DAY_COUNT + 1)),
    selectLastCigarette(database, todayKey),
  ]);
  return { entries, recentCounts, lastCigarette };
}
