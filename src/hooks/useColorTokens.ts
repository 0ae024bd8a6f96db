import { createContext, use } from 'react';
import { COLOR_TOKENS, type ColorTokens, type ThemeName } from '../constants/colors';

export const ThemeNameContext = createContext<ThemeName>('light');

export function useThemeName(): ThemeName {
  return use(ThemeNameContext);
}

export function useColorTokens(): ColorTokens {
  return COLOR_TOKENS[useThemeName()];
}
