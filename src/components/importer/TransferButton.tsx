import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import type { HistoryTransfer, TransferTask } from '../../hooks/useHistoryTransfer';
import { ActionButton } from '../common/ActionButton';

interface TransferButtonProps extends ComponentProps<typeof ActionButton> {
  transfer: HistoryTransfer;
  /** The tasks whose progress this button shows. It is disabled during any other. */
  tasks: TransferTask[];
}

export function TransferButton({ transfer, tasks, label, ...buttonProps }: TransferButtonProps) {
  const { t } = useTranslation();
  const { progressKey } = transfer;
  const isBusy = tasks.some((task) => progressKey === `importer.progress.${task}`);
  return (
    <ActionButton
      {...buttonProps}
      label={progressKey && isBusy ? t(progressKey) : label}
      isBusy={isBusy}
      disabled={progressKey !== null && !isBusy}
    />
  );
}
