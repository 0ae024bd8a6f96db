import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  type ConfigPlugin,
} from 'expo/config-plugins';

const { Colors, Styles } = AndroidConfig;
const COLOR_NAME = 'colorAccent';

/**
 * Replaces AppCompat's teal in Android's pickers and text cursor. The plugin of datetimepicker is
 * not used because it forces a light dialog theme.
 */
const withAccentColor: ConfigPlugin<{ light: string; dark: string }> = (config, accentColor) => {
  for (const [withColors, value] of [
    [withAndroidColors, accentColor.light],
    [withAndroidColorsNight, accentColor.dark],
  ] as const) {
    config = withColors(config, (modConfig) => ({
      ...modConfig,
      modResults: Colors.assignColorValue(modConfig.modResults, { name: COLOR_NAME, value }),
    }));
  }
  return withAndroidStyles(config, (modConfig) => ({
    ...modConfig,
    modResults: Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: Styles.getAppThemeGroup(),
      name: COLOR_NAME,
      value: `@color/${COLOR_NAME}`,
    }),
  }));
};

export default withAccentColor;
