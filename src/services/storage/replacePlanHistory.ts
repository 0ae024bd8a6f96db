import type { PlanHistory } from '../../domain/model';
import type { SqlDatabase } from './SqlDatabase';
import { insertRows } from './statements';

/** Call inside a transaction. The three tables are small, so it rewrites them whole. */
export async function replacePlanHistory(
  database: SqlDatabase,
  { plans, pauses, savingsPeriods }: PlanHistory,
): Promise<void> {
  await database.executeScript(
    'DELETE FROM plans; DELETE FROM planPauses; DELETE FROM savingsPeriods',
  );
  await insertRows(database, 'plans', plans);
  await insertRows(database, 'planPauses', pauses);
  await insertRows(database, 'savingsPeriods', savingsPeriods);
}
