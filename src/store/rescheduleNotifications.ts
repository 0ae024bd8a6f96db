/** Synchronizes the pending notifications with the database. */
import { getDayKey } from '../domain/calendar';
import { NOTIFICATION_FAMILIES } from '../domain/model';
import { getFeedbackRange, planNotifications } from '../domain/notificationSchedule';
import { translateChannelNames, translateNotification } from '../i18n/translateNotification';
import { applySchedule, type ScheduleResult } from '../services/notifications/applySchedule';
import { enqueueSchedulerTask } from '../services/notifications/enqueueSchedulerTask';
import type { PendingNotification } from '../services/notifications/Scheduler';
import { selectDayCounts } from '../services/storage/countQueries';
import type { SqlDatabase } from '../services/storage/SqlDatabase';
import { updateRows } from '../services/storage/statements';
import { selectStoredState } from '../services/storage/storedState';
import { commitTransaction } from './commit';
import type { AppStore } from './createAppStore';
import { createTranslator } from './selectors';
import { showErrorToast } from './toastActions';

/**
 * `changed` keeps the notifications that already match the schedule. `all` replaces them too, because a
 * force stop on Android or a clock change on iOS breaks a notification that is still listed.
 */
export type RescheduleScope = 'changed' | 'all';

async function selectScheduleData(database: SqlDatabase, timeZone: string) {
  const feedbackRange = getFeedbackRange(getDayKey(Date.now(), timeZone));
  const storedState = await selectStoredState(database);
  return { ...storedState, timeZone, dayCounts: await selectDayCounts(database, feedbackRange) };
}

async function listRequests(store: AppStore, data: Awaited<ReturnType<typeof selectScheduleData>>) {
  const { scheduler } = store.services;
  const { isGranted } = await scheduler.getPermission();
  if (!isGranted) {
    return [];
  }
  const t = createTranslator(store.getState());
  await scheduler.registerChannels(translateChannelNames(t));
  const { areNotificationsOff } = data.settings;
  return planNotifications({ ...data, areNotificationsOff, now: Date.now() }).map((planned) => ({
    family: planned.family,
    deliverAt: planned.deliverAt,
    ...translateNotification(planned, t),
  }));
}

/** Writes nothing when an erase has committed since the reschedule began. */
async function updateScheduledIds(database: SqlDatabase, scheduled: PendingNotification[]) {
  if ((await selectStoredState(database)).profile === null) {
    return;
  }
  for (const family of NOTIFICATION_FAMILIES) {
    const scheduledIds = scheduled.filter((item) => item.family === family).map(({ id }) => id);
    await updateRows(database, 'notificationSettings', { scheduledIds }, { family });
  }
}

/** The commit starts another reschedule, which cancels what is left of these families. */
function disableFailedFamilies(store: AppStore, errors: ScheduleResult['errors']): Promise<void> {
  errors.forEach((error) => store.services.device.logError(error));
  showErrorToast(store, 'notifications.scheduleFailed');
  return commitTransaction(store, async (database) => {
    for (const family of errors.keys()) {
      await updateRows(database, 'notificationSettings', { enabled: false }, { family });
    }
  });
}

async function runReschedule(store: AppStore, scope: RescheduleScope): Promise<void> {
  const { repository, scheduler } = store.services;
  const data = await repository.runQuery((database) =>
    selectScheduleData(database, store.getState().timeZone),
  );
  if (data.profile === null) {
    // Only "Remind me later" sets the flag here. Without it, anything pending outlived an erase.
    if (!data.settings.hasRequestedPermission) {
      await scheduler.cancelAll();
    }
    return;
  }

  const storedIds = data.notificationSettings.flatMap(({ scheduledIds }) => scheduledIds);
  const requests = await listRequests(store, data);
  const reusableIds = scope === 'changed' ? storedIds : [];
  const { scheduled, errors } = await applySchedule(scheduler, requests, reusableIds);
  if (errors.size > 0) {
    await disableFailedFamilies(store, errors);
  }
  if (
    scheduled.length !== storedIds.length ||
    scheduled.some(({ id }) => !storedIds.includes(id))
  ) {
    // This bypasses the store: no screen shows the ids, and a commit would reschedule again.
    await repository.runTransaction((database) => updateScheduledIds(database, scheduled));
  }
}

export function rescheduleNotifications(store: AppStore, scope: RescheduleScope): Promise<void> {
  return enqueueSchedulerTask(store.services.scheduler, () => runReschedule(store, scope));
}
