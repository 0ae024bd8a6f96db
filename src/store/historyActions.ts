/** Corrects the log after the fact, from day detail and from Catch-up. */
import { canBackfillDay, type Backfill } from '../domain/backfill';
import { getSingleDayRange, getTimestamp, NOON_MINUTE_OF_DAY } from '../domain/calendar';
import { getEntryRows, replaceGroupTriggers, type DayEntry } from '../domain/dayEntries';
import { DAILY_COUNT_RANGE, isInRange } from '../domain/limits';
import type { Cigarette, EntrySet } from '../domain/model';
import { RuleError } from '../domain/RuleError';
import { selectEntries } from '../services/storage/entryQueries';
import type { SqlDatabase } from '../services/storage/SqlDatabase';
import { commitEntryChange, type CommittedChange } from './commit';
import type { AppStore } from './createAppStore';
import { loadDayEntries } from './trackingQueries';

/** Reads the rows of `entry` again, because an Undo may have changed them since it was shown. */
async function selectEntryRows(
  database: SqlDatabase,
  { kind, id, dayKey }: DayEntry,
): Promise<Partial<EntrySet>> {
  const entries = await loadDayEntries(database, dayKey);
  const storedEntry = entries.find((entry) => entry.kind === kind && entry.id === id);
  if (!storedEntry) {
    throw new RuleError('invalidInput', `Day ${dayKey} has no ${kind} entry with the id ${id}`);
  }
  return getEntryRows(storedEntry);
}

export function deleteDayEntry(store: AppStore, entry: DayEntry): Promise<CommittedChange> {
  return commitEntryChange(store, async (database) => ({
    removed: await selectEntryRows(database, entry),
  }));
}

export function updateGroupTriggers(
  store: AppStore,
  entry: DayEntry,
  triggerIds: string[],
): Promise<CommittedChange> {
  return commitEntryChange(store, async (database) => {
    const { cigarettes = [] } = await selectEntryRows(database, entry);
    return {
      removed: { cigarettes },
      added: { cigarettes: replaceGroupTriggers(cigarettes, triggerIds) },
    };
  });
}

/** Replaces the cigarettes of the day and keeps its cravings. A count of 0 marks it smoke-free. */
export async function backfillDay(
  store: AppStore,
  { dayKey, count, triggerIds }: Backfill,
): Promise<CommittedChange> {
  const state = store.getState();
  if (!canBackfillDay(dayKey, state)) {
    throw new RuleError('dayOutOfRange', `dayKey ${dayKey} is outside the backfill range`);
  }
  if (!Number.isInteger(count) || !isInRange(count, DAILY_COUNT_RANGE)) {
    throw new RuleError('invalidInput', `count ${count} is not an integer in DAILY_COUNT_RANGE`);
  }
  const fields: Omit<Cigarette, 'id'> = {
    smokedAt: getTimestamp(dayKey, NOON_MINUTE_OF_DAY, state.timeZone),
    dayKey,
    source: 'backfilled',
    triggerIds,
    createdAt: Date.now(),
  };
  return commitEntryChange(store, async (database, generateId) => {
    const stored = await selectEntries(database, getSingleDayRange(dayKey));
    return {
      removed: { cigarettes: stored.cigarettes, smokeFreeDays: stored.smokeFreeDays },
      added: {
        cigarettes: Array.from({ length: count }, () => ({ ...fields, id: generateId() })),
        smokeFreeDays: count === 0 ? [dayKey] : [],
      },
    };
  });
}
