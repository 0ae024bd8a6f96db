import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useAppState, useAppStore } from '../hooks/useAppStore';
import { useColorTokens } from '../hooks/useColorTokens';
import { startNotificationSync } from '../store/startNotificationSync';
import { RootStackNavigator } from './RootStackNavigator';
import type { RootRouteParams } from './routeTypes';
import { useExternalNavigation } from './useExternalNavigation';

export function AppNavigationContainer() {
  const store = useAppStore();
  const navigationRef = useNavigationContainerRef<RootRouteParams>();
  useExternalNavigation(navigationRef);
  useEffect(() => startNotificationSync(store), [store]);

  const hasProfile = useAppState(({ profile }) => profile !== null);
  const { background } = useColorTokens();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  // A new key drops the history and unmounts every screen at once: after an erase, a screen that
  // stayed for its exit animation would have no plan to render.
  return (
    <NavigationContainer key={String(hasProfile)} ref={navigationRef} theme={theme}>
      <RootStackNavigator />
    </NavigationContainer>
  );
}
