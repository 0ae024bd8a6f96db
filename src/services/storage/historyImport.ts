/** Plans and writes a history import against the stored log. */
import { ALL_DAYS, getCoveringRange, type ZonedNow } from '../../domain/calendar';
import { invertEntryChange, type EntryChange } from '../../domain/entryChange';
import { convertHistoryZone, type ParsedHistory } from '../../domain/history/parseHistoryFile';
import { planImport, type ImportPlan } from '../../domain/history/planImport';
import { selectEntries } from './entryQueries';
import { applyEntryChange } from './entryWrites';
import type { IdGenerator, SqlDatabase } from './SqlDatabase';
import { insertRows } from './statements';
import { selectStoredState } from './storedState';

interface InsertedHistory {
  plan: ImportPlan;
  change: EntryChange;
}

/** Writes nothing. */
export async function selectImportPlan(
  database: SqlDatabase,
  parsedHistory: ParsedHistory,
  zonedNow: ZonedNow,
  generateId: IdGenerator,
): Promise<ImportPlan> {
  const history = convertHistoryZone(parsedHistory, zonedNow.timeZone);
  const range = getCoveringRange(history.records.map(({ dayKey }) => dayKey));
  const storedEntries = await selectEntries(database, range ?? ALL_DAYS);
  const { triggers } = await selectStoredState(database);
  return planImport(history, { ...zonedNow, storedEntries, triggers, generateId });
}

/** Call inside a transaction. Plans again, because the log may have changed since the preview. */
export async function insertHistory(
  database: SqlDatabase,
  history: ParsedHistory,
  zonedNow: ZonedNow,
  generateId: IdGenerator,
): Promise<InsertedHistory> {
  const plan = await selectImportPlan(database, history, zonedNow, generateId);
  await insertRows(database, 'triggers', plan.newTriggers);
  return { plan, change: await applyEntryChange(database, { added: plan.added }) };
}

/** Call inside a transaction. Reverses `insertHistory`, but keeps a trigger that is in use since. */
export async function deleteHistory(
  database: SqlDatabase,
  { plan, change }: InsertedHistory,
): Promise<void> {
  await applyEntryChange(database, invertEntryChange(change));
  await database.executeStatement(
    `DELETE FROM triggers WHERE id IN (SELECT value FROM json_each(?))
     AND id NOT IN (SELECT triggerId FROM cigaretteTriggers)`,
    [JSON.stringify(plan.newTriggers.map(({ id }) => id))],
  );
}
