import { AboutScreen } from '../../screens/profile/AboutScreen';
import { EraseDataScreen } from '../../screens/profile/EraseDataScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import { SHEET_OPTIONS, Stack, Tab } from '../navigators';

declare module '../routeTypes' {
  interface RootRoutes {
    BaselineForm: undefined;
    PackForm: undefined;
    Triggers: undefined;
    About: undefined;
    EraseData: undefined;
  }
}

export const profileTab = <Tab.Screen name="Profile" component={ProfileScreen} />;

export const profileRoutes = (
  <>
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Group screenOptions={SHEET_OPTIONS}>
      <Stack.Screen name="EraseData" component={EraseDataScreen} />
    </Stack.Group>
  </>
);
