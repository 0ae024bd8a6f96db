/** What the user does about notifications. `startNotificationSync` reschedules after each commit. */
import type { NotificationSetting } from '../domain/model';
import {
  applySettingChange,
  type NotificationSettingChange,
} from '../domain/notificationRecurrence';
import { planOnboardingReminder } from '../domain/notificationSchedule';
import { createFormatters } from '../i18n/createFormatters';
import { translateChannelNames, translateNotification } from '../i18n/translateNotification';
import { enqueueSchedulerTask } from '../services/notifications/enqueueSchedulerTask';
import { updateRows } from '../services/storage/statements';
import { commitTransaction } from './commit';
import type { AppStore } from './createAppStore';
import { createTranslator, getZonedNow, selectFormatterOptions } from './selectors';
import { showErrorToast, showToast } from './toastActions';

/** Shows the system prompt if the user has not answered it yet. Resolves to true when granted. */
export async function requestNotificationPermission(store: AppStore): Promise<boolean> {
  const { scheduler } = store.services;
  await scheduler.registerChannels(translateChannelNames(createTranslator(store.getState())));
  const { isGranted } = await scheduler.requestPermission();
  if (!store.getState().settings.hasRequestedPermission) {
    await commitTransaction(store, (database) =>
      updateRows(database, 'settings', { hasRequestedPermission: true }),
    );
  }
  return isGranted;
}

/** Enabling requests the permission, and changes nothing when it is refused. */
export async function updateNotificationSetting(
  store: AppStore,
  setting: NotificationSetting,
  change: NotificationSettingChange,
): Promise<void> {
  if (change.enabled && !(await requestNotificationPermission(store))) {
    return;
  }
  const zonedNow = getZonedNow(store.getState());
  const { family, recurrenceStartDay } = applySettingChange(setting, change, zonedNow);
  await commitTransaction(store, (database) =>
    updateRows(database, 'notificationSettings', { ...change, recurrenceStartDay }, { family }),
  );
}

export function setNotificationsOff(store: AppStore, areNotificationsOff: boolean): Promise<void> {
  return commitTransaction(store, (database) =>
    updateRows(database, 'settings', { areNotificationsOff }),
  );
}

/** "Remind me later". Pressing it again replaces the reminder. */
export async function scheduleOnboardingReminder(store: AppStore): Promise<void> {
  if (!(await requestNotificationPermission(store))) {
    showErrorToast(store, 'notifications.remindLater.blocked');
    return;
  }
  const { scheduler } = store.services;
  const state = store.getState();
  const reminder = planOnboardingReminder(getZonedNow(state));
  const content = translateNotification(reminder, createTranslator(state));
  await enqueueSchedulerTask(scheduler, async () => {
    await scheduler.cancelAll();
    await scheduler.schedule(reminder.family, reminder, content);
  });
  const time = createFormatters(selectFormatterOptions(state)).formatTime(reminder.deliverAt);
  showToast(store, 'notifications.remindLater.scheduled', { messageValues: { time } });
}

/** Cancels the pending notifications and dismisses the delivered ones, after any reschedule. */
export function clearNotifications(store: AppStore): Promise<void> {
  const { scheduler } = store.services;
  return enqueueSchedulerTask(scheduler, async () => {
    await scheduler.cancelAll();
    await scheduler.dismissDelivered();
  });
}
