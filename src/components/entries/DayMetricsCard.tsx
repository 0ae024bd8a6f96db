import { useTranslation } from 'react-i18next';
import type { DaySummary } from '../../domain/daySummary';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { MetricRow } from '../common/MetricRow';
import { SurfaceCard } from '../common/SurfaceCard';
import { formatSmokedCount } from '../tracking/smokedCountText';

export function DayMetricsCard({ day }: { day: DaySummary }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const isBeforePlan = day.quota === null;
  const smoked = { label: t('tracking.detail.smoked'), value: formatSmokedCount(day) };
  const resisted = { label: t('today.resisted'), value: String(day.resistedCount) };
  const saved = {
    label: t('tracking.detail.saved'),
    value: formatMoney(day.savedCents),
    color: 'success',
  } as const;
  return (
    <SurfaceCard>
      <MetricRow metrics={isBeforePlan ? [smoked, resisted] : [smoked, saved, resisted]} />
      {isBeforePlan && (
        <AppText preset="caption" color="textSecondary" isCentered>
          {t('tracking.detail.beforePlan')}
        </AppText>
      )}
    </SurfaceCard>
  );
}
