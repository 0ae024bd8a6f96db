import { useTranslation } from 'react-i18next';
import type { BackupSummary } from '../../domain/backup/Backup';
import { getDayKey } from '../../domain/calendar';
import { useAppState } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { Divider } from '../common/Divider';
import { IconParagraph } from '../common/IconParagraph';
import { MetricRow } from '../common/MetricRow';
import { SurfaceCard } from '../common/SurfaceCard';

export function RestorePreviewCard({ summary }: { summary: BackupSummary }) {
  const { t } = useTranslation();
  const { formatDecimal, formatFullDate, formatTime } = useFormatters();
  const timeZone = useAppState((state) => state.timeZone);
  const { createdAt, loggedRange } = summary;
  const countNames = ['loggedDayCount', 'cigaretteCount', 'cravingCount'] as const;
  return (
    <SurfaceCard>
      <IconParagraph
        icon="document-text-outline"
        title={t('backup.preview.createdAt', {
          date: formatFullDate(getDayKey(createdAt, timeZone)),
          time: formatTime(createdAt),
        })}
        body={
          loggedRange
            ? t('backup.preview.loggedRange', {
                startDate: formatFullDate(loggedRange.startDay),
                endDate: formatFullDate(loggedRange.endDay),
              })
            : t('backup.preview.emptyLog')
        }
      />
      <Divider />
      <MetricRow
        metrics={countNames.map((name) => ({
          label: t(`backup.preview.${name}`, { count: summary[name] }),
          value: formatDecimal(summary[name]),
        }))}
      />
    </SurfaceCard>
  );
}
