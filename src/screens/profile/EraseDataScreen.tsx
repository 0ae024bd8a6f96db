import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/common/BottomSheet';
import { ConfirmationButtons } from '../../components/common/ConfirmationButtons';
import { TextField } from '../../components/common/TextField';
import { isEraseConfirmed } from '../../domain/eraseConfirmation';
import { useAppStore } from '../../hooks/useAppStore';
import { eraseAllData } from '../../store/eraseActions';

export function EraseDataScreen() {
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
        <ConfirmationButtons
          label={t('profile.erase.confirm')}
          variant="danger"
          onPress={confirmErase}
        />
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
