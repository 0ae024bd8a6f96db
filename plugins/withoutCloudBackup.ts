import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

// The flag is set on the directory, so it also covers the WAL and shared-memory files.
const EXCLUSION_SOURCE = `    do {
      var databaseDirectory = URL.documentsDirectory.appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseDirectory, withIntermediateDirectories: true)
      var resourceValues = URLResourceValues()
      resourceValues.isExcludedFromBackup = true
      try databaseDirectory.setResourceValues(resourceValues)
    } catch {
      NSLog("Failed to set isExcludedFromBackup on Documents/SQLite: %@", error.localizedDescription)
    }`;

/**
 * Excludes expo-sqlite's directory from iOS backups at every launch, before React Native starts.
 * Prebuild fails if the AppDelegate template no longer contains the anchor.
 */
const withoutCloudBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: EXCLUSION_SOURCE,
      tag: 'exclude-database-from-backup',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '//',
    }).contents;
    return modConfig;
  });

export default withoutCloudBackup;
