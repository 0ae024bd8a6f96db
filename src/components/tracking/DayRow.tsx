import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isOverQuota, type DaySummary } from '../../domain/daySummary';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { AppText } from '../common/AppText';
import { ListRow } from '../common/ListRow';
import { describeSmokedCount, formatSmokedCount } from './smokedCountText';

const RECENT_DAY_KEYS = ['common.today', 'common.yesterday'] as const;

export function DayRow({ day, daysAgo }: { day: DaySummary; daysAgo: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatLongDay, formatMoney } = useFormatters();
  const isLargeText = useIsLargeText();
  const recentDayKey = RECENT_DAY_KEYS[daysAgo];
  const title = recentDayKey ? t(recentDayKey) : formatLongDay(day.dayKey);
  const openDay = () => navigation.navigate('DayEntries', { dayKey: day.dayKey });

  if (!day.isLogged) {
    return <ListRow title={title} subtitle={t('tracking.day.unlogged')} onPress={openDay} />;
  }
  const resisted = t('tracking.day.resisted', { count: day.resistedCount });
  const amount = formatMoney(day.savedCents);
  const beforePlan = day.quota === null ? t('tracking.day.beforePlan') : null;
  const details = [resisted, beforePlan ?? amount];
  const countText = formatSmokedCount(day);
  return (
    <ListRow
      title={title}
      subtitle={(day.isSmokeFree ? [t('tracking.day.smokeFree'), ...details] : details).join(' · ')}
      accessibilityLabel={[
        title,
        describeSmokedCount(day, t),
        resisted,
        beforePlan ?? t('tracking.day.saved', { amount }),
      ].join(', ')}
      // `value` can wrap under the title, which large text needs.
      value={isLargeText ? countText : undefined}
      trailing={
        !isLargeText && (
          <AppText preset="bodyStrong" color={isOverQuota(day) ? 'warning' : 'text'}>
            {countText}
          </AppText>
        )
      }
      onPress={openDay}
    />
  );
}
