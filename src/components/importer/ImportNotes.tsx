import { useTranslation } from 'react-i18next';
import { MAX_VALUE_LENGTH } from '../../domain/history/cellText';
import { getFirstPlan } from '../../domain/quota';
import { useAppState } from '../../hooks/useAppStore';
import type { ImportPreview } from '../../store/historyTransferActions';
import { AppText } from '../common/AppText';
import { SurfaceCard } from '../common/SurfaceCard';

const MAX_LISTED_LABELS = 6;

/** What an import does besides adding entries, and what it leaves out. */
export function ImportNotes({ preview }: { preview: ImportPreview }) {
  const { t } = useTranslation();
  const planStartDay = useAppState(({ plans }) => getFirstPlan(plans).startDate);
  const { summary, newTriggers, droppedLabels, history } = preview;

  function formatLabelNote(
    key: 'newTriggers' | 'droppedLabels' | 'unusedHeaders',
    allLabels: string[],
  ): string | null {
    const listedLabels = allLabels
      .slice(0, MAX_LISTED_LABELS)
      .map((label) => label.slice(0, MAX_VALUE_LENGTH))
      .join(', ');
    const count = allLabels.length - MAX_LISTED_LABELS;
    const labels =
      count > 0 ? t('importer.preview.moreLabels', { labels: listedLabels, count }) : listedLabels;
    return labels === '' ? null : t(`importer.preview.${key}`, { labels });
  }

  const startsBeforePlan = summary.range && summary.range.startDay < planStartDay;
  const notes = [
    formatLabelNote(
      'newTriggers',
      newTriggers.map(({ label }) => label),
    ),
    formatLabelNote('droppedLabels', droppedLabels),
    formatLabelNote('unusedHeaders', history.unusedHeaders),
    startsBeforePlan ? t('importer.preview.beforePlan') : null,
  ].filter((note) => note !== null);

  return (
    notes.length > 0 && (
      <SurfaceCard>
        {notes.map((note) => (
          <AppText key={note} preset="caption" color="textSecondary">
            {note}
          </AppText>
        ))}
      </SurfaceCard>
    )
  );
}
