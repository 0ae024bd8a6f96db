import { useState } from 'react';
import { getLocaleDateOrder } from '../domain/history/dateOrder';
import type { DateOrder } from '../domain/history/dateText';
import {
  importHistory,
  previewImport,
  shareHistoryCsv,
  type CompletedImport,
  type ImportPreview,
  type RefusedImport,
} from '../store/historyTransferActions';
import { showToast } from '../store/toastActions';
import { useAppStore } from './useAppStore';
import { useExclusiveTask } from './useExclusiveTask';

export type TransferTask = 'exporting' | 'reading' | 'writing' | 'undoing';

export type HistoryTransfer = ReturnType<typeof useHistoryTransfer>;

/** The steps of an import, and the one task that may run at a time. */
export function useHistoryTransfer() {
  const store = useAppStore();
  const [step, setStep] = useState<ImportPreview | RefusedImport | CompletedImport | null>(null);
  const { progressKey, runTask } = useExclusiveTask();

  async function startTask(task: TransferTask, operation: () => Promise<void>): Promise<void> {
    if (progressKey === null) {
      await runTask(`importer.progress.${task}`, operation);
    }
  }

  return {
    step,
    progressKey,
    exportCsv: () => startTask('exporting', () => shareHistoryCsv(store)),
    pickFile: () =>
      startTask('reading', async () => {
        const file = await store.services.files.pickFile();
        if (file) {
          const dateOrder = getLocaleDateOrder(store.getState().locale.languageTag);
          setStep(await previewImport(store, file, dateOrder));
        }
      }),
    changeDateOrder: ({ file }: ImportPreview, dateOrder: DateOrder) =>
      startTask('reading', async () => setStep(await previewImport(store, file, dateOrder))),
    confirmImport: ({ history }: ImportPreview) =>
      startTask('writing', async () => {
        setStep(await importHistory(store, history));
        store.services.device.playHaptic('success');
      }),
    undoImport: ({ undo }: CompletedImport) =>
      startTask('undoing', async () => {
        await undo();
        setStep(null);
        showToast(store, 'importer.done.undone');
      }),
    cancelImport: () => {
      if (progressKey === null) {
        setStep(null);
      }
    },
  };
}
