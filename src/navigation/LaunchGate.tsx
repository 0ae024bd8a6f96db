import { useEffect } from 'react';
import { FailurePlaceholder } from '../components/common/FailurePlaceholder';
import { ScreenFrame } from '../components/common/ScreenFrame';
import { useAppState, useAppStore } from '../hooks/useAppStore';
import { useBundledFonts } from '../hooks/useBundledFonts';
import { launchApp } from '../store/lifecycleActions';
import { AppNavigationContainer } from './AppNavigationContainer';

/** Keeps the splash screen until the fonts and the data are ready. `TodayScreen` hides it later. */
export function LaunchGate() {
  const store = useAppStore();
  const areFontsReady = useBundledFonts();
  const status = useAppState((state) => state.status);
  const hasProfile = useAppState(({ profile }) => profile !== null);
  const isLoading = !areFontsReady || status === 'loading';

  useEffect(() => {
    if (!isLoading && !hasProfile) {
      store.services.device.hideSplashScreen();
    }
  }, [store, isLoading, hasProfile]);

  if (isLoading) {
    return null;
  }
  if (status === 'ready') {
    return <AppNavigationContainer />;
  }
  return (
    <ScreenFrame>
      <FailurePlaceholder failure={status} onRetry={() => launchApp(store)} />
    </ScreenFrame>
  );
}
