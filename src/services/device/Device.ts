import type { View } from 'react-native';
import type { DeviceLocale } from '../../domain/locale';
import type { ThemePreference } from '../../domain/model';

export type HapticKind = 'light' | 'soft' | 'success';

/** The phone's settings and its small system features. */
export interface Device {
  appVersion: string;
  /** The current IANA zone. It can change while the app runs, like the locale. */
  getTimeZone: () => string;
  getLocale: () => DeviceLocale;
  /** Returns the function that removes `listener`. */
  addForegroundListener: (listener: () => void) => () => void;
  /** Android's Back button. `listener` returns true when it has handled the press. */
  addBackListener: (listener: () => boolean) => () => void;
  openSettings: () => Promise<void>;
  playHaptic: (kind: HapticKind) => void;
  /** Returns the function that lets the screen sleep again. */
  keepScreenAwake: () => () => void;
  /** Queues `text` in the screen reader. */
  announceText: (text: string) => void;
  moveAccessibilityFocus: (view: View) => void;
  /** `timeoutMs`, or the longer time that the user set in the accessibility settings. */
  getRecommendedTimeout: (timeoutMs: number) => Promise<number>;
  /** Makes native views, such as pickers and the root view, follow the app's theme. */
  applyTheme: (theme: ThemePreference, backgroundColor: string) => void;
  hideSplashScreen: () => void;
  /** Writes to the system log, which stays on the phone. */
  logError: (error: unknown) => void;
}
