/** The routes and their parameters. Screens import this module, so it imports no screen. */
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { DayKey } from '../domain/model';

export type TabRouteParams = Record<'Today' | 'Tracking' | 'Insights' | 'Profile', undefined>;

export interface RootRoutes {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRouteParams> | undefined;
  Craving: undefined;
  TriggerSheet: { cigaretteId: string };
  HourPicker: undefined;
  UnloggedDays: { dayKeys: DayKey[] };
  DiscardChanges: undefined;
  DayEntries: { dayKey: DayKey };
  Backfill: { dayKey: DayKey } | undefined;
  PlanForm: undefined;
  NotificationSettings: undefined;
  CopingPlans: undefined;
  CopingPlanForm: { triggerId: string };
  Reasons: undefined;
  Backup: undefined;
  Report: undefined;
  HistoryTransfer: undefined;
}

export type RootRouteParams = { [Name in keyof RootRoutes]: RootRoutes[Name] };

export type RootScreenProps<Name extends keyof RootRouteParams> = StackScreenProps<
  RootRouteParams,
  Name
>;
