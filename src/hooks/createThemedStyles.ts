import { StyleSheet } from 'react-native';
import { COLOR_TOKENS, type ColorTokens } from '../constants/colors';
import { useThemeName } from './useColorTokens';

/** Builds one style sheet per theme, once, and returns the hook that picks the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ColorTokens) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(COLOR_TOKENS.light)),
    dark: StyleSheet.create(buildStyles(COLOR_TOKENS.dark)),
  };
  return function useStyles() {
    return styleSheets[useThemeName()];
  };
}
