import { useTranslation } from 'react-i18next';
import type { ImportSummary } from '../../domain/history/summarizeImport';
import { useFormatters } from '../../hooks/useFormatters';
import { AppText } from '../common/AppText';
import { MetricRow } from '../common/MetricRow';

const COUNT_FIELDS = ['cigaretteCount', 'cravingCount', 'smokeFreeDayCount'] as const;

/** The dates and counts of an import. A kind of entry that it lacks is omitted. */
export function ImportTotals({ summary }: { summary: ImportSummary }) {
  const { t } = useTranslation();
  const { formatDecimal, formatFullDate } = useFormatters();
  if (!summary.range) {
    return null;
  }
  const start = formatFullDate(summary.range.startDay);
  const end = formatFullDate(summary.range.endDay);
  const metrics = COUNT_FIELDS.filter((field) => summary[field] > 0).map((field) => ({
    label: t(`importer.preview.${field}`, { count: summary[field] }),
    value: formatDecimal(summary[field]),
  }));
  return (
    <>
      <MetricRow metrics={metrics.slice(0, 1)} valuePreset="numeral" />
      {metrics.length > 1 && <MetricRow metrics={metrics.slice(1)} />}
      <AppText preset="label" isCentered>
        {start === end ? start : t('importer.preview.range', { start, end })}
      </AppText>
    </>
  );
}
