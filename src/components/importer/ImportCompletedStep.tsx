import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { HistoryTransfer } from '../../hooks/useHistoryTransfer';
import type { CompletedImport } from '../../store/historyTransferActions';
import { ActionButton } from '../common/ActionButton';
import { ScreenFrame } from '../common/ScreenFrame';
import { ScreenHeader } from '../common/ScreenHeader';
import { StatusPill } from '../common/StatusPill';
import { SurfaceCard } from '../common/SurfaceCard';
import { ImportTotals } from './ImportTotals';
import { TransferButton } from './TransferButton';

interface ImportCompletedStepProps {
  result: CompletedImport;
  transfer: HistoryTransfer;
}

export function ImportCompletedStep({ result, transfer }: ImportCompletedStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useAnnouncement(t('importer.done.body'));
  const footer = (
    <ActionButton
      label={t('importer.done.action')}
      disabled={transfer.progressKey !== null}
      onPress={() => navigation.navigate('Tabs', { screen: 'Tracking' }, { pop: true })}
    />
  );
  return (
    <ScreenFrame header={<ScreenHeader title={t('importer.done.title')} />} footer={footer}>
      <StatusPill icon="checkmark-circle" tone="success" text={t('importer.done.body')} isBanner />
      <SurfaceCard>
        <ImportTotals summary={result.summary} />
        <TransferButton
          tasks={['undoing']}
          transfer={transfer}
          label={t('importer.done.undo')}
          variant="secondary"
          isCompact
          onPress={() => transfer.undoImport(result)}
        />
      </SurfaceCard>
    </ScreenFrame>
  );
}
