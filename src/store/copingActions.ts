/** Writes coping plans and personal reasons. */
import type { ZodType } from 'zod/v3';
import { copingPlanSchema, reasonTextSchema } from '../domain/coping';
import { MAX_REASON_COUNT } from '../domain/limits';
import type { Reason } from '../domain/model';
import { RuleError } from '../domain/RuleError';
import { deleteRows, insertRows, updateRows } from '../services/storage/statements';
import { selectStoredState } from '../services/storage/storedState';
import { commitTransaction } from './commit';
import type { AppStore } from './createAppStore';

function parseText(schema: ZodType<string>, text: string): string {
  const result = schema.safeParse(text);
  if (!result.success) {
    throw new RuleError('invalidInput', `text refused with ${result.error.message}`);
  }
  return result.data;
}

/** Empty `text` removes the user's plan, which restores the suggestion of a built-in trigger. */
export function saveCopingPlan(store: AppStore, triggerId: string, text: string): Promise<void> {
  return commitTransaction(store, (database) => {
    const copingPlan = parseText(copingPlanSchema, text) || null;
    return updateRows(database, 'triggers', { copingPlan }, { id: triggerId });
  });
}

/** Rewrites the whole list, because the order of the reasons is the order of their rows. */
function replaceReasons(
  store: AppStore,
  buildReasons: (reasons: Reason[], generateId: () => string) => Reason[],
): Promise<void> {
  return commitTransaction(store, async (database, generateId) => {
    const { reasons } = await selectStoredState(database);
    const newReasons = buildReasons(reasons, generateId);
    if (newReasons.length > MAX_REASON_COUNT) {
      const message = `Reason count ${newReasons.length} is above ${MAX_REASON_COUNT}`;
      throw new RuleError('invalidInput', message);
    }
    await deleteRows(
      database,
      'reasons',
      'id',
      reasons.map(({ id }) => id),
    );
    await insertRows(database, 'reasons', newReasons);
  });
}

export function addReason(store: AppStore, text: string): Promise<void> {
  return replaceReasons(store, (reasons, generateId) => [
    ...reasons,
    { id: generateId(), text: parseText(reasonTextSchema, text) },
  ]);
}

export function updateReason(store: AppStore, reasonId: string, text: string): Promise<void> {
  return commitTransaction(store, (database) =>
    updateRows(database, 'reasons', { text: parseText(reasonTextSchema, text) }, { id: reasonId }),
  );
}

/** Returns the function that restores `reason` at its index. */
export async function deleteReason(store: AppStore, reason: Reason): Promise<() => Promise<void>> {
  const index = store.getState().reasons.findIndex(({ id }) => id === reason.id);
  await replaceReasons(store, (reasons) => reasons.filter(({ id }) => id !== reason.id));
  return () =>
    replaceReasons(store, (reasons) => [
      ...reasons.slice(0, index),
      reason,
      ...reasons.slice(index),
    ]);
}
