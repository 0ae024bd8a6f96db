import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { cp } from 'node:fs/promises';
import path from 'node:path';

/**
 * Excludes the app's data from Android's device-to-device transfer, which ignores
 * `allowBackup="false"` from Android 12 on.
 */
const withoutDeviceTransfer: ConfigPlugin = (config) => {
  const configWithAttribute = withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return modConfig;
  });
  return withDangerousMod(configWithAttribute, [
    'android',
    async (modConfig) => {
      const { platformProjectRoot } = modConfig.modRequest;
      await cp(
        path.join(__dirname, 'android/data_extraction_rules.xml'),
        path.join(platformProjectRoot, 'app/src/main/res/xml/data_extraction_rules.xml'),
      );
      return modConfig;
    },
  ]);
};

export default withoutDeviceTransfer;
