import { NOTIFICATION_FAMILIES } from '../../src/domain/model';
import { resetSchema } from '../../src/services/storage/schema';
import { commitTransaction } from '../../src/store/commit';
import { clearNotifications } from '../../src/store/notificationActions';
import { rescheduleNotifications } from '../../src/store/rescheduleNotifications';
import { startNotificationSync } from '../../src/store/startNotificationSync';
import { createTestStore } from '../support/createTestStore';
import {
  listDeliveryTimes,
  listPendingTitles,
  withEnabledFamilies,
} from '../support/notifications';
import { createSyncedStore, expectStoredIdsPending, flushTasks } from '../support/syncedStore';

test('two overlapping reschedules leave no orphan', async () => {
  const context = await createTestStore(withEnabledFamilies(NOTIFICATION_FAMILIES));

  await Promise.all([
    rescheduleNotifications(context.store, 'all'),
    rescheduleNotifications(context.store, 'all'),
  ]);

  expect(context.scheduler.pending).toHaveLength(30);
  await expectStoredIdsPending(context);
});

test('an erase during a reschedule leaves no orphan', async () => {
  const context = await createTestStore(withEnabledFamilies(['feedback']));
  const { store, scheduler } = context;
  let cleanup: Promise<void> | undefined;
  jest.spyOn(scheduler, 'schedule').mockImplementationOnce(async (...parameters) => {
    await commitTransaction(store, resetSchema);
    cleanup = clearNotifications(store);
    return scheduler.schedule(...parameters);
  });

  await rescheduleNotifications(store, 'all');
  await cleanup;

  expect(scheduler.pending).toEqual([]);
  await expectStoredIdsPending(context);
});

test('a family that fails partway is cancelled whole, and the other one takes its slots', async () => {
  const { store, scheduler } = await createTestStore(
    withEnabledFamilies(['feedback', 'encouragement']),
  );
  jest.spyOn(scheduler, 'schedule').mockImplementationOnce((...parameters) => {
    const scheduledId = scheduler.schedule(...parameters);
    scheduler.failingFamilies = ['feedback'];
    return scheduledId;
  });

  startNotificationSync(store);
  await flushTasks();

  expect(listPendingTitles(scheduler)).toEqual(['A word for you']);
  expect(scheduler.pending).toHaveLength(30);
});

test('a date that passes while the app is suspended does not disable its family', async () => {
  const { store, scheduler } = await createTestStore(withEnabledFamilies(['feedback']));
  const scheduleOnAndroid = scheduler.schedule.bind(scheduler);
  // iOS rejects a past date.
  jest
    .spyOn(scheduler, 'schedule')
    .mockImplementation((family, trigger, content) =>
      trigger.deliverAt > Date.now()
        ? scheduleOnAndroid(family, trigger, content)
        : Promise.reject(new Error('time interval must be greater than 0')),
    );
  jest.spyOn(scheduler, 'listPending').mockImplementationOnce(() => {
    jest.setSystemTime(Date.parse('2026-03-10T16:00+01:00'));
    return Promise.resolve([]);
  });

  await rescheduleNotifications(store, 'all');

  expect(listDeliveryTimes(scheduler)[0]).toBe('2026-03-11T14:00');
});

test('a failed write of the ids is logged and leaves no duplicate', async () => {
  const { scheduler, device, database } = await createSyncedStore(
    withEnabledFamilies(['feedback']),
  );
  database.setWritesFailing(true);

  device.emitForeground();
  device.emitForeground();
  await flushTasks();

  expect(device.loggedErrors).toHaveLength(2);
  expect(scheduler.pending).toHaveLength(30);
});
