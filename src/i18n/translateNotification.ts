import type { TFunction } from 'i18next';
import type { NotificationFamily } from '../domain/model';
import type { NotificationMessage } from '../domain/notificationSchedule';

/** A count of zero gets a neutral line instead of the figure. */
export function translateNotification(
  message: NotificationMessage,
  t: TFunction,
): { title: string; body: string } {
  switch (message.family) {
    case 'setup':
      return t(`notifications.messages.${message.reason}`, { returnObjects: true });
    case 'feedback':
      return {
        title:
          message.resistedCount > 0
            ? t('notifications.messages.feedback.resisted', { count: message.resistedCount })
            : t('notifications.messages.feedback.neutralTitle'),
        body:
          message.withinQuotaDayCount > 0
            ? t('notifications.messages.feedback.withinQuota', {
                count: message.withinQuotaDayCount,
              })
            : t('notifications.messages.feedback.neutralBody'),
      };
    case 'encouragement': {
      const { title, lines } = t('notifications.messages.encouragement', { returnObjects: true });
      return { title, body: lines[message.sequenceNumber % lines.length] ?? lines[0] };
    }
  }
}

/** The names under which Android lists the families in the system settings. */
export function translateChannelNames(t: TFunction): Record<NotificationFamily, string> {
  return {
    setup: t('notifications.families.setup.name'),
    feedback: t('notifications.families.feedback.name'),
    encouragement: t('notifications.families.encouragement.name'),
  };
}
