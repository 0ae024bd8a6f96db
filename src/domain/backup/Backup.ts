/** The content of a backup: everything that the user entered, and nothing tied to one device. */
import { getCoveringRange } from '../calendar';
import type {
  AppSettings,
  DayRange,
  EntrySet,
  NotificationSetting,
  Profile,
  StoredState,
} from '../model';

export interface Backup
  extends EntrySet, Omit<StoredState, 'profile' | 'notificationSettings' | 'settings'> {
  createdAt: number;
  profile: Profile;
  notificationSettings: Omit<NotificationSetting, 'scheduledIds'>[];
  settings: Omit<AppSettings, 'dayKeyTimeZone' | 'hasRequestedPermission' | 'lastBackupAt'>;
}

/** What the user checks before a restore. */
export interface BackupSummary {
  createdAt: number;
  /** From the first logged day to the last; null when nothing is logged. */
  loggedRange: DayRange | null;
  loggedDayCount: number;
  cigaretteCount: number;
  cravingCount: number;
}

export function createBackup(state: StoredState, entries: EntrySet, createdAt: number): Backup {
  const { profile, notificationSettings, settings } = state;
  if (!profile) {
    throw new Error('state.profile is null: there is no backup before onboarding');
  }
  const { areNotificationsOff, unloggedDismissedDay, paceOfferDismissedDay } = settings;
  return {
    createdAt,
    ...state,
    profile,
    notificationSettings: notificationSettings.map(({ scheduledIds, ...setting }) => setting),
    settings: { areNotificationsOff, unloggedDismissedDay, paceOfferDismissedDay },
    ...entries,
  };
}

export function summarizeBackup(backup: Backup): BackupSummary {
  const { createdAt, cigarettes, cravings, smokeFreeDays } = backup;
  const entryDays = [...cigarettes, ...cravings].map(({ dayKey }) => dayKey);
  const loggedDays = [...new Set([...entryDays, ...smokeFreeDays])];
  return {
    createdAt,
    loggedRange: getCoveringRange(loggedDays),
    loggedDayCount: loggedDays.length,
    cigaretteCount: cigarettes.length,
    cravingCount: cravings.length,
  };
}
