import { AboutScreen } from '../../screens/profile/AboutScreen';
import { BaselineFormScreen } from '../../screens/profile/BaselineFormScreen';
import { EraseDataScreen } from '../../screens/profile/EraseDataScreen';
import { PackFormScreen } from '../../screens/profile/PackFormScreen';
import { PlanFormScreen } from '../../screens/profile/PlanFormScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { ReplanOfferScreen } from '../../screens/profile/ReplanOfferScreen';
import { TriggerFormScreen } from '../../screens/profile/TriggerFormScreen';
import { TriggersScreen } from '../../screens/profile/TriggersScreen';
import { SHEET_OPTIONS, Stack, Tab } from '../navigators';

declare module '../routeTypes' {
  interface RootRoutes {
    BaselineForm: undefined;
    ReplanOffer: { baselinePerDay: number };
    /** The plan form, starting from `baselinePerDay` instead of today's quota. */
    ReplanForm: { baselinePerDay: number };
    PackForm: undefined;
    Triggers: undefined;
    TriggerForm: { triggerId: string } | undefined;
    About: undefined;
    EraseData: undefined;
  }
}

export const profileTab = <Tab.Screen name="Profile" component={ProfileScreen} />;

export const profileRoutes = (
  <>
    <Stack.Screen name="PlanForm" component={PlanFormScreen} />
    <Stack.Screen name="ReplanForm" component={PlanFormScreen} />
    <Stack.Screen name="BaselineForm" component={BaselineFormScreen} />
    <Stack.Screen name="PackForm" component={PackFormScreen} />
    <Stack.Screen name="Triggers" component={TriggersScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Group screenOptions={SHEET_OPTIONS}>
      <Stack.Screen name="ReplanOffer" component={ReplanOfferScreen} />
      <Stack.Screen name="TriggerForm" component={TriggerFormScreen} />
      <Stack.Screen name="EraseData" component={EraseDataScreen} />
    </Stack.Group>
  </>
);
