/** A store whose notifications are synchronized, as in the running app. */
import { startNotificationSync } from '../../src/store/startNotificationSync';
import type { TestOptions } from './createTestServices';
import { createTestStore } from './createTestStore';

export const flushTasks = () => jest.advanceTimersByTimeAsync(0);

export async function createSyncedStore(options: TestOptions) {
  const context = await createTestStore(options);
  startNotificationSync(context.store);
  await flushTasks();
  return context;
}

export async function expectStoredIdsPending(context: Awaited<ReturnType<typeof createTestStore>>) {
  const { notificationSettings } = await context.readStoredState();
  expect(notificationSettings.flatMap(({ scheduledIds }) => scheduledIds).sort()).toEqual(
    context.scheduler.pending.map(({ id }) => id).sort(),
  );
}
