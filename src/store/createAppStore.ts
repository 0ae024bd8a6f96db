/** The state of the app. Actions are functions that take the store, in one file per feature. */
import type { ParseKeys } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { getDayKey } from '../domain/calendar';
import type { DeviceLocale } from '../domain/locale';
import type { DayKey, StoredState } from '../domain/model';
import type { AppServices } from '../services/AppServices';

export interface Toast {
  kind: 'success' | 'error';
  messageKey: ParseKeys;
  messageValues?: Record<string, string | number>;
  timeoutMs: number;
  undo?: () => Promise<void>;
}

export interface AppState extends StoredState {
  status: 'loading' | 'ready' | 'openFailed' | 'newerSchema';
  locale: DeviceLocale;
  /** The zone of `todayKey` and of the stored day keys. */
  timeZone: string;
  todayKey: DayKey;
  /** Increases after each committed write, which makes the visible queries run again. */
  dataVersion: number;
  toast: Toast | null;
}

export type AppStore = StoreApi<AppState> & { services: AppServices };

/** The initial value until the database has been read. No screen renders before that. */
const UNLOADED_STATE: StoredState = {
  profile: null,
  plans: [],
  pauses: [],
  savingsPeriods: [],
  triggers: [],
  reasons: [],
  notificationSettings: [],
  acknowledgedMilestoneIds: [],
  settings: {
    dayKeyTimeZone: null,
    hasRequestedPermission: false,
    areNotificationsOff: false,
    unloggedDismissedDay: null,
    paceOfferDismissedDay: null,
    lastBackupAt: null,
  },
};

export function createAppStore(services: AppServices): AppStore {
  const timeZone = services.device.getTimeZone();
  const store = createStore<AppState>(() => ({
    ...UNLOADED_STATE,
    status: 'loading',
    locale: services.device.getLocale(),
    timeZone,
    todayKey: getDayKey(Date.now(), timeZone),
    dataVersion: 0,
    toast: null,
  }));
  return { ...store, services };
}
