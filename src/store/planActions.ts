/** Re-planning and pausing. Each rule is checked against the rows that its transaction reads. */
import type { DayKey, PlanPause } from '../domain/model';
import { planFormSchema, shouldReplan, type PlanFormValues } from '../domain/planForm';
import {
  canStartPause,
  findRunningPause,
  isBeforeLatestChange,
  truncatePause,
  type PauseDayCount,
} from '../domain/planPause';
import { getActivePlan, type QuotaHistory } from '../domain/quota';
import { RuleError } from '../domain/RuleError';
import type { SqlDatabase } from '../services/storage/SqlDatabase';
import { deleteRows, insertRows, updateRows } from '../services/storage/statements';
import { selectStoredState } from '../services/storage/storedState';
import { commitTransaction } from './commit';
import type { AppStore } from './createAppStore';

function assertNoLaterChange(history: QuotaHistory, todayKey: DayKey): void {
  if (isBeforeLatestChange(history, todayKey)) {
    throw new RuleError('clockSetBack', `A plan or a pause starts after todayKey ${todayKey}`);
  }
}

async function truncateRunningPause(database: SqlDatabase, pauses: PlanPause[], todayKey: DayKey) {
  const pause = findRunningPause(pauses, todayKey);
  if (!pause) {
    return;
  }
  const elapsedPause = truncatePause(pause, todayKey);
  await deleteRows(database, 'planPauses', 'startDay', [pause.startDay]);
  await insertRows(database, 'planPauses', elapsedPause ? [elapsedPause] : []);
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
    await truncateRunningPause(database, history.pauses, todayKey);

    const { id, startDate } = getActivePlan(history.plans, todayKey);
    if (startDate === todayKey) {
      await deleteRows(database, 'plans', 'id', [id]);
    } else {
      await updateRows(database, 'plans', { supersededAt: todayKey }, { id });
    }
    await insertRows(database, 'plans', [
      { ...parameters, id: generateId(), startDate: todayKey, isTargetKept: false },
    ]);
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
    await truncateRunningPause(database, history.pauses, todayKey);
  });
}
