/** Every write of the app, each ready to run on the same small log. */
import { parseHistoryFile } from '../../src/domain/history/parseHistoryFile';
import { getOnboardingDefaults } from '../../src/domain/onboarding';
import { selectBackup } from '../../src/services/storage/backupStorage';
import { insertRows } from '../../src/services/storage/statements';
import { restoreBackup } from '../../src/store/backupActions';
import {
  addReason,
  deleteReason,
  saveCopingPlan,
  updateReason,
} from '../../src/store/copingActions';
import type { AppStore } from '../../src/store/createAppStore';
import { eraseAllData } from '../../src/store/eraseActions';
import { backfillDay, deleteDayEntry, updateGroupTriggers } from '../../src/store/historyActions';
import { importHistory } from '../../src/store/historyTransferActions';
import { syncWithDevice } from '../../src/store/lifecycleActions';
import * as logging from '../../src/store/loggingActions';
import { acknowledgeMilestones } from '../../src/store/milestoneActions';
import * as notices from '../../src/store/noticeActions';
import {
  setNotificationsOff,
  updateNotificationSetting,
} from '../../src/store/notificationActions';
import { completeOnboarding } from '../../src/store/onboardingActions';
import {
  endPause,
  moveLaterChangesToToday,
  savePlan,
  startPause,
} from '../../src/store/planActions';
import { savePreference } from '../../src/store/preferenceActions';
import { saveBaseline, savePack } from '../../src/store/savingsActions';
import { loadDayEntries } from '../../src/store/trackingQueries';
import * as triggers from '../../src/store/triggerActions';
import type { TestOptions } from '../support/createTestServices';
import { buildCigarette, buildCigarettes, buildCraving } from '../support/entries';

type Write = () => Promise<unknown>;

const REASON = { id: 'reason', text: 'Breathe' };
const SMOKE_FREE_NOON = Date.parse('2026-03-08T12:00+01:00');
const HISTORY = parseHistoryFile('date,time,trigger\n2026-03-08,10:00,Driving', {
  timeZone: 'Europe/Paris',
  dateOrder: 'dayFirst',
});

export const SAMPLE_LOG: TestOptions = {
  profile: { startDate: '2026-03-01' },
  cigarettes: [
    buildCigarette('2026-03-09T01:00+01:00', { id: 'linked', triggerIds: ['coffee'] }),
    ...buildCigarettes(2, '2026-03-07T12:00+01:00', { source: 'backfilled' }),
  ],
  cravings: [buildCraving('2026-03-09T00:58+01:00', { outcome: 'smoked', cigaretteId: 'linked' })],
  smokeFreeDays: ['2026-03-08'],
  seed: async (database) => {
    await insertRows(database, 'reasons', [REASON]);
    await insertRows(database, 'triggers', [{ id: 'own', customLabel: 'Phone', archived: true }]);
  },
};

async function loadFirstEntry(store: AppStore, dayKey: string) {
  const { repository } = store.services;
  return (await repository.runQuery((database) => loadDayEntries(database, dayKey)))[0]!;
}

function backfillLinkedDay(store: AppStore) {
  return backfillDay(store, { dayKey: '2026-03-09', count: 3, triggerIds: ['party'] });
}

export const SIMPLE_WRITES: Record<string, (store: AppStore) => Promise<unknown>> = {
  log: logging.logCigarette,
  backdate: (store) => logging.backdateCigarette(store, SMOKE_FREE_NOON),
  craving: (store) =>
    logging.logCraving(store, { startedAt: Date.now(), durationSec: 9, outcome: 'smoked' }),
  'cigarette update': (store) =>
    logging.updateCigarette(store, 'linked', { smokedAt: SMOKE_FREE_NOON, triggerIds: ['work'] }),
  backfill: backfillLinkedDay,
  'smoke-free days': (store) => notices.markDaysSmokeFree(store, ['2026-03-05', '2026-03-06']),
  'unlogged dismissal': (store) => notices.dismissUnloggedDays(store, ['2026-03-06']),
  'kept target': notices.keepPlanTarget,
  'pause offer': notices.acceptPauseOffer,
  'pace dismissal': notices.dismissPaceOffer,
  pause: (store) => startPause(store, 7),
  baseline: (store) => saveBaseline(store, { baselinePerDay: '25', scope: 'fromStart' }),
  pack: (store) =>
    savePack(store, { currency: 'CHF', packPrice: '9', packSize: '25', scope: 'fromToday' }),
  preference: (store) => savePreference(store, { theme: 'dark' }),
  'new trigger': (store) => triggers.addCustomTrigger(store, 'Driving'),
  'trigger rename': (store) => triggers.renameTrigger(store, 'own', 'Calls'),
  'trigger restore': (store) => triggers.restoreTrigger(store, 'own'),
  'coping plan': (store) => saveCopingPlan(store, 'coffee', 'Tea instead'),
  'new reason': (store) => addReason(store, 'Travel'),
  'reason update': (store) => updateReason(store, REASON.id, 'Run'),
  'reason deletion': (store) => deleteReason(store, REASON),
  milestones: (store) => acknowledgeMilestones(store, ['resistedCount-5']),
  'all notifications off': (store) => setNotificationsOff(store, true),
  'notification setting': (store) =>
    updateNotificationSetting(store, store.getState().notificationSettings[0]!, { time: '08:00' }),
  import: (store) => importHistory(store, HISTORY),
  erase: eraseAllData,
};

/** Each prepares the state that its write needs, and returns the write. */
export const PREPARED_WRITES: Record<string, (store: AppStore) => Promise<Write>> = {
  onboarding: async (store) => {
    await eraseAllData(store);
    return () => completeOnboarding(store, { ...getOnboardingDefaults('FR'), packPrice: '12' });
  },
  'entry deletion': async (store) => {
    const entry = await loadFirstEntry(store, '2026-03-09');
    return () => deleteDayEntry(store, entry);
  },
  'group triggers': async (store) => {
    const entry = await loadFirstEntry(store, '2026-03-07');
    return () => updateGroupTriggers(store, entry, ['stress']);
  },
  'backfill undo': async (store) => (await backfillLinkedDay(store)).undo,
  'import undo': async (store) => (await importHistory(store, HISTORY)).undo,
  'trigger archive': async (store) => {
    await triggers.restoreTrigger(store, 'own');
    return () => triggers.archiveTrigger(store, 'own');
  },
  'plan change': async (store) => {
    await startPause(store, 3);
    return () => savePlan(store, { baselinePerDay: '9', targetPerDay: '2', weekCount: '4' });
  },
  'pause end': async (store) => {
    await startPause(store, 3);
    return () => endPause(store);
  },
  'move of later changes': async (store) => {
    jest.setSystemTime(Date.parse('2026-02-01T12:00Z'));
    await syncWithDevice(store);
    return () => moveLaterChangesToToday(store);
  },
  'zone change': (store) => {
    store.services.device.getTimeZone = () => 'America/Toronto';
    return Promise.resolve(() => syncWithDevice(store));
  },
  restore: async (store) => {
    const backup = await store.services.repository.runQuery((handle) => selectBackup(handle, 0));
    await logging.logCigarette(store);
    return () => restoreBackup(store, backup);
  },
};
