/** The stored entities. Every instant is in epoch milliseconds and every amount in cents. */

/** A calendar date as `YYYY-MM-DD`. String order is date order. */
export type DayKey = string;

/** Both bounds are inclusive. */
export interface DayRange {
  startDay: DayKey;
  endDay: DayKey;
}

export const CURRENCIES = ['EUR', 'USD', 'GBP', 'CHF', 'CAD'] as const;
export type Currency = (typeof CURRENCIES)[number];

export const LANGUAGE_PREFERENCES = ['system', 'fr', 'en'] as const;
export type LanguagePreference = (typeof LANGUAGE_PREFERENCES)[number];
export type Language = Exclude<LanguagePreference, 'system'>;

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export type ThemePreference = (typeof THEME_PREFERENCES)[number];

/** The baseline, pack size and pack price are those of the latest `SavingsPeriod`. */
export interface Profile {
  id: string;
  currency: Currency;
  language: LanguagePreference;
  theme: ThemePreference;
  onboardedAt: number;
}

/** Sets the quota of the days in `[startDate, supersededAt)`. */
export interface Plan {
  id: string;
  startDate: DayKey;
  baselinePerDay: number;
  targetPerDay: number;
  lengthDays: number;
  supersededAt: DayKey | null;
  /** True once the user has chosen to stay at the target of this ended plan. */
  isTargetKept: boolean;
}

/** The `dayCount` days from `startDay` do not advance the day index of their plan. */
export interface PlanPause {
  startDay: DayKey;
  dayCount: number;
}

/** The inputs of the savings formula, valid from `startDay` until the next period. */
export interface SavingsPeriod {
  startDay: DayKey;
  baselinePerDay: number;
  packSize: number;
  packPriceCents: number;
}

/** Everything that the quota and savings of a day depend on. Each list is in date order. */
export interface PlanHistory {
  plans: Plan[];
  pauses: PlanPause[];
  savingsPeriods: SavingsPeriod[];
}

export const CIGARETTE_SOURCES = ['tap', 'backdated', 'backfilled', 'craving'] as const;

export interface Cigarette {
  id: string;
  /** For a `backfilled` entry, a placeholder: 12:00 of `dayKey` in the zone where it was saved. */
  smokedAt: number;
  dayKey: DayKey;
  source: (typeof CIGARETTE_SOURCES)[number];
  triggerIds: string[];
  createdAt: number;
}

export const CRAVING_OUTCOMES = ['resisted', 'smoked'] as const;

export interface Craving {
  id: string;
  startedAt: number;
  dayKey: DayKey;
  durationSec: number;
  outcome: (typeof CRAVING_OUTCOMES)[number];
  cigaretteId: string | null;
}

/** Rows of the three tables that make a day logged. */
export interface EntrySet {
  cigarettes: Cigarette[];
  cravings: Craving[];
  smokeFreeDays: DayKey[];
}

export const BUILT_IN_TRIGGER_KEYS = [
  'stress',
  'coffee',
  'party',
  'boredom',
  'alcohol',
  'afterMeal',
  'work',
  'other',
] as const;
export type BuiltInTriggerKey = (typeof BUILT_IN_TRIGGER_KEYS)[number];

/** The id of a built-in trigger is its `labelKey`. */
export type Trigger = {
  id: string;
  archived: boolean;
  /** The user's "when this, I do that" sentence; null until they write one. */
  copingPlan: string | null;
} & ({ builtIn: true; labelKey: BuiltInTriggerKey } | { builtIn: false; customLabel: string });

/** A personal reason to smoke less. */
export interface Reason {
  id: string;
  text: string;
}

export const NOTIFICATION_FAMILIES = ['setup', 'feedback', 'encouragement'] as const;
export type NotificationFamily = (typeof NOTIFICATION_FAMILIES)[number];

export const NOTIFICATION_FREQUENCIES = ['daily', 'every2days', 'weekly'] as const;
export type NotificationFrequency = (typeof NOTIFICATION_FREQUENCIES)[number];

export interface NotificationSetting {
  family: NotificationFamily;
  enabled: boolean;
  /** Local time as `HH:mm`. */
  time: string;
  frequency: NotificationFrequency;
  /** The day from which `frequency` is counted; null until the family is first enabled. */
  recurrenceStartDay: DayKey | null;
  scheduledIds: string[];
}

/** Flags that exist before onboarding too. */
export interface AppSettings {
  /** The zone in which the stored day keys were derived; null in a new database. */
  dayKeyTimeZone: string | null;
  hasRequestedPermission: boolean;
  areNotificationsOff: boolean;
  /** Today does not mention unlogged days up to and including this one. */
  unloggedDismissedDay: DayKey | null;
  /** The day on which the user last answered the offer of a slower pace. */
  paceOfferDismissedDay: DayKey | null;
  lastBackupAt: number | null;
}

/** Everything stored except the entries. It is small, so the store keeps it in memory. */
export interface StoredState extends PlanHistory {
  /** Null until onboarding ends. */
  profile: Profile | null;
  triggers: Trigger[];
  reasons: Reason[];
  notificationSettings: NotificationSetting[];
  acknowledgedMilestoneIds: string[];
  settings: AppSettings;
}
