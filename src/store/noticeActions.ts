/** The answers to the cards on Today. */
import { ALL_DAYS, getCoveringRange } from '../domain/calendar';
import type { DayKey } from '../domain/model';
import { getActivePlan } from '../domain/quota';
import { selectDayCounts } from '../services/storage/countQueries';
import { updateRows } from '../services/storage/statements';
import { commitEntryChange, commitTransaction, type CommittedChange } from './commit';
import type { AppStore } from './createAppStore';
import { insertPause } from './planActions';

const OFFERED_PAUSE_DAY_COUNT = 3;

export function keepPlanTarget(store: AppStore): Promise<void> {
  const { plans, todayKey } = store.getState();
  const { id } = getActivePlan(plans, todayKey);
  return commitTransaction(store, (database) =>
    updateRows(database, 'plans', { isTargetKept: true }, { id }),
  );
}

export function dismissPaceOffer(store: AppStore): Promise<void> {
  const { todayKey } = store.getState();
  return commitTransaction(store, (database) =>
    updateRows(database, 'settings', { paceOfferDismissedDay: todayKey }),
  );
}

export function acceptPauseOffer(store: AppStore): Promise<void> {
  const { todayKey } = store.getState();
  return commitTransaction(store, async (database) => {
    await insertPause(database, { startDay: todayKey, dayCount: OFFERED_PAUSE_DAY_COUNT });
    await updateRows(database, 'settings', { paceOfferDismissedDay: todayKey });
  });
}

/** `dayKeys` are in date order. */
export function dismissUnloggedDays(store: AppStore, dayKeys: DayKey[]): Promise<void> {
  return commitTransaction(store, (database) =>
    updateRows(database, 'settings', { unloggedDismissedDay: dayKeys.at(-1) }),
  );
}

/** A day that has been logged in the meantime is left as it is. */
export function markDaysSmokeFree(store: AppStore, dayKeys: DayKey[]): Promise<CommittedChange> {
  return commitEntryChange(store, async (database) => {
    const range = getCoveringRange(dayKeys) ?? ALL_DAYS;
    const loggedDays = (await selectDayCounts(database, range)).map(({ dayKey }) => dayKey);
    return { added: { smokeFreeDays: dayKeys.filter((dayKey) => !loggedDays.includes(dayKey)) } };
  });
}
