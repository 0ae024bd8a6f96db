/** An in-memory `Scheduler` that behaves like Android 13, the stricter of the two platforms. */
import type { NotificationFamily } from '../../src/domain/model';
import type { NotificationPermission } from '../../src/domain/notificationPermission';
import type {
  ChannelNames,
  DateTrigger,
  NotificationText,
  PendingNotification,
  Scheduler,
  TapListener,
} from '../../src/services/notifications/Scheduler';

export class FakeScheduler implements Scheduler {
  /** The user's answer to the permission prompt. */
  shouldGrantPermission = true;
  /** `schedule` rejects for these families. */
  failingFamilies: NotificationFamily[] = [];
  promptCount = 0;
  channelNames: ChannelNames | null = null;

  /** Pending until `deliverAt`, and delivered from then on. */
  private notifications: PendingNotification[] = [];
  private nextId = 1;
  private readonly tapListeners = new Set<TapListener>();
  private unreportedTap: NotificationFamily | null = null;

  /** Assign `permission` to simulate a change in the system settings. */
  constructor(public permission: 'undetermined' | 'granted' | 'denied' = 'undetermined') {}

  /** In delivery order. */
  get pending(): PendingNotification[] {
    return this.notifications
      .filter(({ deliverAt }) => deliverAt > Date.now())
      .sort((left, right) => left.deliverAt - right.deliverAt);
  }

  get delivered(): PendingNotification[] {
    return this.notifications.filter(({ deliverAt }) => deliverAt <= Date.now());
  }

  getPermission(): Promise<NotificationPermission> {
    return Promise.resolve({
      isGranted: this.permission === 'granted',
      canAskAgain: this.permission !== 'denied',
    });
  }

  /** The prompt needs a channel, and a first refusal looks like a permission never requested. */
  requestPermission(): Promise<NotificationPermission> {
    if (this.permission === 'undetermined' && this.channelNames) {
      this.promptCount += 1;
      if (this.shouldGrantPermission) {
        this.permission = 'granted';
      } else if (this.promptCount > 1) {
        this.permission = 'denied';
      }
    }
    return this.getPermission();
  }

  registerChannels(channelNames: ChannelNames): Promise<void> {
    this.channelNames = channelNames;
    return Promise.resolve();
  }

  /** A past date, or a call without permission, gets an id and is dropped silently. */
  schedule(
    family: NotificationFamily,
    { deliverAt }: DateTrigger,
    { title, body }: NotificationText,
  ): Promise<string> {
    if (this.failingFamilies.includes(family)) {
      return Promise.reject(new Error(`failingFamilies includes ${family}`));
    }
    const id = `notification-${this.nextId++}`;
    if (this.permission === 'granted' && deliverAt > Date.now()) {
      this.notifications.push({ id, family, deliverAt, title, body });
    }
    return Promise.resolve(id);
  }

  cancel(id: string): Promise<void> {
    this.notifications = [...this.delivered, ...this.pending.filter((item) => item.id !== id)];
    return Promise.resolve();
  }

  cancelAll(): Promise<void> {
    this.notifications = this.delivered;
    return Promise.resolve();
  }

  listPending(): Promise<PendingNotification[]> {
    return Promise.resolve(this.pending);
  }

  dismissDelivered(): Promise<void> {
    this.notifications = this.pending;
    return Promise.resolve();
  }

  subscribeToTaps(listener: TapListener): () => void {
    this.tapListeners.add(listener);
    if (this.unreportedTap) {
      this.simulateTap(this.unreportedTap);
    }
    return () => this.tapListeners.delete(listener);
  }

  /** Without a subscriber this is a cold start: the first subscriber receives the tap. */
  simulateTap(family: NotificationFamily): void {
    this.unreportedTap = this.tapListeners.size === 0 ? family : null;
    this.tapListeners.forEach((listener) => listener(family));
  }
}
