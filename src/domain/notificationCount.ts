import type { NotificationSetting } from './model';

interface NotificationPreferences {
  settings: { areNotificationsOff: boolean };
  notificationSettings: Pick<NotificationSetting, 'enabled'>[];
}

/** The number of families that are delivered: 0 without the permission or with notifications off. */
export function countActiveFamilies(
  { settings, notificationSettings }: NotificationPreferences,
  isPermitted: boolean,
): number {
  return isPermitted && !settings.areNotificationsOff
    ? notificationSettings.filter(({ enabled }) => enabled).length
    : 0;
}
