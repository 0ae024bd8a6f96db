/** The `Scheduler` on expo-notifications. It uses local scheduling only. */
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { z } from 'zod/v3';
import { NOTIFICATION_FAMILIES } from '../../domain/model';
import type { NotificationPermission } from '../../domain/notificationPermission';
import type { ChannelNames, PendingNotification, Scheduler, TapListener } from './Scheduler';

/** `content.data` of a request. It repeats `deliverAt`, which iOS reports only as an interval. */
const payloadSchema = z.object({ family: z.enum(NOTIFICATION_FAMILIES), deliverAt: z.number() });

/** Android can report `granted: true` while the app's notifications are off; `status` is exact. */
function convertPermission(response: Notifications.PermissionResponse): NotificationPermission {
  return {
    isGranted: response.status === Notifications.PermissionStatus.GRANTED,
    canAskAgain: response.canAskAgain,
  };
}

async function registerChannels(channelNames: ChannelNames): Promise<void> {
  if (Platform.OS !== 'android') {
    return;
  }
  for (const family of NOTIFICATION_FAMILIES) {
    await Notifications.setNotificationChannelAsync(family, {
      name: channelNames[family],
      importance: Notifications.AndroidImportance.DEFAULT,
      showBadge: false,
    });
  }
}

async function listPending(): Promise<PendingNotification[]> {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier, content }) => ({
    id: identifier,
    title: content.title ?? '',
    body: content.body ?? '',
    ...payloadSchema.parse(content.data),
  }));
}

export function createExpoScheduler(): Scheduler {
  let lastTappedId: string | undefined;

  // In the foreground a notification is listed silently, so that it never covers a craving timer.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: false,
        shouldShowList: true,
        shouldPlaySound: false,
        shouldSetBadge: false,
      }),
  });

  function subscribeToTaps(listener: TapListener): () => void {
    function reportTap(response: Notifications.NotificationResponse): void {
      const { identifier, content } = response.notification.request;
      const payload = payloadSchema.safeParse(content.data);
      Notifications.clearLastNotificationResponse();
      // The tap that launches the app can arrive both as the last response and as an event.
      if (payload.success && identifier !== lastTappedId) {
        lastTappedId = identifier;
        listener(payload.data.family);
      }
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    const lastResponse = Notifications.getLastNotificationResponse();
    if (lastResponse) {
      reportTap(lastResponse);
    }
    return () => subscription.remove();
  }

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    requestPermission: async () =>
      convertPermission(
        await Notifications.requestPermissionsAsync({
          ios: { allowAlert: true, allowSound: true },
        }),
      ),
    registerChannels,
    schedule: (family, { deliverAt }, { title, body }) =>
      Notifications.scheduleNotificationAsync({
        content: { title, body, sound: true, data: { family, deliverAt } },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: deliverAt,
          channelId: family,
        },
      }),
    cancel: Notifications.cancelScheduledNotificationAsync,
    cancelAll: Notifications.cancelAllScheduledNotificationsAsync,
    listPending,
    dismissDelivered: Notifications.dismissAllNotificationsAsync,
    subscribeToTaps,
  };
}
