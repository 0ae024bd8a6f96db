import { RuleError } from '../domain/RuleError';
import { normalizeText } from '../domain/text';
import { validateRename } from '../domain/triggerForm';
import {
  findTriggerByLabel,
  hasReachedTriggerLimit,
  validateNewTrigger,
  type LabeledTrigger,
} from '../domain/triggers';
import { labelTriggers } from '../i18n/labelTriggers';
import type { SqlDatabase } from '../services/storage/SqlDatabase';
import { insertRows, updateRows } from '../services/storage/statements';
import { selectStoredState } from '../services/storage/storedState';
import { commitTransaction } from './commit';
import type { AppStore } from './createAppStore';
import { createTranslator } from './selectors';

async function selectLabeledTriggers(
  store: AppStore,
  database: SqlDatabase,
): Promise<LabeledTrigger[]> {
  const { triggers } = await selectStoredState(database);
  return labelTriggers(triggers, createTranslator(store.getState()));
}

/** Returns the id of the trigger. A label that exists selects or restores that trigger instead. */
export function addCustomTrigger(store: AppStore, text: string): Promise<string> {
  return commitTransaction(store, async (database, generateId) => {
    const triggers = await selectLabeledTriggers(store, database);
    const labelError = validateNewTrigger(triggers, text);
    if (labelError) {
      throw new RuleError('invalidInput', `Trigger label refused with ${labelError}`);
    }
    const duplicate = findTriggerByLabel(triggers, text);
    if (duplicate) {
      await updateRows(database, 'triggers', { archived: false }, { id: duplicate.id });
      return duplicate.id;
    }
    const trigger = { id: generateId(), customLabel: normalizeText(text), archived: false };
    await insertRows(database, 'triggers', [trigger]);
    return trigger.id;
  });
}

export function renameTrigger(store: AppStore, id: string, text: string): Promise<void> {
  return commitTransaction(store, async (database) => {
    const labelError = validateRename(await selectLabeledTriggers(store, database), id, text);
    if (labelError) {
      throw new RuleError('invalidInput', `Label of trigger ${id} refused with ${labelError}`);
    }
    await updateRows(database, 'triggers', { customLabel: normalizeText(text) }, { id });
  });
}

/** The entries that have the trigger keep it. */
export function archiveTrigger(store: AppStore, id: string): Promise<void> {
  return commitTransaction(store, (database) =>
    updateRows(database, 'triggers', { archived: true }, { id }),
  );
}

export function restoreTrigger(store: AppStore, id: string): Promise<void> {
  return commitTransaction(store, async (database) => {
    const { triggers } = await selectStoredState(database);
    if (hasReachedTriggerLimit(triggers)) {
      throw new RuleError('triggerLimit', `Restoring trigger ${id} would exceed the limit`);
    }
    await updateRows(database, 'triggers', { archived: false }, { id });
  });
}
