import { useTranslation } from 'react-i18next';
import { MetricRow } from '../common/MetricRow';
import { SurfaceCard } from '../common/SurfaceCard';

interface QuotaPreviewProps {
  todayQuota: number;
  tomorrowQuota: number;
}

export function QuotaPreview({ todayQuota, tomorrowQuota }: QuotaPreviewProps) {
  const { t } = useTranslation();
  return (
    <SurfaceCard>
      <MetricRow
        valuePreset="numeral"
        metrics={[
          { label: t('common.today'), value: String(todayQuota), color: 'primary' },
          { label: t('common.tomorrow'), value: String(tomorrowQuota) },
        ]}
      />
    </SurfaceCard>
  );
}
