import type { Reason } from '../../domain/model';
import { CopingPlanFormScreen } from '../../screens/coping/CopingPlanFormScreen';
import { CopingPlansScreen } from '../../screens/coping/CopingPlansScreen';
import { ReasonFormScreen } from '../../screens/coping/ReasonFormScreen';
import { ReasonsScreen } from '../../screens/coping/ReasonsScreen';
import { Stack } from '../navigators';

declare module '../routeTypes' {
  interface RootRoutes {
    ReasonForm: { reason: Reason } | undefined;
  }
}

export const copingRoutes = (
  <>
    <Stack.Screen name="CopingPlans" component={CopingPlansScreen} />
    <Stack.Screen name="CopingPlanForm" component={CopingPlanFormScreen} />
    <Stack.Screen name="Reasons" component={ReasonsScreen} />
    <Stack.Screen name="ReasonForm" component={ReasonFormScreen} />
  </>
);
