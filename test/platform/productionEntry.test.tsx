/** Runs index.ts with every real adapter, against mocked native modules and real SQLite. */
import { render, screen } from '@testing-library/react-native';
import { openDatabaseAsync } from 'expo-sqlite';
import { Database } from 'node-sqlite3-wasm';
import { createElement } from 'react';
import { AccessibilityInfo, AppRegistry } from 'react-native';
import type * as NotificationModules from '../support/nativeNotificationModules';
import { nativeNotifications } from '../support/nativeNotificationModules';
import { advanceTime, enterText, pressButton } from '../support/renderApp';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-notifications', () =>
  jest
    .requireActual<typeof NotificationModules>('../support/nativeNotificationModules')
    .loadExpoNotifications(),
);
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB' }],
  getCalendars: () => [{ timeZone: 'Europe/London', uses24hourClock: true, firstWeekday: 2 }],
}));

function mockSqliteModule(): Database {
  const connection = new Database();
  (openDatabaseAsync as jest.Mock).mockResolvedValue({
    execAsync: (sql: string) => Promise.resolve(sql).then(connection.exec.bind(connection)),
    runAsync: (sql: string, values: string[]) => Promise.resolve(connection.run(sql, values)),
    getAllAsync: (sql: string, values: string[]) => Promise.resolve(connection.all(sql, values)),
  });
  return connection;
}

test('the production entry onboards and logs a cigarette in calando.db', async () => {
  jest.useFakeTimers({ now: new Date('2026-03-10T14:30Z') });
  const connection = mockSqliteModule();
  nativeNotifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  nativeNotifications.getAllScheduledNotificationsAsync.mockResolvedValue([]);
  jest.mocked(AccessibilityInfo.getRecommendedTimeoutMillis).mockResolvedValue(3000);
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  jest.requireActual('../../index');

  render(createElement(registerComponent.mock.lastCall![1]()));
  await advanceTime(1000);
  await pressButton('Continue');
  await enterText('Pack price', '12');
  await pressButton('Continue');
  await pressButton('Continue');
  await pressButton('Start');
  await pressButton('+1, log a cigarette');

  expect(screen.getByText('Cigarette recorded')).toBeOnTheScreen();
  expect(openDatabaseAsync).toHaveBeenCalledWith('calando.db', { useNewConnection: true });
  expect(connection.all('SELECT dayKey FROM cigarettes')).toEqual([{ dayKey: '2026-03-10' }]);
});
