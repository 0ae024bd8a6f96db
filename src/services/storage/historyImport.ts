/** Plans and writes a history import against the stored log. */
import { ALL_DAYS } from '../../domain/calendar';
import { invertEntryChange, type EntryChange } from '../../domain/entryChange';
import type { ParsedHistory } from '../../domain/history/parseHistoryFile';
import { planImport, type ImportPlan } from '../../domain/history/planImport';
import type { ImportClock } from '../../domain/history/selectNewRecords';
import { getCoveringRange } from '../../domain/history/summarizeImport';
import { selectEntries } from './entryQueries';
import { applyEntryChange } from './entryWrites';
import type { SqlDatabase } from './SqlDatabase';
import { createIdGenerator, deleteRows, insertRows } from './statements';
import { selectStoredState } from './storedState';

interface InsertedHistory {
  plan: ImportPlan;
  change: EntryChange;
}

/** Writes nothing. */
export async function selectImportPlan(
  database: SqlDatabase,
  history: ParsedHistory,
  clock: ImportClock,
): Promise<ImportPlan> {
  const range = getCoveringRange(history.records.map(({ dayKey }) => dayKey));
  const storedEntries = await selectEntries(database, range ?? ALL_DAYS);
  const { triggers } = await selectStoredState(database);
  const generateId = await createIdGenerator(database);
  return planImport(history, { ...clock, storedEntries, triggers, generateId });
}

/** Call this inside a transaction. It plans again, because the log may have changed since the preview. */
export async function insertHistory(
  database: SqlDatabase,
  history: ParsedHistory,
  clock: ImportClock,
): Promise<InsertedHistory> {
  const plan = await selectImportPlan(database, history, clock);
  await insertRows(database, 'triggers', plan.newTriggers);
  return { plan, change: await applyEntryChange(database, { added: plan.added }) };
}

/** Reverses `insertHistory`. Call this inside a transaction. */
export async function deleteHistory(
  database: SqlDatabase,
  { plan, change }: InsertedHistory,
): Promise<void> {
  await applyEntryChange(database, invertEntryChange(change));
  await deleteRows(
    database,
    'triggers',
    'id',
    plan.newTriggers.map(({ id }) => id),
  );
}
