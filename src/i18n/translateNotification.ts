import type { TFunction } from 'i18next';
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
