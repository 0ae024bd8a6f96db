import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { DayEntry } from '../../domain/dayEntries';
import { useAppStore } from '../../hooks/useAppStore';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useGuardedAction } from '../../hooks/useGuardedAction';
import { useUndoToast } from '../../hooks/useUndoToast';
import type { CommittedChange } from '../../store/commit';
import { deleteDayEntry } from '../../store/historyActions';
import { ActionButton } from '../common/ActionButton';
import { BottomSheet } from '../common/BottomSheet';
import { ButtonRow } from '../common/ButtonRow';
import { useEntryDescriber } from './useEntryDescriber';

interface EntrySheetProps {
  entry: DayEntry;
  subtitle?: string;
  /** Resolves to null after an inline error. Omit it for an entry that can only be deleted. */
  onSave?: () => Promise<CommittedChange | null>;
  children?: ReactNode;
}

/** The sheet of one entry. Delete and Save close it and offer Undo. */
export function EntrySheet({ entry, subtitle, onSave, children }: EntrySheetProps) {
  const { t } = useTranslation();
  const store = useAppStore();
  const closeScreen = useCloseScreen();
  const showUndoToast = useUndoToast();
  // One guard for both buttons, so that pressing the two together writes once.
  const runAction = useGuardedAction();
  const describeEntry = useEntryDescriber();

  async function deleteEntry(): Promise<void> {
    showUndoToast('tracking.entry.deleted', await deleteDayEntry(store, entry));
    closeScreen();
  }

  async function saveEntry(): Promise<void> {
    const committedChange = await onSave?.();
    if (committedChange) {
      showUndoToast('tracking.entry.updated', committedChange);
      closeScreen();
    }
  }

  return (
    <BottomSheet
      title={describeEntry(entry).title}
      subtitle={subtitle}
      footer={
        <ButtonRow>
          <ActionButton
            label={t('common.delete')}
            variant="secondary"
            onPress={() => runAction(deleteEntry)}
          />
          {onSave && <ActionButton label={t('common.save')} onPress={() => runAction(saveEntry)} />}
        </ButtonRow>
      }
    >
      {children}
    </BottomSheet>
  );
}
