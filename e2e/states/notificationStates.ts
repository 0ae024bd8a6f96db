import type { AppDriver, ScreenState } from '../support/AppDriver';

const query = 'scenario=week-4';

async function openSettings(app: AppDriver): Promise<void> {
  await app.openTab('profile');
  await app.pressControl('profile.notifications.title');
}

async function enableTwoFamilies(app: AppDriver): Promise<void> {
  await openSettings(app);
  await app.pressControl('notifications.families.feedback.name', 'switch');
  await app.pressControl('notifications.families.encouragement.name', 'switch');
}

function requestReminder(app: AppDriver): Promise<void> {
  return app.pressControl('notifications.remindLater.action');
}

export const NOTIFICATION_STATES: ScreenState[] = [
  { name: 'notifications-default', query, navigate: openSettings },
  { name: 'notifications-enabled', query, navigate: enableTwoFamilies },
  {
    name: 'notifications-time-picker',
    query,
    navigate: async (app) => {
      await openSettings(app);
      await app.pressControl('notifications.families.setup.name', 'switch');
      await app.pressControl('notifications.families.setup.name');
    },
  },
  {
    name: 'notifications-all-off',
    query,
    navigate: async (app) => {
      await enableTwoFamilies(app);
      await app.pressControl('notifications.allOff', 'switch');
    },
  },
  { name: 'notifications-blocked', query: `${query}&permission=denied`, navigate: openSettings },
  { name: 'notifications-remind-later', navigate: requestReminder },
  {
    name: 'notifications-remind-later-blocked',
    query: 'permission=denied',
    navigate: requestReminder,
  },
];
