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

export async function selectTriggers(database: SqlDatabase): Promise<Trigger[]> {
  const rows = await database.selectRows<TriggerRow>('SELECT * FROM triggers ORDER BY rowid');
  return rows.map((row) => {
    const commonFields = { id: row.id, archived: row.archived === 1, copingPlan: row.copingPlan };
    return row.labelKey === null
      ? { ...commonFields, builtIn: false, customLabel: row.customLabel }
      : { ...commonFields, builtIn: true, labelKey: row.labelKey };
  });
}

export function selectReasons(database: SqlDatabase): Promise<Reason[]> {
  return database.selectRows<Reason>('SELECT * FROM reasons ORDER BY rowid');
}

async function selectPlans(database: SqlDatabase): Promise<Plan[]> {
  const rows = await database.selectRows<StoredRow<Plan>>('SELECT * FROM plans ORDER BY startDate');
  return rows.map((row) => ({ ...row, isTargetKept: row.isTargetKept === 1 }));
}

async function selectNotificationSettings(database: SqlDatabase): Promise<NotificationSetting[]> {
  const rows = await database.selectRows<StoredRow<NotificationSetting>>(
    'SELECT * FROM notificationSettings ORDER BY rowid',
  );
  return rows.map((row) => ({
    ...row,
    enabled: row.enabled === 1,
    scheduledIds: JSON.parse(row.scheduledIds) as string[],
  }));
}

export async function selectSettings(database: SqlDatabase): Promise<AppSettings> {
  const [row] = await database.selectRows<StoredRow<AppSettings>>('SELECT * FROM settings');
  if (!row) {
    throw new Error('Table settings has no row');
  }
  return {
    ...row,
    hasRequestedPermission: row.hasRequestedPermission === 1,
    areNotificationsOff: row.areNotificationsOff === 1,
  };
}

export async function selectStoredState(database: SqlDatabase): Promise<StoredState> {
  const [profile] = await database.selectRows<Profile>('SELECT * FROM profile');
  const milestones = await database.selectRows<{ id: string }>(
    'SELECT id FROM acknowledgedMilestones ORDER BY rowid',
  );
  return {
    profile: profile ?? null,
    plans: await selectPlans(database),
    pauses: await database.selectRows<PlanPause>('SELECT * FROM planPauses ORDER BY startDay'),
    savingsPeriods: await database.selectRows<SavingsPeriod>(
      'SELECT * FROM savingsPeriods ORDER BY startDay',
    ),
    triggers: await selectTriggers(database),
    reasons: await selectReasons(database),
    notificationSettings: await selectNotificationSettings(database),
    acknowledgedMilestoneIds: milestones.map(({ id }) => id),
    settings: await selectSettings(database),
  };
}
