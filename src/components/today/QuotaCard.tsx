import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING_SCALE } from '../../constants/layout';
import { isOverQuota } from '../../domain/daySummary';
import { isZeroQuotaMet } from '../../domain/todayProgress';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsShortWindow } from '../../hooks/useIsShortWindow';
import type { TodayOverview } from '../../store/todayQueries';
import { Divider } from '../common/Divider';
import { MetricRow } from '../common/MetricRow';
import { StatusPill } from '../common/StatusPill';
import { SurfaceCard } from '../common/SurfaceCard';
import { QuotaRing } from './QuotaRing';
import { TimeSincePill } from './TimeSincePill';

export const QuotaCard = memo(function QuotaCard({ overview }: { overview: TodayOverview }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isShortWindow = useIsShortWindow();
  const { quota, tomorrowQuota, lastSmokedAt } = overview;
  const { smokedCount, savedCents, resistedCount } = overview.summary;
  return (
    <SurfaceCard style={isShortWindow ? styles.compactCard : styles.card}>
      <QuotaRing smokedCount={smokedCount} quota={quota} />
      <View style={styles.statuses}>
        {isOverQuota(overview.summary) && (
          <StatusPill icon="moon-outline" tone="warning" text={t('today.overQuota')} />
        )}
        {isZeroQuotaMet(smokedCount, quota) && (
          <StatusPill icon="leaf-outline" tone="success" text={t('today.zeroQuota')} />
        )}
        {lastSmokedAt !== null && <TimeSincePill lastSmokedAt={lastSmokedAt} />}
      </View>
      {!isShortWindow && <Divider />}
      <MetricRow
        metrics={[
          { label: t('common.tomorrow'), value: String(tomorrowQuota) },
          { label: t('today.saved'), value: formatMoney(savedCents), color: 'success' },
          { label: t('today.resisted'), value: String(resistedCount) },
        ]}
      />
    </SurfaceCard>
  );
});

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingTop: SPACING_SCALE.xxl, gap: 14 },
  compactCard: {
    alignItems: 'center',
    paddingVertical: SPACING_SCALE.md,
    paddingHorizontal: SPACING_SCALE.xs,
    gap: SPACING_SCALE.sm,
  },
  statuses: { alignSelf: 'stretch', alignItems: 'center', gap: 6 },
});
