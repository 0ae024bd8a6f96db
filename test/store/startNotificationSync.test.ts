import { createDeviceLocale } from '../../dev/fakes/FakeDevice';
import { NOTIFICATION_FAMILIES } from '../../src/domain/model';
import { replaceWithBackup, selectBackup } from '../../src/services/storage/backupStorage';
import { commitTransaction } from '../../src/store/commit';
import { createAppStore } from '../../src/store/createAppStore';
import { launchApp, syncWithDevice } from '../../src/store/lifecycleActions';
import { logCigarette, logCraving } from '../../src/store/loggingActions';
import { acceptPauseOffer, keepPlanTarget } from '../../src/store/noticeActions';
import { rescheduleNotifications } from '../../src/store/rescheduleNotifications';
import { startNotificationSync } from '../../src/store/startNotificationSync';
import { createTestServices, type TestOptions } from '../support/createTestServices';
import { createTestStore } from '../support/createTestStore';
import {
  listDeliveryTimes,
  listPendingTitles,
  withEnabledFamilies,
} from '../support/notifications';
import { createSyncedStore, expectStoredIdsPending, flushTasks } from '../support/syncedStore';

describe('at launch', () => {
  test('three daily families give 30 pending, with each family present', async () => {
    const context = await createSyncedStore(withEnabledFamilies(NOTIFICATION_FAMILIES));

    const families = context.scheduler.pending.map(({ family }) => family);
    expect(families).toHaveLength(30);
    expect(new Set(families)).toEqual(new Set(['setup', 'feedback', 'encouragement']));
    await expectStoredIdsPending(context);
  });

  test('ten relaunches do not shift "every 2 days"', async () => {
    const options = withEnabledFamilies(['encouragement'], { frequency: 'every2days' });
    const services = await createTestServices(options);

    for (let launchIndex = 0; launchIndex < 10; launchIndex++) {
      jest.advanceTimersByTime(21 * 3_600_000);
      const store = createAppStore(services);
      await launchApp(store);
      await rescheduleNotifications(store, 'all');
    }

    expect(new Date().toISOString()).toBe('2026-03-19T07:30:00.000Z');
    expect(listDeliveryTimes(services.scheduler).slice(0, 2)).toEqual([
      '2026-03-20T14:00',
      '2026-03-22T14:00',
    ]);
    expect(services.scheduler.pending).toHaveLength(30);
  });

  test.each([
    ['with a profile', {}],
    ['after an interrupted erase', null],
  ])('an unknown pending id is cancelled %s', async (_, profile) => {
    const { store, scheduler } = await createTestStore({ permission: 'granted', profile });
    await scheduler.schedule('feedback', { deliverAt: Date.now() + 1000 }, { title: '', body: '' });

    await rescheduleNotifications(store, 'all');

    expect(scheduler.pending).toEqual([]);
  });

  test('storing the ids neither changes the state nor starts another reschedule', async () => {
    const { store, scheduler } = await createTestStore(withEnabledFamilies(['feedback']));
    const stateBefore = store.getState();
    const listPending = jest.spyOn(scheduler, 'listPending');

    startNotificationSync(store);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(store.getState()).toBe(stateBefore);
    expect(listPending).toHaveBeenCalledTimes(1);
  });
});

describe('after a change', () => {
  test('15:00 is still 15:00 local in a new time zone', async () => {
    const { store, scheduler, device } = await createSyncedStore(withEnabledFamilies(['feedback']));

    device.timeZone = 'America/Toronto';
    await syncWithDevice(store);
    await flushTasks();

    expect(listDeliveryTimes(scheduler)[0]).toBe('2026-03-10T19:00');
    expect(scheduler.pending).toHaveLength(30);
  });

  test('the texts follow the language of the phone', async () => {
    const context = await createSyncedStore(withEnabledFamilies(['encouragement']));

    context.device.locale = createDeviceLocale('fr-FR');
    await syncWithDevice(context.store);
    await flushTasks();

    expect(listPendingTitles(context.scheduler)).toEqual(['Un mot pour vous']);
  });

  test('a pause of three days delays the setup reminders', async () => {
    const { store, scheduler } = await createSyncedStore(withEnabledFamilies(['setup']));
    expect(listDeliveryTimes(scheduler)[0]).toBe('2026-05-05T13:00');

    await acceptPauseOffer(store);
    await flushTasks();

    expect(listDeliveryTimes(scheduler)[0]).toBe('2026-05-08T13:00');
  });

  test('keeping the target cancels the setup reminders', async () => {
    const options = { ...withEnabledFamilies(['setup']), profile: { startDate: '2026-01-01' } };
    const { store, scheduler } = await createSyncedStore(options);
    expect(scheduler.pending).toHaveLength(3);

    await keepPlanTarget(store);
    await flushTasks();

    expect(scheduler.pending).toEqual([]);
  });

  test('a restored backup schedules its notifications', async () => {
    const source = await createTestStore(withEnabledFamilies(['encouragement']));
    const backup = await source.repository.runQuery((database) => selectBackup(database, 0));
    const { store, scheduler } = await createSyncedStore({ permission: 'granted', profile: null });

    await commitTransaction(store, (database) =>
      replaceWithBackup(database, backup, 'Europe/Paris'),
    );
    await flushTasks();

    expect(scheduler.pending).toHaveLength(30);
  });

  test('a permission granted in the system settings applies on foreground', async () => {
    const options: TestOptions = { ...withEnabledFamilies(['feedback']), permission: 'denied' };
    const { scheduler, device } = await createSyncedStore(options);

    scheduler.permission = 'granted';
    device.emitForeground();
    await flushTasks();

    expect(scheduler.pending).toHaveLength(30);
  });

  test('three entries cost one deferred reschedule, which updates the count', async () => {
    const { store, scheduler } = await createSyncedStore(withEnabledFamilies(['feedback']));
    const listPending = jest.spyOn(scheduler, 'listPending');

    for (let index = 0; index < 3; index++) {
      await logCraving(store, { startedAt: Date.now(), durationSec: 120, outcome: 'resisted' });
      await jest.advanceTimersByTimeAsync(100);
    }
    expect(listPending).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(500);

    expect(listPending).toHaveBeenCalledTimes(1);
    expect(scheduler.pending[0]?.title).toBe('3 cravings resisted this week');
  });

  test('an entry that changes no text replaces no notification', async () => {
    const { store, scheduler } = await createSyncedStore(withEnabledFamilies(['encouragement']));
    const pendingBefore = scheduler.pending;

    await logCigarette(store);
    await jest.advanceTimersByTimeAsync(500);

    expect(scheduler.pending).toEqual(pendingBefore);
  });
});
