import type { FakeScheduler } from '../../dev/fakes/FakeScheduler';
import type { NotificationFamily, NotificationSetting } from '../../src/domain/model';
import { updateRows } from '../../src/services/storage/statements';
import type { TestOptions } from './createTestServices';

/** Test options with the permission granted and `families` enabled, daily at 15:00 by default. */
export function withEnabledFamilies(
  families: readonly NotificationFamily[],
  overrides: Partial<NotificationSetting> = {},
): TestOptions {
  const fields = {
    enabled: true,
    time: '15:00',
    frequency: 'daily',
    recurrenceStartDay: '2026-03-10',
    ...overrides,
  };
  return {
    permission: 'granted',
    seed: async (database) => {
      for (const family of families) {
        await updateRows(database, 'notificationSettings', fields, { family });
      }
    },
  };
}

/** The delivery times of the pending notifications, as `YYYY-MM-DDTHH:mm` in UTC. */
export function listDeliveryTimes(scheduler: FakeScheduler): string[] {
  return scheduler.pending.map(({ deliverAt }) => new Date(deliverAt).toISOString().slice(0, 16));
}

/** The distinct titles of the pending notifications, in delivery order. */
export function listPendingTitles(scheduler: FakeScheduler): string[] {
  return [...new Set(scheduler.pending.map(({ title }) => title))];
}
