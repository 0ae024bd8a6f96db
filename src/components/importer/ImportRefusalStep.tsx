import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../hooks/useAppStore';
import type { HistoryTransfer } from '../../hooks/useHistoryTransfer';
import type { RefusedImport } from '../../store/historyTransferActions';
import { EmptyPlaceholder } from '../common/EmptyPlaceholder';
import { ScreenFrame } from '../common/ScreenFrame';
import { ScreenHeader } from '../common/ScreenHeader';
import { TextLink } from '../common/TextLink';
import { TransferButton } from './TransferButton';

interface ImportRefusalStepProps {
  refusal: RefusedImport['refusal'];
  transfer: HistoryTransfer;
}

export function ImportRefusalStep({ refusal, transfer }: ImportRefusalStepProps) {
  const { t } = useTranslation();
  const { device } = useAppStore().services;
  const cause =
    typeof refusal === 'string'
      ? t(`backup.fileRefusals.${refusal}`)
      : t(`importer.refusals.${refusal.code}`, { replace: refusal.details });
  useEffect(() => device.announceText(cause), [device, cause]);
  const footer = (
    <>
      <TransferButton
        tasks={['reading']}
        transfer={transfer}
        label={t('importer.import.chooseAnother')}
        onPress={transfer.pickFile}
      />
      <TextLink label={t('common.cancel')} onPress={transfer.cancelImport} />
    </>
  );
  return (
    <ScreenFrame header={<ScreenHeader title={t('importer.title')} />} footer={footer}>
      <EmptyPlaceholder icon="document-outline" title={t('importer.refusalTitle')} body={cause} />
    </ScreenFrame>
  );
}
