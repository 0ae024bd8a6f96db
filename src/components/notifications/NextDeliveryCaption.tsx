import { useTranslation } from 'react-i18next';
import { addDays } from '../../domain/calendar';
import type { DayKey, NotificationSetting } from '../../domain/model';
import { listFamilyOccurrences } from '../../domain/notificationSchedule';
import { useAppState } from '../../hooks/useAppStore';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';

/** Shows the next delivery day of an "every 2 days" or "weekly" frequency. */
export function NextDeliveryCaption({ setting }: { setting: NotificationSetting }) {
  const { t } = useTranslation();
  const { formatWeekday, formatDayAndMonth } = useFormatters();
  const now = useCurrentMinute();
  const { todayKey, ...context } = useAppState(({ plans, pauses, timeZone, todayKey }) => ({
    plans,
    pauses,
    timeZone,
    todayKey,
  }));

  function describeDay(dayKey: DayKey): string {
    if (dayKey === todayKey) {
      return t('notifications.nextDelivery.today');
    }
    if (dayKey === addDays(todayKey, 1)) {
      return t('notifications.nextDelivery.tomorrow');
    }
    const weekday = formatWeekday(dayKey, 'long');
    return t('notifications.nextDelivery.later', { weekday, date: formatDayAndMonth(dayKey) });
  }

  const [nextOccurrence] = listFamilyOccurrences(setting, { ...context, now });
  return (
    nextOccurrence && (
      <AppText preset="caption" color="textSecondary">
        {describeDay(nextOccurrence.deliveryDay)}
      </AppText>
    )
  );
}
