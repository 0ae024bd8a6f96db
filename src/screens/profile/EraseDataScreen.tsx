import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/common/ActionButton';
import { BottomSheet } from '../../components/common/BottomSheet';
import { ButtonRow } from '../../components/common/ButtonRow';
import { TextField } from '../../components/common/TextField';
import { isEraseConfirmed } from '../../domain/eraseConfirmation';
import { useAppStore } from '../../hooks/useAppStore';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { eraseAllData } from '../../store/eraseActions';

export function EraseDataScreen({ navigation }: RootScreenProps<'EraseData'>) {
  const { t } = useTranslation();
  const store = useAppStore();
  const [draft, setDraft] = useState({ text: '', isRefused: false });
  const word = t('profile.erase.word');

  async function confirmErase(): Promise<void> {
    if (isEraseConfirmed(draft.text, word)) {
      await eraseAllData(store);
    } else {
      setDraft({ ...draft, isRefused: true });
    }
  }

  return (
    <BottomSheet
      title={t('profile.erase.question')}
      subtitle={t('profile.erase.body')}
      footer={
        <ButtonRow>
          <ActionButton
            label={t('common.cancel')}
            variant="secondary"
            onPress={() => navigation.goBack()}
          />
          <ActionButton
            label={t('profile.erase.confirm')}
            variant="danger"
            onPress={confirmErase}
          />
        </ButtonRow>
      }
    >
      <TextField
        label={t('profile.erase.prompt', { word })}
        value={draft.text}
        onChangeText={(text) => setDraft({ text, isRefused: false })}
        errorMessage={draft.isRefused ? t('profile.erase.mismatch', { word }) : undefined}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </BottomSheet>
  );
}
