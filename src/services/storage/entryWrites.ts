/** Writes entries. Call these inside a transaction. */
import { getCoveringRange } from '../../domain/calendar';
import type { DayCounts } from '../../domain/daySummary';
import { computeCountIncreases, type EntryChange } from '../../domain/entryChange';
import { MAX_CIGARETTES_PER_DAY } from '../../domain/limits';
import type { Cigarette, Craving, EntrySet } from '../../domain/model';
import { RuleError } from '../../domain/RuleError';
import { selectDayCounts } from './countQueries';
import type { SqlDatabase } from './SqlDatabase';
import { deleteRows, insertRows } from './statements';

function listIds(entries: { id: string }[] = []): string[] {
  return entries.map(({ id }) => id);
}

/** Inserts `entries` as they are. Only `applyEntryChange` enforces the rules of the log. */
export async function insertEntries(
  database: SqlDatabase,
  { cigarettes = [], cravings = [], smokeFreeDays = [] }: Partial<EntrySet>,
): Promise<void> {
  const tags = cigarettes.flatMap(({ id, triggerIds }) =>
    triggerIds.map((triggerId) => ({ cigaretteId: id, triggerId })),
  );
  const smokeFreeRows = smokeFreeDays.map((dayKey) => ({ dayKey }));
  await insertRows(database, 'cigarettes', cigarettes);
  await insertRows(database, 'cigaretteTriggers', tags);
  await insertRows(database, 'cravings', cravings);
  await insertRows(database, 'smokeFreeDays', smokeFreeRows);
}

async function deleteEntries(database: SqlDatabase, entries: Partial<EntrySet>): Promise<void> {
  await deleteRows(database, 'cravings', 'id', listIds(entries.cravings));
  await deleteRows(database, 'cigarettes', 'id', listIds(entries.cigarettes));
  await deleteRows(database, 'smokeFreeDays', 'dayKey', entries.smokeFreeDays ?? []);
}

async function selectLinkedCravings(
  database: SqlDatabase,
  cigarettes: Cigarette[] = [],
): Promise<Craving[]> {
  if (cigarettes.length === 0) {
    return [];
  }
  return database.selectRows<Craving>(
    'SELECT * FROM cravings WHERE cigaretteId IN (SELECT value FROM json_each(?))',
    [JSON.stringify(listIds(cigarettes))],
  );
}

/** A day that gains cigarettes, with its count after the change. */
type IncreasedDay = Pick<DayCounts, 'dayKey' | 'smokedCount' | 'hasSmokeFreeRow'>;

async function selectIncreasedDays(
  database: SqlDatabase,
  change: EntryChange,
): Promise<IncreasedDay[]> {
  const increases = computeCountIncreases(change);
  const range = getCoveringRange([...increases.keys()]);
  const dayCounts = range ? await selectDayCounts(database, range) : [];
  const countsByDay = new Map(dayCounts.map((counts) => [counts.dayKey, counts]));
  return [...increases].map(([dayKey, increase]) => {
    const { smokedCount = 0, hasSmokeFreeRow = false } = countsByDay.get(dayKey) ?? {};
    return { dayKey, smokedCount: smokedCount + increase, hasSmokeFreeRow };
  });
}

function assertDailyLimit(days: IncreasedDay[]): void {
  const excessDay = days.find(({ smokedCount }) => smokedCount > MAX_CIGARETTES_PER_DAY);
  if (excessDay) {
    const message = `Day ${excessDay.dayKey} would have ${excessDay.smokedCount} cigarettes`;
    throw new RuleError('dailyLimit', `${message}; the limit is ${MAX_CIGARETTES_PER_DAY}`);
  }
}

/**
 * Adds the consequences of `change`: a day that gains a cigarette loses its smoke-free row, and a
 * craving loses its link to a removed cigarette.
 */
async function expandEntryChange(
  database: SqlDatabase,
  change: EntryChange,
  increasedDays: IncreasedDay[],
): Promise<Required<Omit<EntryChange, 'isUndo'>>> {
  const { removed = {}, added = {} } = change;
  const removedCravingIds = new Set(listIds(removed.cravings));
  const linkedCravings = (await selectLinkedCravings(database, removed.cigarettes)).filter(
    ({ id }) => !removedCravingIds.has(id),
  );
  const updatedCravings = linkedCravings.map((craving) => {
    const isCigaretteKept = added.cigarettes?.some(({ id }) => id === craving.cigaretteId);
    return isCigaretteKept ? craving : { ...craving, cigaretteId: null };
  });
  const smokeFreeDays = increasedDays.filter((day) => day.hasSmokeFreeRow).map((day) => day.dayKey);
  return {
    removed: {
      ...removed,
      cravings: [...(removed.cravings ?? []), ...linkedCravings],
      smokeFreeDays: [...new Set([...(removed.smokeFreeDays ?? []), ...smokeFreeDays])],
    },
    added: { ...added, cravings: [...(added.cravings ?? []), ...updatedCravings] },
  };
}

/**
 * Applies `change` and returns it with its consequences, so that its inverse restores every row.
 * Throws a `RuleError` when a day would exceed the daily limit, except for an Undo.
 */
export async function applyEntryChange(
  database: SqlDatabase,
  change: EntryChange,
): Promise<EntryChange> {
  const increasedDays = await selectIncreasedDays(database, change);
  if (!change.isUndo) {
    assertDailyLimit(increasedDays);
  }
  const expandedChange = await expandEntryChange(database, change, increasedDays);
  await deleteEntries(database, expandedChange.removed);
  await insertEntries(database, expandedChange.added);
  return expandedChange;
}
