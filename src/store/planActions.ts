/** Re-planning and pausing. Each rule is checked against the rows that its transaction reads. */
import type { DayKey, PlanPause } from '../domain/model';
import { planFormSchema, shouldReplan, type PlanFormValues } from '../domain/planForm';
import {
  appendPlan,
  isBeforeLatestChange,
  moveLaterChanges,
  truncatePauses,
} from '../domain/planHistory';
import { canStartPause, type PauseDayCount } from '../domain/planPause';
import type { QuotaHistory } from '../domain/quota';
import { RuleError } from '../domain/RuleError';
import { replacePlanHistory } from '../services/storage/replacePlanHistory';
import type { SqlDatabase } from '../services/storage/SqlDatabase';
import { insertRows } from '../services/storage/statements';
import { selectStoredState } from '../services/storage/storedState';
import { commitTransaction } from './commit';
import type { AppStore } from './createAppStore';

function assertNoLaterChange(history: QuotaHistory, todayKey: DayKey): void {
  if (isBeforeLatestChange(history, todayKey)) {
    throw new RuleError('clockSetBack', `A plan or a pause starts after todayKey ${todayKey}`);
  }
}

/** Resolves to true when a new plan starts today, and to false when `values` change nothing. */
export function savePlan(store: AppStore, values: PlanFormValues): Promise<boolean> {
  const { todayKey } = store.getState();
  return commitTransaction(store, async (database, generateId) => {
    const parameters = planFormSchema.parse(values);
    const history = await selectStoredState(database);
    if (!shouldReplan(history, todayKey, parameters)) {
      return false;
    }
    assertNoLaterChange(history, todayKey);
    const plan = { ...parameters, id: generateId(), startDate: todayKey };
    await replacePlanHistory(database, { ...history, ...appendPlan(history, plan) });
    return true;
  });
}

/** Call inside a transaction. */
export async function insertPause(database: SqlDatabase, pause: PlanPause): Promise<void> {
  if (!canStartPause(await selectStoredState(database), pause.startDay)) {
    throw new RuleError('invalidInput', `No pause can have the startDay ${pause.startDay}`);
  }
  await insertRows(database, 'planPauses', [pause]);
}

export function startPause(store: AppStore, dayCount: PauseDayCount): Promise<void> {
  const startDay = store.getState().todayKey;
  return commitTransaction(store, (database) => insertPause(database, { startDay, dayCount }));
}

export function endPause(store: AppStore): Promise<void> {
  const { todayKey } = store.getState();
  return commitTransaction(store, async (database) => {
    const history = await selectStoredState(database);
    assertNoLaterChange(history, todayKey);
    await replacePlanHistory(database, {
      ...history,
      pauses: truncatePauses(history.pauses, todayKey),
    });
  });
}

/** Call once the user has confirmed the date. Returns the function that undoes the move. */
export async function moveLaterChangesToToday(store: AppStore): Promise<() => Promise<void>> {
  const { todayKey } = store.getState();
  const previousHistory = await commitTransaction(store, async (database) => {
    const history = await selectStoredState(database);
    await replacePlanHistory(database, moveLaterChanges(history, todayKey));
    return history;
  });
  return () =>
    commitTransaction(store, (database) => replacePlanHistory(database, previousHistory));
}
