import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { TabAppearanceScope } from '../components/common/AppearanceScope';
import { useReduceMotion } from '../hooks/useReduceMotion';
import { InsightsScreen } from '../screens/insights/InsightsScreen';
import { ProfileScreen } from '../screens/profile/ProfileScreen';
import { TodayScreen } from '../screens/today/TodayScreen';
import { TrackingScreen } from '../screens/tracking/TrackingScreen';
import { AppTabBar } from './AppTabBar';
import type { TabRouteParams } from './routeTypes';

const Tab = createBottomTabNavigator<TabRouteParams>();

export function TabsNavigator() {
  const reduceMotion = useReduceMotion();
  return (
    <Tab.Navigator
      tabBar={(props) => <AppTabBar {...props} />}
      screenLayout={({ children }) => <TabAppearanceScope>{children}</TabAppearanceScope>}
      // A detached tab can come back blank when tabs are animated.
      detachInactiveScreens={false}
      screenOptions={{ headerShown: false, animation: reduceMotion ? 'none' : 'fade' }}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      <Tab.Screen name="Tracking" component={TrackingScreen} />
      <Tab.Screen name="Insights" component={InsightsScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
