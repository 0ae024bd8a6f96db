import { RuleError } from '../domain/RuleError';
import { normalizeText } from '../domain/text';
import { findTriggerByLabel, validateNewTrigger } from '../domain/triggers';
import { createI18n } from '../i18n/createI18n';
import { labelTriggers } from '../i18n/labelTriggers';
import { createIdGenerator, insertRows, updateRows } from '../services/storage/statements';
import { commitTransaction } from './commit';
import type { AppStore } from './createAppStore';
import { selectLanguage } from './selectors';

/** Returns the id of the trigger. A label that exists selects or restores that trigger instead. */
export function addCustomTrigger(store: AppStore, text: string): Promise<string> {
  return commitTransaction(store, async (database) => {
    const state = store.getState();
    const triggers = labelTriggers(state.triggers, createI18n(selectLanguage(state)).t);
    const labelError = validateNewTrigger(triggers, text);
    if (labelError) {
      throw new RuleError('invalidInput', `Trigger label refused with ${labelError}`);
    }
    const duplicate = findTriggerByLabel(triggers, text);
    if (duplicate) {
      await updateRows(database, 'triggers', { archived: false }, { id: duplicate.id });
      return duplicate.id;
    }
    const createId = await createIdGenerator(database);
    const trigger = { id: createId(), customLabel: normalizeText(text), archived: false };
    await insertRows(database, 'triggers', [trigger]);
    return trigger.id;
  });
}
