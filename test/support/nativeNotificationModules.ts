/** Mocks the native modules under expo-notifications, so that its JavaScript runs for real. */
export const nativeNotifications = {
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn((identifier: string) => Promise.resolve(identifier)),
  getAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  handleNotificationAsync: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};

const MODULE_NAMES = [
  'ExpoNotificationPermissionsModule',
  'ExpoNotificationChannelManager',
  'ExpoNotificationChannelGroupManager',
  'ExpoNotificationScheduler',
  'ExpoNotificationPresenter',
  'ExpoNotificationsEmitter',
  'ExpoNotificationsHandlerModule',
];

/** The factory of `jest.mock('expo-notifications')`: the library reads its modules at import. */
export function loadExpoNotifications(): object {
  for (const moduleName of MODULE_NAMES) {
    globalThis.expo.modules[moduleName] = nativeNotifications;
  }
  // The preset poses as Expo Go, where the library warns at import.
  jest.doMock('expo', () => ({
    ...jest.requireActual<object>('expo'),
    isRunningInExpoGo: () => false,
  }));
  return jest.requireActual('expo-notifications');
}
