import { useTranslation } from 'react-i18next';
import type { ActionHandler } from '../../hooks/useGuardedAction';
import type { HistoryTransfer } from '../../hooks/useHistoryTransfer';
import { TextLink } from '../common/TextLink';
import { TransferButton } from './TransferButton';

interface ImportFooterProps {
  transfer: HistoryTransfer;
  /** Absent when the file has nothing to add; the button then picks another file. */
  onConfirm?: ActionHandler;
}

export function ImportFooter({ transfer, onConfirm }: ImportFooterProps) {
  const { t } = useTranslation();
  return (
    <>
      <TransferButton
        tasks={['reading', 'writing']}
        transfer={transfer}
        label={t(onConfirm ? 'importer.preview.confirm' : 'importer.import.chooseAnother')}
        onPress={onConfirm ?? transfer.pickFile}
      />
      <TextLink label={t('common.cancel')} onPress={transfer.cancelImport} />
    </>
  );
}
