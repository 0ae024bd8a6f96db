import { ImportCompletedStep } from '../../components/importer/ImportCompletedStep';
import { ImportPreviewStep } from '../../components/importer/ImportPreviewStep';
import { ImportRefusalStep } from '../../components/importer/ImportRefusalStep';
import { TransferMenu } from '../../components/importer/TransferMenu';
import { useHistoryTransfer } from '../../hooks/useHistoryTransfer';

export function HistoryTransferScreen() {
  const transfer = useHistoryTransfer();
  const { step } = transfer;
  switch (step?.status) {
    case undefined:
      return <TransferMenu transfer={transfer} />;
    case 'refused':
      return <ImportRefusalStep refusal={step.refusal} transfer={transfer} />;
    case 'preview':
      return <ImportPreviewStep preview={step} transfer={transfer} />;
    case 'completed':
      return <ImportCompletedStep result={step} transfer={transfer} />;
  }
}
