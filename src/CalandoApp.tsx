import { useEffect, useState, type ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppearanceProvider } from './components/common/AppearanceProvider';
import { CrashRecoveryBoundary } from './components/common/CrashRecoveryBoundary';
import { ToastHost } from './components/common/ToastHost';
import {
  DateTimePickerContext,
  type DateTimePickerProps,
} from './components/pickers/DateTimePickerContext';
import { AppStoreContext } from './hooks/useAppStore';
import { LaunchGate } from './navigation/LaunchGate';
import type { AppServices } from './services/AppServices';
import { createAppStore } from './store/createAppStore';
import { launchApp, startDeviceSync } from './store/lifecycleActions';

interface CalandoAppProps {
  services: AppServices;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

/** The whole app. An entry point passes in everything that touches the phone. */
export function CalandoApp({ services, DateTimePicker }: CalandoAppProps) {
  const [store] = useState(() => createAppStore(services));
  useEffect(() => {
    void launchApp(store);
    return startDeviceSync(store);
  }, [store]);

  function handleRenderError(error: unknown): void {
    services.device.logError(error);
    services.device.hideSplashScreen();
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppStoreContext value={store}>
          <DateTimePickerContext value={{ DateTimePicker }}>
            <AppearanceProvider>
              <CrashRecoveryBoundary onError={handleRenderError}>
                <LaunchGate />
                <ToastHost />
              </CrashRecoveryBoundary>
            </AppearanceProvider>
          </DateTimePickerContext>
        </AppStoreContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
