import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/common/BottomSheet';
import { ConfirmationButtons } from '../../components/common/ConfirmationButtons';
import { TriggerPicker } from '../../components/triggers/TriggerPicker';
import { useTriggerSelection } from '../../components/triggers/useTriggerSelection';
import { useAppStore } from '../../hooks/useAppStore';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useRepositoryQuery } from '../../hooks/useRepositoryQuery';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { selectCigarette } from '../../services/storage/entryQueries';
import { updateCigarette } from '../../store/loggingActions';

/** Closes the sheet after the toast's Undo. It is a component so that its query renders nothing else. */
function CloseOnUndo({ cigaretteId }: { cigaretteId: string }) {
  const { data: isUndone } = useRepositoryQuery(
    useCallback(async (database) => !(await selectCigarette(database, cigaretteId)), [cigaretteId]),
  );
  // `closeSheet` does nothing under another route, so the effect runs again on focus.
  const isFocused = useIsFocused();
  const closeSheet = useEffectEvent(useCloseScreen());
  useEffect(() => {
    if (isUndone) {
      closeSheet();
    }
  }, [isUndone, isFocused]);
  return null;
}

/** Tags a cigarette that is already stored, so closing the sheet in any way keeps it. */
export function TriggerSheetScreen({ route }: RootScreenProps<'TriggerSheet'>) {
  const { t } = useTranslation();
  const store = useAppStore();
  const closeScreen = useCloseScreen();
  const selection = useTriggerSelection();
  const { cigaretteId } = route.params;
  useDiscardConfirmation(() => selection.hasDraftText);

  async function saveTriggers(): Promise<void> {
    const triggerIds = await selection.resolveIds();
    if (triggerIds) {
      await updateCigarette(store, cigaretteId, { triggerIds });
      closeScreen();
    }
  }

  return (
    <BottomSheet
      title={t('triggers.sheetTitle')}
      subtitle={t('triggers.sheetHint')}
      footer={
        <ConfirmationButtons
          cancelLabel={t('common.skip')}
          label={t('common.save')}
          onPress={saveTriggers}
        />
      }
    >
      <TriggerPicker selection={selection} />
      <CloseOnUndo cigaretteId={cigaretteId} />
    </BottomSheet>
  );
}
