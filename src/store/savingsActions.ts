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
import type { SqlDatabase } from '../services/storage/SqlDatabase';
import { deleteRows, insertRows, updateRows } from '../services/storage/statements';
import { selectStoredState } from '../services/storage/storedState';
import { commitTransaction } from './commit';
import type { AppStore } from './createAppStore';

async function writeSavingsEdit(database: SqlDatabase, edit: SavingsEdit, todayKey: DayKey) {
  const { savingsPeriods } = await selectStoredState(database);
  const startDays = savingsPeriods.map(({ startDay }) => startDay);
  await deleteRows(database, 'savingsPeriods', 'startDay', startDays);
  await insertRows(database, 'savingsPeriods', applySavingsEdit(savingsPeriods, edit, todayKey));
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
