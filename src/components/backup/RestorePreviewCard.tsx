import { useTranslation } from 'react-i18next';
import type { BackupSummary } from '../../domain/backup/Backup';
import { getDayKey } from '../../domain/calendar';
import { useAnnouncement } from '../../hooks/useAnnouncement';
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
  const title = t('backup.preview.createdAt', {
    date: formatFullDate(getDayKey(createdAt, timeZone)),
    time: formatTime(createdAt),
  });
  const body = loggedRange
    ? t('backup.preview.loggedRange', {
        startDate: formatFullDate(loggedRange.startDay),
        endDate: formatFullDate(loggedRange.endDay),
      })
    : t('backup.preview.emptyLog');
  // The preview replaces the button that has the screen reader's focus.
  useAnnouncement(`${title}. ${body}`);
  return (
    <SurfaceCard>
      <IconParagraph icon="document-text-outline" title={title} body={body} />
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
