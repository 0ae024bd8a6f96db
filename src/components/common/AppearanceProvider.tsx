import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { COLOR_TOKENS, type ThemeName } from '../../constants/colors';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { ReduceMotionContext, useSystemReduceMotion } from '../../hooks/useReduceMotion';
import { createFormatters } from '../../i18n/createFormatters';
import { createI18n } from '../../i18n/createI18n';
import { selectFormatterOptions, selectLanguage, selectTheme } from '../../store/selectors';
import { AppearanceScope } from './AppearanceScope';

/** Provides the language, the formatters, the theme and the reduce-motion setting. */
export function AppearanceProvider({ children }: { children: ReactNode }) {
  const { device } = useAppStore().services;
  const language = useAppState(selectLanguage);
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatterOptions = useAppState(selectFormatterOptions);
  const formatters = useMemo(() => createFormatters(formatterOptions), [formatterOptions]);
  const reduceMotion = useSystemReduceMotion();

  const theme = useAppState(selectTheme);
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName: ThemeName = theme === 'system' ? systemThemeName : theme;
  const backgroundColor = COLOR_TOKENS[themeName].background;
  useEffect(() => device.applyTheme(theme, backgroundColor), [device, theme, backgroundColor]);

  const appearance = useMemo(
    () => ({ i18n, formatters, themeName }),
    [i18n, formatters, themeName],
  );
  return (
    <AppearanceScope appearance={appearance}>
      <ReduceMotionContext value={reduceMotion}>
        <StatusBar style={themeName === 'dark' ? 'light' : 'dark'} />
        <View style={[styles.root, { backgroundColor }]}>{children}</View>
      </ReduceMotionContext>
    </AppearanceScope>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
