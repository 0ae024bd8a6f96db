/** Edits of the savings inputs. None of them touches the plan. */
import type { DayKey } from '../domain/model';
import {
  applySavingsEdit,
  baselineEditSchema,
  packEditSchema,
  type BaselineEditValues,
  type PackEditValues,
  type SavingsEdit,
} from '../domain/savingsForms';
import { replacePlanHistory } from '../services/storage/replacePlanHistory';
import type { SqlDatabase } from '../services/storage/SqlDatabase';
import { updateRows } from '../services/storage/statements';
import { selectStoredState } from '../services/storage/storedState';
import { commitTransaction } from './commit';
import type { AppStore } from './createAppStore';

async function writeSavingsEdit(database: SqlDatabase, edit: SavingsEdit, todayKey: DayKey) {
  const history = await selectStoredState(database);
  const savingsPeriods = applySavingsEdit(history.savingsPeriods, edit, todayKey);
  await replacePlanHistory(database, { ...history, savingsPeriods });
}

export function saveBaseline(store: AppStore, values: BaselineEditValues): Promise<void> {
  const { todayKey } = store.getState();
  return commitTransaction(store, (database) =>
    writeSavingsEdit(database, baselineEditSchema.parse(values), todayKey),
  );
}

/** The currency has no history: it relabels every amount, whatever `values.scope` is. */
export function savePack(store: AppStore, values: PackEditValues): Promise<void> {
  const { todayKey } = store.getState();
  return commitTransaction(store, async (database) => {
    const { currency, ...edit } = packEditSchema.parse(values);
    await writeSavingsEdit(database, edit, todayKey);
    await updateRows(database, 'profile', { currency });
  });
}
