import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { useAppState } from '../hooks/useAppStore';
import { useColorTokens } from '../hooks/useColorTokens';
import { RootStackNavigator } from './RootStackNavigator';

export function AppNavigationContainer() {
  const hasProfile = useAppState(({ profile }) => profile !== null);
  const { background } = useColorTokens();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  // A new key drops the history and unmounts every screen at once: after an erase, a screen that
  // stayed for its exit animation would have no plan to render.
  return (
    <NavigationContainer key={String(hasProfile)} theme={theme}>
      <RootStackNavigator />
    </NavigationContainer>
  );
}
