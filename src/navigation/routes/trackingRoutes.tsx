import type { Backfill } from '../../domain/backfill';
import type { DayEntry } from '../../domain/dayEntries';
import { BackfillConfirmationScreen } from '../../screens/tracking/BackfillConfirmationScreen';
import { BackfillScreen } from '../../screens/tracking/BackfillScreen';
import { DayEntriesScreen } from '../../screens/tracking/DayEntriesScreen';
import { EntrySheetScreen } from '../../screens/tracking/EntrySheetScreen';
import { TrackingScreen } from '../../screens/tracking/TrackingScreen';
import { SHEET_OPTIONS, Stack, Tab } from '../navigators';

declare module '../routeTypes' {
  interface RootRoutes {
    EntrySheet: { entry: DayEntry };
    BackfillConfirmation: { backfill: Backfill; loggedCount: number };
  }
}

export const trackingTab = <Tab.Screen name="Tracking" component={TrackingScreen} />;

export const trackingRoutes = (
  <>
    <Stack.Screen name="DayEntries" component={DayEntriesScreen} />
    <Stack.Screen name="Backfill" component={BackfillScreen} />
    <Stack.Group screenOptions={SHEET_OPTIONS}>
      <Stack.Screen name="EntrySheet" component={EntrySheetScreen} />
      <Stack.Screen name="BackfillConfirmation" component={BackfillConfirmationScreen} />
    </Stack.Group>
  </>
);
