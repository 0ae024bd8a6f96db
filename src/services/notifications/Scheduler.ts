import type { NotificationFamily } from '../../domain/model';
import type { NotificationPermission } from '../../domain/notificationPermission';

/** Fires once, at an absolute instant in epoch milliseconds. */
export interface DateTrigger {
  deliverAt: number;
}

export interface NotificationText {
  title: string;
  body: string;
}

export interface PendingNotification extends DateTrigger, NotificationText {
  id: string;
  family: NotificationFamily;
}

export type ChannelNames = Record<NotificationFamily, string>;
export type TapListener = (family: NotificationFamily) => void;

/** The phone's local notifications. */
export interface Scheduler {
  getPermission: () => Promise<NotificationPermission>;
  /** Android shows its prompt only after `registerChannels`. */
  requestPermission: () => Promise<NotificationPermission>;
  /** Creates or renames the Android channel of each family. */
  registerChannels: (channelNames: ChannelNames) => Promise<void>;
  /** Resolves to the id of the notification. `trigger` must be in the future. */
  schedule: (
    family: NotificationFamily,
    trigger: DateTrigger,
    content: NotificationText,
  ) => Promise<string>;
  /** Ignores an `id` that is not pending. */
  cancel: (id: string) => Promise<void>;
  cancelAll: () => Promise<void>;
  listPending: () => Promise<PendingNotification[]>;
  /** Removes the app's notifications from the notification centre. */
  dismissDelivered: () => Promise<void>;
  /**
   * Reports each tap once, and returns the unsubscribe function. A tap that preceded the
   * subscription, such as the one that launched the app, is reported synchronously.
   */
  subscribeToTaps: (listener: TapListener) => () => void;
}
