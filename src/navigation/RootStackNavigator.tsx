import { createStackNavigator } from '@react-navigation/stack';
import { Platform, StyleSheet, View } from 'react-native';
import { useAppState } from '../hooks/useAppStore';
import { useReduceMotion } from '../hooks/useReduceMotion';
import { BackupScreen } from '../screens/backup/BackupScreen';
import { RestoreScreen } from '../screens/backup/RestoreScreen';
import { CopingPlanFormScreen } from '../screens/coping/CopingPlanFormScreen';
import { CopingPlansScreen } from '../screens/coping/CopingPlansScreen';
import { ReasonFormScreen } from '../screens/coping/ReasonFormScreen';
import { ReasonsScreen } from '../screens/coping/ReasonsScreen';
import { CravingScreen } from '../screens/craving/CravingScreen';
import { DiscardChangesScreen } from '../screens/forms/DiscardChangesScreen';
import { HistoryTransferScreen } from '../screens/importer/HistoryTransferScreen';
import { MilestonesScreen } from '../screens/insights/MilestonesScreen';
import { NotificationSettingsScreen } from '../screens/notifications/NotificationSettingsScreen';
import { OnboardingFlowScreen } from '../screens/onboarding/OnboardingFlowScreen';
import { AboutScreen } from '../screens/profile/AboutScreen';
import { BaselineFormScreen } from '../screens/profile/BaselineFormScreen';
import { EraseDataScreen } from '../screens/profile/EraseDataScreen';
import { PackFormScreen } from '../screens/profile/PackFormScreen';
import { PlanFormScreen } from '../screens/profile/PlanFormScreen';
import { ReplanOfferScreen } from '../screens/profile/ReplanOfferScreen';
import { TriggerFormScreen } from '../screens/profile/TriggerFormScreen';
import { TriggersScreen } from '../screens/profile/TriggersScreen';
import { ReportScreen } from '../screens/report/ReportScreen';
import { HourPickerScreen } from '../screens/today/HourPickerScreen';
import { TriggerSheetScreen } from '../screens/today/TriggerSheetScreen';
import { UnloggedDaysScreen } from '../screens/today/UnloggedDaysScreen';
import { BackfillConfirmationScreen } from '../screens/tracking/BackfillConfirmationScreen';
import { BackfillScreen } from '../screens/tracking/BackfillScreen';
import { DayEntriesScreen } from '../screens/tracking/DayEntriesScreen';
import { EntrySheetScreen } from '../screens/tracking/EntrySheetScreen';
import type { RootRouteParams } from './routeTypes';
import { SHEET_OPTIONS } from './sheetOptions';
import { TabsNavigator } from './TabsNavigator';

const Stack = createStackNavigator<RootRouteParams>();
type RootStack = typeof Stack;

// Types `useNavigation()` without a type argument.
declare module '@react-navigation/native' {
  interface RootNavigator extends RootStack {}
}

export function RootStackNavigator() {
  const hasProfile = useAppState(({ profile }) => profile !== null);
  const reduceMotion = useReduceMotion();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        cardStyle: styles.card,
        animation: reduceMotion ? 'none' : 'default',
        // The default disables the swipe together with the animation.
        gestureEnabled: Platform.OS === 'ios',
      }}
      screenLayout={({ navigation, children }) => (
        // Without `collapsable`, this view would be flattened and lose VoiceOver's escape gesture.
        <View
          collapsable={false}
          onAccessibilityEscape={() => navigation.canGoBack() && navigation.goBack()}
          style={styles.card}
        >
          {children}
        </View>
      )}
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
          <Stack.Screen name="DayEntries" component={DayEntriesScreen} />
          <Stack.Screen name="Backfill" component={BackfillScreen} />
          <Stack.Screen name="Milestones" component={MilestonesScreen} />
          <Stack.Screen name="CopingPlans" component={CopingPlansScreen} />
          <Stack.Screen name="CopingPlanForm" component={CopingPlanFormScreen} />
          <Stack.Screen name="Reasons" component={ReasonsScreen} />
          <Stack.Screen name="ReasonForm" component={ReasonFormScreen} />
          <Stack.Screen name="PlanForm" component={PlanFormScreen} />
          <Stack.Screen name="BaselineForm" component={BaselineFormScreen} />
          <Stack.Screen name="PackForm" component={PackFormScreen} />
          <Stack.Screen name="Triggers" component={TriggersScreen} />
          <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Backup" component={BackupScreen} />
          <Stack.Screen name="HistoryTransfer" component={HistoryTransferScreen} />
          <Stack.Screen name="Report" component={ReportScreen} />
          <Stack.Group screenOptions={SHEET_OPTIONS}>
            <Stack.Screen name="TriggerSheet" component={TriggerSheetScreen} />
            <Stack.Screen name="HourPicker" component={HourPickerScreen} />
            <Stack.Screen name="UnloggedDays" component={UnloggedDaysScreen} />
            <Stack.Screen name="EntrySheet" component={EntrySheetScreen} />
            <Stack.Screen name="BackfillConfirmation" component={BackfillConfirmationScreen} />
            <Stack.Screen name="ReplanOffer" component={ReplanOfferScreen} />
            <Stack.Screen name="TriggerForm" component={TriggerFormScreen} />
            <Stack.Screen name="EraseData" component={EraseDataScreen} />
            <Stack.Screen name="DiscardChanges" component={DiscardChangesScreen} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingFlowScreen} />
      )}
      <Stack.Screen name="Restore" component={RestoreScreen} />
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({ card: { flex: 1 } });
