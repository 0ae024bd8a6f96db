import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/common/ActionButton';
import { BottomSheet } from '../../components/common/BottomSheet';
import { ButtonRow } from '../../components/common/ButtonRow';
import { TriggerPicker } from '../../components/triggers/TriggerPicker';
import { useTriggerSelection } from '../../components/triggers/useTriggerSelection';
import { useAppStore } from '../../hooks/useAppStore';
import { useRepositoryQuery } from '../../hooks/useRepositoryQuery';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { selectCigarette } from '../../services/storage/entryQueries';
import { updateCigarette } from '../../store/loggingActions';

/** Tags a cigarette that is already stored, so closing the sheet in any way keeps it. */
export function TriggerSheetScreen({ navigation, route }: RootScreenProps<'TriggerSheet'>) {
  const { t } = useTranslation();
  const store = useAppStore();
  const selection = useTriggerSelection();
  const { cigaretteId } = route.params;

  const { data: isUndone } = useRepositoryQuery(
    useCallback(async (database) => !(await selectCigarette(database, cigaretteId)), [cigaretteId]),
  );
  useEffect(() => {
    if (isUndone) {
      navigation.goBack();
    }
  }, [isUndone, navigation]);

  async function saveTriggers(): Promise<void> {
    const triggerIds = await selection.resolveIds();
    if (triggerIds) {
      await updateCigarette(store, cigaretteId, { triggerIds });
      navigation.goBack();
    }
  }

  return (
    <BottomSheet
      title={t('triggers.sheetTitle')}
      subtitle={t('triggers.sheetHint')}
      footer={
        <ButtonRow>
          <ActionButton
            label={t('common.skip')}
            variant="secondary"
            onPress={() => navigation.goBack()}
          />
          <ActionButton label={t('common.save')} onPress={saveTriggers} />
        </ButtonRow>
      }
    >
      <TriggerPicker selection={selection} />
    </BottomSheet>
  );
}
