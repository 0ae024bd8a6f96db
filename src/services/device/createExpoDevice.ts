import { nativeApplicationVersion } from 'expo-application';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AccessibilityInfo, Appearance, AppState, BackHandler } from 'react-native';
import type { DeviceLocale } from '../../domain/locale';
import type { Device, HapticKind } from './Device';

/** Long enough to reach Undo with a screen reader. iOS has no system setting for this. */
const SCREEN_READER_TIMEOUT_MS = 15_000;

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  light: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  soft: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Soft),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

function logError(error: unknown): void {
  console.error(error);
}

function getLocale(): DeviceLocale {
  const locales = getLocales();
  const [calendar] = getCalendars();
  return {
    // Android appends regional preferences as a `-u-` extension, which formatting does not need.
    languageTag: locales[0].languageTag.replace(/-u-.*/, ''),
    languageCodes: locales.flatMap(({ languageCode }) => languageCode ?? []),
    regionCode: locales[0].regionCode,
    uses24HourClock: calendar.uses24hourClock ?? true,
    // expo-localization numbers Sunday as 1. Monday is the default.
    firstWeekday: (calendar.firstWeekday ?? 2) - 1,
  };
}

/** Call before the first render: it holds the splash screen until `hideSplashScreen`. */
export function createExpoDevice(): Device {
  SplashScreen.preventAutoHideAsync().catch(logError);
  return {
    appVersion: nativeApplicationVersion ?? '',
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    getLocale,
    addForegroundListener: (listener) => {
      const subscription = AppState.addEventListener('change', (status) => {
        if (status === 'active') {
          listener();
        }
      });
      return () => subscription.remove();
    },
    addBackListener: (listener) => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
      return () => subscription.remove();
    },
    openSettings,
    playHaptic: (kind) => void HAPTIC_PLAYERS[kind]().catch(logError),
    keepScreenAwake: () => {
      activateKeepAwakeAsync().catch(logError);
      return () => void deactivateKeepAwake().catch(logError);
    },
    announceText: (text) =>
      AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true }),
    moveAccessibilityFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
    getRecommendedTimeout: async (timeoutMs) => {
      const minimumMs = (await AccessibilityInfo.isScreenReaderEnabled())
        ? SCREEN_READER_TIMEOUT_MS
        : 0;
      return AccessibilityInfo.getRecommendedTimeoutMillis(Math.max(timeoutMs, minimumMs));
    },
    applyTheme: (theme, backgroundColor) => {
      Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme);
      setBackgroundColorAsync(backgroundColor).catch(logError);
    },
    hideSplashScreen: SplashScreen.hide,
    logError,
  };
}
