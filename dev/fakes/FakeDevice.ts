import type { View } from 'react-native';
import type { DeviceLocale } from '../../src/domain/locale';
import type { ThemePreference } from '../../src/domain/model';
import type { Device, HapticKind } from '../../src/services/device/Device';

/** A `Device` whose settings can be assigned, and which records what the app asks of it. */
export class FakeDevice implements Device {
  appVersion = '1.0.0';
  /** What the user has set as the minimum time to act on a message. */
  minimumTimeoutMs = 0;

  readonly haptics: HapticKind[] = [];
  readonly announcements: string[] = [];
  readonly loggedErrors: unknown[] = [];
  openSettingsCount = 0;
  isScreenAwake = false;
  isSplashVisible = true;
  appliedTheme: ThemePreference | null = null;
  focusedView: View | null = null;
  backListener: (() => boolean) | null = null;

  private readonly foregroundListeners = new Set<() => void>();

  constructor(
    public timeZone: string,
    public locale: DeviceLocale,
  ) {}

  getTimeZone = () => this.timeZone;
  getLocale = () => this.locale;
  playHaptic = (kind: HapticKind) => void this.haptics.push(kind);
  announceText = (text: string) => void this.announcements.push(text);
  logError = (error: unknown): void => void this.loggedErrors.push(error);

  addForegroundListener = (listener: () => void) => {
    this.foregroundListeners.add(listener);
    return () => void this.foregroundListeners.delete(listener);
  };

  emitForeground = () => {
    for (const listener of [...this.foregroundListeners]) {
      listener();
    }
  };

  addBackListener = (listener: () => boolean) => {
    this.backListener = listener;
    return () => {
      this.backListener = null;
    };
  };

  openSettings = () => {
    this.openSettingsCount++;
    return Promise.resolve();
  };

  keepScreenAwake = () => {
    this.isScreenAwake = true;
    return () => {
      this.isScreenAwake = false;
    };
  };

  moveAccessibilityFocus = (view: View) => {
    this.focusedView = view;
  };

  getRecommendedTimeout = (timeoutMs: number) =>
    Promise.resolve(Math.max(timeoutMs, this.minimumTimeoutMs));

  applyTheme = (theme: ThemePreference) => {
    this.appliedTheme = theme;
  };

  hideSplashScreen = () => {
    this.isSplashVisible = false;
  };
}

/** The locale of a phone set to `languageTag`, which has the form `en-GB`. */
export function createDeviceLocale(languageTag: string): DeviceLocale {
  const [languageCode = 'en', regionCode = null] = languageTag.split('-');
  const isUnitedStates = regionCode === 'US';
  return {
    languageTag,
    languageCodes: [languageCode],
    regionCode,
    uses24HourClock: !isUnitedStates,
    firstWeekday: isUnitedStates ? 0 : 1,
  };
}
