/** Reads everything except the entries. */
import type {
  AppSettings,
  BuiltInTriggerKey,
  NotificationSetting,
  Plan,
  PlanPause,
  Profile,
  Reason,
  SavingsPeriod,
  StoredState,
  Trigger,
} from '../../domain/model';
import type { SqlDatabase } from './SqlDatabase';
import { selectTables } from './statements';

/** An entity as SQLite returns it: booleans as 0 or 1, lists as JSON. */
export type StoredRow<Entity> = {
  [Field in keyof Entity]: Entity[Field] extends boolean
    ? number
    : Entity[Field] extends string[]
      ? string
      : Entity[Field];
};

type TriggerRow = { id: string; archived: number; copingPlan: string | null } & (
  { labelKey: BuiltInTriggerKey; customLabel: null } | { labelKey: null; customLabel: string }
);

interface StoredTables {
  settings: [StoredRow<AppSettings>];
  profile: Profile[];
  plans: StoredRow<Plan>[];
  planPauses: PlanPause[];
  savingsPeriods: SavingsPeriod[];
  triggers: TriggerRow[];
  reasons: Reason[];
  notificationSettings: StoredRow<NotificationSetting>[];
  acknowledgedMilestones: { id: string }[];
}

function parseTrigger(row: TriggerRow): Trigger {
  const commonFields = { id: row.id, archived: row.archived === 1, copingPlan: row.copingPlan };
  return row.labelKey === null
    ? { ...commonFields, builtIn: false, customLabel: row.customLabel }
    : { ...commonFields, builtIn: true, labelKey: row.labelKey };
}

export async function selectStoredState(database: SqlDatabase): Promise<StoredState> {
  const tables = await selectTables<StoredTables>(database, {
    settings: 'rowid',
    profile: 'rowid',
    plans: 'startDate',
    planPauses: 'startDay',
    savingsPeriods: 'startDay',
    triggers: 'rowid',
    reasons: 'rowid',
    notificationSettings: 'rowid',
    acknowledgedMilestones: 'rowid',
  });
  const [settings] = tables.settings;
  return {
    profile: tables.profile[0] ?? null,
    plans: tables.plans.map((row) => ({ ...row, isTargetKept: row.isTargetKept === 1 })),
    pauses: tables.planPauses,
    savingsPeriods: tables.savingsPeriods,
    triggers: tables.triggers.map(parseTrigger),
    reasons: tables.reasons,
    notificationSettings: tables.notificationSettings.map((row) => ({
      ...row,
      enabled: row.enabled === 1,
      scheduledIds: JSON.parse(row.scheduledIds) as string[],
    })),
    acknowledgedMilestoneIds: tables.acknowledgedMilestones.map(({ id }) => id),
    settings: {
      ...settings,
      hasRequestedPermission: settings.hasRequestedPermission === 1,
      areNotificationsOff: settings.areNotificationsOff === 1,
    },
  };
}
