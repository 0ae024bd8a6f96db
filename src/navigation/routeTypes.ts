/** The routes and their parameters. Screens import this module, so it imports no screen. */
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { Backfill } from '../domain/backfill';
import type { DayEntry } from '../domain/dayEntries';
import type { Milestone } from '../domain/milestones';
import type { DayKey, Reason } from '../domain/model';

export type TabRouteParams = Record<'Today' | 'Tracking' | 'Insights' | 'Profile', undefined>;

export type RootRouteParams = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRouteParams> | undefined;
  DiscardChanges: undefined;

  Craving: { hasResisted: boolean } | undefined;
  TriggerSheet: { cigaretteId: string };
  HourPicker: undefined;
  UnloggedDays: { dayKeys: DayKey[] };

  DayEntries: { dayKey: DayKey };
  EntrySheet: { entry: DayEntry };
  Backfill: { dayKey: DayKey; triggerIds?: string[] } | undefined;
  BackfillConfirmation: { backfill: Backfill; loggedCount: number };

  Milestones: { milestones: Milestone[] };
  CopingPlans: undefined;
  CopingPlanForm: { triggerId: string };
  Reasons: undefined;
  ReasonForm: { reason: Reason } | undefined;

  /** Starts from `baselinePerDay`, or from today's quota. */
  PlanForm: { baselinePerDay: number } | undefined;
  BaselineForm: undefined;
  ReplanOffer: { baselinePerDay: number };
  PackForm: undefined;
  Triggers: undefined;
  TriggerForm: { triggerId: string } | undefined;
  NotificationSettings: undefined;
  About: undefined;
  EraseData: undefined;

  Backup: undefined;
  Restore: undefined;
  HistoryTransfer: undefined;
  Report: undefined;
};

export type RootScreenProps<Name extends keyof RootRouteParams> = StackScreenProps<
  RootRouteParams,
  Name
>;
