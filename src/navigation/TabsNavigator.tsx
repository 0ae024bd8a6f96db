import { useReduceMotion } from '../hooks/useReduceMotion';
import { TodayScreen } from '../screens/today/TodayScreen';
import { AppTabBar } from './AppTabBar';
import { Tab } from './navigators';
import { insightsTab } from './routes/insightsRoutes';
import { profileTab } from './routes/profileRoutes';
import { trackingTab } from './routes/trackingRoutes';

export function TabsNavigator() {
  const reduceMotion = useReduceMotion();
  return (
    <Tab.Navigator
      tabBar={(props) => <AppTabBar {...props} />}
      // A detached tab can come back blank when tabs are animated.
      detachInactiveScreens={false}
      screenOptions={{ headerShown: false, animation: reduceMotion ? 'none' : 'fade' }}
    >
      <Tab.Screen name="Today" component={TodayScreen} />
      {trackingTab}
      {insightsTab}
      {profileTab}
    </Tab.Navigator>
  );
}
