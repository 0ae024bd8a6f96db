import { useTranslation } from 'react-i18next';
import { listTriggerIds, type DayEntryOf } from '../../domain/dayEntries';
import { useAppStore } from '../../hooks/useAppStore';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { updateGroupTriggers } from '../../store/historyActions';
import { TriggerPicker } from '../triggers/TriggerPicker';
import { useTriggerSelection } from '../triggers/useTriggerSelection';
import { EntrySheet } from './EntrySheet';

export function BackfilledGroupSheet({ entry }: { entry: DayEntryOf<'backfilled'> }) {
  const { t } = useTranslation();
  const store = useAppStore();
  const selection = useTriggerSelection(listTriggerIds(entry.cigarettes));
  useDiscardConfirmation(() => selection.hasChanges);

  async function saveTriggers() {
    const triggerIds = await selection.resolveIds();
    return triggerIds && updateGroupTriggers(store, entry, triggerIds);
  }

  return (
    <EntrySheet
      entry={entry}
      subtitle={t('tracking.entry.backfilledHint', { count: entry.cigarettes.length })}
      onSave={saveTriggers}
    >
      <TriggerPicker selection={selection} />
    </EntrySheet>
  );
}
