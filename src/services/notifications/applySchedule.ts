/** Makes the phone's pending notifications equal to a list. */
import type { NotificationFamily } from '../../domain/model';
import type { PendingNotification, Scheduler } from './Scheduler';

type NotificationRequest = Omit<PendingNotification, 'id'>;

export interface ScheduleResult {
  scheduled: PendingNotification[];
  /** The first error of each family for which a `schedule` call failed. */
  errors: Map<NotificationFamily, unknown>;
}

function getRequestKey({ family, deliverAt, title, body }: NotificationRequest): string {
  return JSON.stringify([family, deliverAt, title, body]);
}

/**
 * Keeps a pending notification when its id is in `reusableIds` and it equals a request, and cancels
 * every other one first, so that the pending count never exceeds that of `requests`.
 */
export async function applySchedule(
  scheduler: Scheduler,
  requests: NotificationRequest[],
  reusableIds: string[],
): Promise<ScheduleResult> {
  const missingRequests = new Map(requests.map((request) => [getRequestKey(request), request]));
  const result: ScheduleResult = { scheduled: [], errors: new Map() };

  for (const pending of await scheduler.listPending()) {
    if (reusableIds.includes(pending.id) && missingRequests.delete(getRequestKey(pending))) {
      result.scheduled.push(pending);
    } else {
      await scheduler.cancel(pending.id);
    }
  }

  for (const request of missingRequests.values()) {
    const { family, deliverAt, title, body } = request;
    if (result.errors.has(family)) {
      continue;
    }
    try {
      const id = await scheduler.schedule(family, { deliverAt }, { title, body });
      result.scheduled.push({ ...request, id });
    } catch (error) {
      // iOS rejects a date that has passed while the app was suspended, which is no failure.
      if (deliverAt > Date.now()) {
        result.errors.set(family, error);
      }
    }
  }
  return result;
}
