/** The two ways in which an action writes. The state changes only after the commit. */
import { getDayKey } from '../domain/calendar';
import { invertEntryChange, type EntryChange } from '../domain/entryChange';
import type { StoredState } from '../domain/model';
import { applyEntryChange } from '../services/storage/entryWrites';
import type { DatabaseCallback, IdGenerator, SqlDatabase } from '../services/storage/SqlDatabase';
import { selectStoredState } from '../services/storage/storedState';
import type { AppState, AppStore } from './createAppStore';

export interface CommittedChange {
  change: EntryChange;
  undo: () => Promise<void>;
}

/** The fields of `values` that differ from the state. Setting an equal one would render its readers. */
export function pickChangedFields(store: AppStore, values: Partial<AppState>): Partial<AppState> {
  const state = store.getState();
  const changedEntries = Object.entries(values).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(state[field as keyof AppState]),
  );
  return Object.fromEntries(changedEntries);
}

/** Copies `storedState` into the store, and takes the zone of its day keys as the app's zone. */
export function setStoredState(store: AppStore, storedState: StoredState): void {
  const timeZone = storedState.settings.dayKeyTimeZone ?? store.services.device.getTimeZone();
  store.setState(({ dataVersion }) => ({
    ...pickChangedFields(store, storedState),
    timeZone,
    todayKey: getDayKey(Date.now(), timeZone),
    dataVersion: dataVersion + 1,
  }));
}

/** Runs `callback` in a transaction, then reloads the stored state. */
export async function commitTransaction<Result>(
  store: AppStore,
  callback: DatabaseCallback<Result>,
): Promise<Result> {
  const { result, storedState } = await store.services.repository.runTransaction(
    async (database, generateId) => ({
      result: await callback(database, generateId),
      storedState: await selectStoredState(database),
    }),
  );
  setStoredState(store, storedState);
  return result;
}

/** Builds a change to the entries and applies it, in one transaction. */
export async function commitEntryChange(
  store: AppStore,
  buildChange: (
    database: SqlDatabase,
    generateId: IdGenerator,
  ) => EntryChange | Promise<EntryChange>,
): Promise<CommittedChange> {
  const change = await store.services.repository.runTransaction(async (database, generateId) =>
    applyEntryChange(database, await buildChange(database, generateId)),
  );
  store.setState(({ dataVersion }) => ({ dataVersion: dataVersion + 1 }));
  return {
    change,
    undo: async () => {
      await commitEntryChange(store, () => invertEntryChange(change));
    },
  };
}
