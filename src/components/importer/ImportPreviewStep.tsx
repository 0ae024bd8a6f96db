import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { HistoryTransfer } from '../../hooks/useHistoryTransfer';
import type { ImportPreview } from '../../store/historyTransferActions';
import { IconParagraph } from '../common/IconParagraph';
import { ScreenFrame } from '../common/ScreenFrame';
import { ScreenHeader } from '../common/ScreenHeader';
import { SectionTitle } from '../common/SectionTitle';
import { SurfaceCard } from '../common/SurfaceCard';
import { DateOrderQuestion } from './DateOrderQuestion';
import { ImportFooter } from './ImportFooter';
import { ImportNotes } from './ImportNotes';
import { ImportTotals } from './ImportTotals';
import { SkippedRows } from './SkippedRows';

interface ImportPreviewStepProps {
  preview: ImportPreview;
  transfer: HistoryTransfer;
}

export function ImportPreviewStep({ preview, transfer }: ImportPreviewStepProps) {
  const { t } = useTranslation();
  const { file, history, dateOrder, summary } = preview;
  const hasEntries = summary.range !== null;
  const onConfirm = hasEntries ? () => transfer.confirmImport(preview) : undefined;
  // Undefined during a task, so that the preview of another file or date order is announced too.
  useAnnouncement(
    transfer.progressKey === null ? t('importer.preview.ready', { name: file.name }) : undefined,
  );
  return (
    <ScreenFrame
      header={<ScreenHeader title={t('importer.preview.screenTitle')} />}
      footer={<ImportFooter transfer={transfer} onConfirm={onConfirm} />}
    >
      {history.ambiguousDate && (
        <DateOrderQuestion
          date={history.ambiguousDate}
          dateOrder={dateOrder}
          onChange={(newOrder) => transfer.changeDateOrder(preview, newOrder)}
        />
      )}
      <SurfaceCard>
        <IconParagraph
          icon="document-text-outline"
          title={file.name}
          body={t(`importer.formats.${history.format}`)}
        />
      </SurfaceCard>
      <SectionTitle title={t('importer.preview.title')} />
      <SurfaceCard>
        {!hasEntries && (
          <IconParagraph
            icon="information-circle-outline"
            title={t('importer.preview.nothingTitle')}
            body={t('importer.preview.nothingBody')}
          />
        )}
        <ImportTotals summary={summary} />
      </SurfaceCard>
      <SkippedRows preview={preview} />
      <ImportNotes preview={preview} />
    </ScreenFrame>
  );
}
