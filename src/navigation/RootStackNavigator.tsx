import { StyleSheet } from 'react-native';
import { useAppState } from '../hooks/useAppStore';
import { useReduceMotion } from '../hooks/useReduceMotion';
import { CravingScreen } from '../screens/craving/CravingScreen';
import { DiscardChangesScreen } from '../screens/forms/DiscardChangesScreen';
import { OnboardingFlowScreen } from '../screens/onboarding/OnboardingFlowScreen';
import { HourPickerScreen } from '../screens/today/HourPickerScreen';
import { TriggerSheetScreen } from '../screens/today/TriggerSheetScreen';
import { UnloggedDaysScreen } from '../screens/today/UnloggedDaysScreen';
import { SHEET_OPTIONS, Stack } from './navigators';
import { backupRoutes, restoreRoutes } from './routes/backupRoutes';
import { copingRoutes } from './routes/copingRoutes';
import { importerRoutes } from './routes/importerRoutes';
import { insightsRoutes } from './routes/insightsRoutes';
import { notificationRoutes } from './routes/notificationRoutes';
import { profileRoutes } from './routes/profileRoutes';
import { trackingRoutes } from './routes/trackingRoutes';
import { TabsNavigator } from './TabsNavigator';

export function RootStackNavigator() {
  const hasProfile = useAppState(({ profile }) => profile !== null);
  const reduceMotion = useReduceMotion();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        cardStyle: styles.card,
        animation: reduceMotion ? 'none' : 'default',
      }}
    >
      {hasProfile ? (
        <>
          <Stack.Screen name="Tabs" component={TabsNavigator} />
          <Stack.Screen
            name="Craving"
            component={CravingScreen}
            options={{
              animation: reduceMotion ? 'none' : 'fade',
              // A stray swipe would discard the running timer.
              gestureEnabled: false,
            }}
          />
          {trackingRoutes}
          {insightsRoutes}
          {profileRoutes}
          {notificationRoutes}
          {copingRoutes}
          {backupRoutes}
          {importerRoutes}
          <Stack.Group screenOptions={SHEET_OPTIONS}>
            <Stack.Screen name="TriggerSheet" component={TriggerSheetScreen} />
            <Stack.Screen name="HourPicker" component={HourPickerScreen} />
            <Stack.Screen name="UnloggedDays" component={UnloggedDaysScreen} />
            <Stack.Screen name="DiscardChanges" component={DiscardChangesScreen} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingFlowScreen} />
      )}
      {restoreRoutes}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
