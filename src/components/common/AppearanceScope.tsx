import { useIsFocused } from '@react-navigation/native';
import type { i18n } from 'i18next';
import { createContext, use, useDeferredValue, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import type { ThemeName } from '../../constants/colors';
import { ThemeNameContext } from '../../hooks/useColorTokens';
import { FormattersContext } from '../../hooks/useFormatters';
import type { Formatters } from '../../i18n/createFormatters';

interface Appearance {
  i18n: i18n;
  formatters: Formatters;
  themeName: ThemeName;
}

const AppearanceContext = createContext<Appearance | null>(null);

export function AppearanceScope({
  appearance,
  children,
}: {
  appearance: Appearance;
  children: ReactNode;
}) {
  return (
    <AppearanceContext value={appearance}>
      <I18nextProvider i18n={appearance.i18n}>
        <FormattersContext value={appearance.formatters}>
          <ThemeNameContext value={appearance.themeName}>{children}</ThemeNameContext>
        </FormattersContext>
      </I18nextProvider>
    </AppearanceContext>
  );
}

/** For a tab: without the focus, it takes a new theme or language in a background render. */
export function TabAppearanceScope({ children }: { children: ReactNode }) {
  const currentAppearance = use(AppearanceContext);
  const deferredAppearance = useDeferredValue(currentAppearance);
  const appearance = useIsFocused() ? currentAppearance : deferredAppearance;
  return appearance && <AppearanceScope appearance={appearance}>{children}</AppearanceScope>;
}
