import { withDangerousMod, type ConfigPlugin } from 'expo/config-plugins';
import { cp } from 'node:fs/promises';
import path from 'node:path';

/**
 * Adds a manifest to Android's release source set. Gradle merges it into every release build,
 * local or EAS, and into no debug build, which needs INTERNET to reach Metro.
 */
const withOfflineRelease: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      await cp(
        path.join(__dirname, 'android/release_manifest.xml'),
        path.join(modConfig.modRequest.platformProjectRoot, 'app/src/release/AndroidManifest.xml'),
      );
      return modConfig;
    },
  ]);

export default withOfflineRelease;
