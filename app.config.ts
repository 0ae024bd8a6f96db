/** The native projects are generated from this file. The version comes from package.json. */
import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'com.calando.app';

// Expo does not transpile this file's imports. A release check compares these with COLOR_TOKENS.
const PRIMARY_COLOR = { light: '#5348E0', dark: '#ABA5FF' };
const BACKGROUND_COLOR = { light: '#F5F5FB', dark: '#0F0F1C' };

/** Permissions that the template and libraries add. withOfflineRelease removes the network ones. */
const BLOCKED_PERMISSIONS = [
  // Template and expo-file-system. The document picker and the share sheet need no permission.
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  // Play Install Referrer, a dependency of expo-application.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Firebase Messaging, a dependency of expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
  // ShortcutBadger, a dependency of expo-notifications. The app sets no badge count.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

const config: ExpoConfig = {
  name: 'Calando',
  slug: 'calando',
  scheme: 'calando',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: PRIMARY_COLOR.light,
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    privacyManifests: { NSPrivacyTracking: false, NSPrivacyCollectedDataTypes: [] },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
  },
  plugins: [
    // Mods run in reverse order: this one must precede expo-notifications to undo its entitlement.
    './plugins/withoutPushEntitlement',
    './plugins/withoutCloudBackup',
    './plugins/withoutDeviceTransfer',
    './plugins/withOfflineRelease',
    ['./plugins/withAccentColor', PRIMARY_COLOR],
    // An SDK 57 app built with Xcode 27 fails at launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // The generated exp+calando scheme would also be registered by release builds.
    ['expo-dev-client', { addGeneratedScheme: false }],
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: PRIMARY_COLOR.light }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 112,
        backgroundColor: BACKGROUND_COLOR.light,
        dark: { image: './assets/splash-icon.png', backgroundColor: BACKGROUND_COLOR.dark },
      },
    ],
  ],
};

export default config;
