/** Asserts on the Android and iOS projects that `expo prebuild` generates. */
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import lockfile from '../package-lock.json';
import { COLOR_TOKENS } from '../src/constants/colors';
import { createTemporaryDirectory, PROJECT_ROOT, runExpoCommand } from './project';

const MAIN_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const DEBUG_MANIFEST = 'android/app/src/debug/AndroidManifest.xml';
const RESOURCES = 'android/app/src/main/res';
const INFO_PLIST = 'ios/Calando/Info.plist';

const outputDirectory = createTemporaryDirectory();

beforeAll(() => {
  for (const name of ['package.json', 'app.config.ts', 'assets', 'plugins']) {
    cpSync(path.join(PROJECT_ROOT, name), path.join(outputDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(outputDirectory, 'node_modules'));
  runExpoCommand(['prebuild', '--no-install'], outputDirectory);
});

/** Returns a file's text without the whitespace between XML tags. */
function readNativeFile(filePath: string): string {
  return readFileSync(path.resolve(outputDirectory, filePath), 'utf8').replace(/>\s+</g, '><');
}

function listPermissions(manifestPaths: string[], operation: 'add' | 'remove'): string[] {
  return manifestPaths
    .flatMap((manifestPath) => readNativeFile(manifestPath).match(/<uses-permission[^>]*>/g) ?? [])
    .filter((element) => element.includes('tools:node="remove"') === (operation === 'remove'))
    .map((element) => element.replace(/.*android:name="([^"]+)".*/s, '$1'));
}

/** Approximates Gradle's manifest merge. It covers npm packages, not their Maven dependencies. */
function listMergedPermissions(variantManifest: string): string[] {
  const libraryManifests = Object.keys(lockfile.packages)
    .map((packagePath) =>
      path.join(PROJECT_ROOT, packagePath, 'android/src/main/AndroidManifest.xml'),
    )
    .filter(existsSync);
  const appManifests = [MAIN_MANIFEST, variantManifest];
  const added = new Set(listPermissions([...appManifests, ...libraryManifests], 'add'));
  const removed = listPermissions(appManifests, 'remove');
  return [...added].filter((permission) => !removed.includes(permission)).sort();
}

describe('Android', () => {
  it('requests only the permissions for notifications and haptics in a release build', () => {
    expect(listMergedPermissions(RELEASE_MANIFEST)).toEqual([
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.VIBRATE',
    ]);
  });

  it.each([
    'android.permission.INTERNET',
    'android.permission.ACCESS_NETWORK_STATE',
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.WRITE_EXTERNAL_STORAGE',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'com.google.android.c2dm.permission.RECEIVE',
    'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ])('removes %s from a release build, whichever library adds it', (permission) => {
    expect(listPermissions([MAIN_MANIFEST, RELEASE_MANIFEST], 'remove')).toContain(permission);
  });

  it('keeps INTERNET in a debug build, for Metro', () => {
    expect(listMergedPermissions(DEBUG_MANIFEST)).toContain('android.permission.INTERNET');
  });

  it.each([
    'FirebaseInitProvider',
    'FirebaseInstanceIdReceiver',
    'FirebaseMessagingService',
    'ExpoFirebaseMessagingService',
  ])('removes %s from a release build', (className) => {
    expect(readNativeFile(RELEASE_MANIFEST)).toMatch(
      new RegExp(`\\.${className}"[^>]*tools:node="remove"`),
    );
  });

  it.each([
    ['disables backups', 'android:allowBackup="false"'],
    ['uses the extraction rules', 'android:dataExtractionRules="@xml/data_extraction_rules"'],
    ['disables OTA updates', '"expo.modules.updates.ENABLED" android:value="false"'],
    ['locks the portrait orientation', 'android:screenOrientation="portrait"'],
    ['opens calando:// links', '<data android:scheme="calando"/>'],
  ])('%s in the manifest', (_title, expectedText) => {
    expect(readNativeFile(MAIN_MANIFEST)).toContain(expectedText);
  });

  it('excludes the files directory, which holds the database, from device transfers', () => {
    expect(readNativeFile(`${RESOURCES}/xml/data_extraction_rules.xml`)).toMatch(
      /<device-transfer>.*<exclude domain="file" path="\."\/>.*<\/device-transfer>/,
    );
  });

  it('declares English and French', () => {
    expect(readNativeFile(`${RESOURCES}/xml/locales_config.xml`)).toContain(
      '<locale android:name="en"/><locale android:name="fr"/>',
    );
  });

  it.each([
    ['light', 'values'],
    ['dark', 'values-night'],
  ] as const)('uses the %s colour tokens for the splash and the accent', (theme, directory) => {
    const colors = readNativeFile(`${RESOURCES}/${directory}/colors.xml`);
    expect(colors).toContain(`"splashscreen_background">${COLOR_TOKENS[theme].background}<`);
    expect(colors).toContain(`"colorAccent">${COLOR_TOKENS[theme].primary}<`);
  });

  it.each([
    'mipmap-xxxhdpi/ic_launcher_foreground.webp',
    'mipmap-xxxhdpi/ic_launcher_background.webp',
    'mipmap-xxxhdpi/ic_launcher_monochrome.webp',
    'drawable-xxxhdpi/notification_icon.png',
    'drawable-night-xxxhdpi/splashscreen_logo.png',
  ])('generates %s', (imagePath) => {
    expect(existsSync(path.join(outputDirectory, RESOURCES, imagePath))).toBe(true);
  });
});

describe('iOS', () => {
  it('has no entitlement, so no push entitlement', () => {
    expect(readNativeFile('ios/Calando/Calando.entitlements')).toContain(
      '<plist version="1.0"><dict/></plist>',
    );
  });

  it('excludes the database directory from backups at launch', () => {
    expect(readNativeFile('ios/Calando/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions.*"SQLite".*isExcludedFromBackup = true.*ReactNativeDelegate\(\)/s,
    );
  });

  it('disables OTA updates', () => {
    expect(readNativeFile('ios/Calando/Supporting/Expo.plist')).toContain(
      '<key>EXUpdatesEnabled</key><false/>',
    );
  });

  it('declares no collected data and no tracking in the privacy manifest', () => {
    expect(readNativeFile('ios/Calando/PrivacyInfo.xcprivacy')).toContain(
      '<key>NSPrivacyCollectedDataTypes</key><array/><key>NSPrivacyTracking</key><false/>',
    );
  });

  it.each(['UIBackgroundModes', 'UIFileSharingEnabled'])('does not set %s', (key) => {
    expect(readNativeFile(INFO_PLIST)).not.toContain(key);
  });

  it.each([
    ['adopts the scene life cycle', '<string>EXExpoAppSceneDelegate</string>'],
    ['follows the system theme', '<key>UIUserInterfaceStyle</key><string>Automatic</string>'],
    ['opens calando:// links', '<key>CFBundleURLSchemes</key><array><string>calando</string>'],
    [
      'declares English and French',
      '<key>CFBundleLocalizations</key><array><string>en</string><string>fr</string></array>',
    ],
  ])('%s in Info.plist', (_title, expectedText) => {
    expect(readNativeFile(INFO_PLIST)).toContain(expectedText);
  });

  it('targets iPhone and iPad', () => {
    expect(readNativeFile('ios/Calando.xcodeproj/project.pbxproj')).toContain(
      'TARGETED_DEVICE_FAMILY = "1,2"',
    );
  });
});
