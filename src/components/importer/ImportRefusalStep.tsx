import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { HistoryTransfer } from '../../hooks/useHistoryTransfer';
import type { RefusedImport } from '../../store/historyTransferActions';
import { EmptyPlaceholder } from '../common/EmptyPlaceholder';
import { ScreenFrame } from '../common/ScreenFrame';
import { ScreenHeader } from '../common/ScreenHeader';
import { ImportFooter } from './ImportFooter';

interface ImportRefusalStepProps {
  refusal: RefusedImport['refusal'];
  transfer: HistoryTransfer;
}

export function ImportRefusalStep({ refusal, transfer }: ImportRefusalStepProps) {
  const { t } = useTranslation();
  const cause =
    typeof refusal === 'string'
      ? t(`backup.fileRefusals.${refusal}`)
      : t(`importer.refusals.${refusal.code}`, { replace: refusal.details });
  // Undefined during a task, so that the same cause is announced again for another file.
  useAnnouncement(transfer.progressKey === null ? cause : undefined);
  return (
    <ScreenFrame
      header={<ScreenHeader title={t('importer.title')} />}
      footer={<ImportFooter transfer={transfer} />}
    >
      <EmptyPlaceholder icon="document-outline" title={t('importer.refusalTitle')} body={cause} />
    </ScreenFrame>
  );
}
