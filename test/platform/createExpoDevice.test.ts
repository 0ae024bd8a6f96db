import * as Haptics from 'expo-haptics';
import * as KeepAwake from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import * as Localization from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { AccessibilityInfo, Appearance, AppState } from 'react-native';
import { createExpoDevice } from '../../src/services/device/createExpoDevice';

jest.mock('expo-application', () => ({ nativeApplicationVersion: '1.2.3' }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(), getCalendars: jest.fn() }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(() => Promise.resolve()) }));
jest.mock('expo-splash-screen', () => ({
  preventAutoHideAsync: jest.fn(() => Promise.resolve()),
  hide: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(() => Promise.resolve()),
  deactivateKeepAwake: jest.fn(() => Promise.resolve()),
}));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics'),
  impactAsync: jest.fn(() => Promise.resolve()),
}));

function mockLocalization(locales: object[], calendar: object) {
  (Localization.getLocales as jest.Mock).mockReturnValue(locales);
  (Localization.getCalendars as jest.Mock).mockReturnValue([calendar]);
}

beforeEach(() => jest.clearAllMocks());

test('the version is that of the installed build', () => {
  expect(createExpoDevice().appVersion).toBe('1.2.3');
});

test('the locale has the settings of the phone', () => {
  mockLocalization(
    [
      { languageTag: 'de-CH-u-fw-sun', languageCode: 'de', regionCode: 'CH' },
      { languageTag: 'fr-CH', languageCode: 'fr', regionCode: 'CH' },
    ],
    { uses24hourClock: false, firstWeekday: 1 },
  );
  expect(createExpoDevice().getLocale()).toEqual({
    languageTag: 'de-CH',
    languageCodes: ['de', 'fr'],
    regionCode: 'CH',
    uses24HourClock: false,
    firstWeekday: 0,
  });
});

test('unknown calendar settings are a 24-hour clock and Monday', () => {
  mockLocalization([{ languageTag: 'en', languageCode: 'en', regionCode: null }], {
    uses24hourClock: null,
    firstWeekday: null,
  });
  expect(createExpoDevice().getLocale()).toMatchObject({ uses24HourClock: true, firstWeekday: 1 });
});

test('the time zone is read again on each call', () => {
  mockLocalization([], { timeZone: 'Europe/Paris' });
  const device = createExpoDevice();
  device.getTimeZone();
  mockLocalization([], { timeZone: 'America/Toronto' });
  expect(device.getTimeZone()).toBe('America/Toronto');
});

test('only the active state is a return to the foreground', () => {
  const listener = jest.fn();
  createExpoDevice().addForegroundListener(listener);
  const emitState = jest.mocked(AppState.addEventListener).mock.lastCall![1];

  emitState('inactive');
  emitState('background');
  emitState('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('the splash screen is held from creation', () => {
  createExpoDevice();
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

test('the screen stays awake until it is released', () => {
  const releaseScreen = createExpoDevice().keepScreenAwake();
  expect(KeepAwake.activateKeepAwakeAsync).toHaveBeenCalled();
  expect(KeepAwake.deactivateKeepAwake).not.toHaveBeenCalled();

  releaseScreen();
  expect(KeepAwake.deactivateKeepAwake).toHaveBeenCalled();
});

test('a soft haptic is a soft impact', () => {
  createExpoDevice().playHaptic('soft');
  expect(Haptics.impactAsync).toHaveBeenCalledWith('soft');
});

test('openSettings opens the system settings', async () => {
  await createExpoDevice().openSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('an announcement waits for the current one', () => {
  createExpoDevice().announceText('Saved');
  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Saved', {
    queue: true,
  });
});

test.each([
  [false, 3000],
  [true, 15_000],
])('with the screen reader set to %s, a 3 s timeout becomes %i ms', async (isEnabled, expected) => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(isEnabled);
  await createExpoDevice().getRecommendedTimeout(3000);
  expect(AccessibilityInfo.getRecommendedTimeoutMillis).toHaveBeenCalledWith(expected);
});

test.each([
  ['system', 'unspecified'],
  ['dark', 'dark'],
] as const)('the theme %s sets the native colour scheme %s', (theme, expected) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme').mockReturnValue();
  createExpoDevice().applyTheme(theme, '#0F0F1C');
  expect(setColorScheme).toHaveBeenCalledWith(expected);
  expect(SystemUI.setBackgroundColorAsync).toHaveBeenCalledWith('#0F0F1C');
});
