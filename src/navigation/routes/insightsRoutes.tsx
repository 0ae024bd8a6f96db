import { InsightsScreen } from '../../screens/insights/InsightsScreen';
import { MilestonesScreen } from '../../screens/insights/MilestonesScreen';
import { Stack, Tab } from '../navigators';

declare module '../routeTypes' {
  interface RootRoutes {
    Milestones: undefined;
  }
}

export const insightsTab = <Tab.Screen name="Insights" component={InsightsScreen} />;

export const insightsRoutes = <Stack.Screen name="Milestones" component={MilestonesScreen} />;
