import { useTranslation } from 'react-i18next';
import { ActionButton } from '../../components/common/ActionButton';
import { BottomSheet } from '../../components/common/BottomSheet';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import type { RootScreenProps } from '../../navigation/routeTypes';

/** Opened by `useDiscardConfirmation`, above the form that the user is leaving. */
export function DiscardChangesScreen({ navigation }: RootScreenProps<'DiscardChanges'>) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  return (
    <BottomSheet
      title={t('common.discard.title')}
      subtitle={t('common.discard.body')}
      footer={
        <>
          <ActionButton label={t('common.discard.cancel')} onPress={() => navigation.goBack()} />
          <ActionButton
            label={t('common.discard.confirm')}
            variant="secondary"
            onPress={() => closeScreen(2)}
          />
        </>
      }
    />
  );
}
