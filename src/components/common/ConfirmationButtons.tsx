import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { ActionButton } from './ActionButton';
import { ButtonRow } from './ButtonRow';

interface ConfirmationButtonsProps extends ComponentProps<typeof ActionButton> {
  /** Defaults to "Cancel". */
  cancelLabel?: string;
}

/** The footer of a sheet: a button that closes it, then the button that the other props describe. */
export function ConfirmationButtons({ cancelLabel, ...confirmProps }: ConfirmationButtonsProps) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  return (
    <ButtonRow>
      <ActionButton
        label={cancelLabel ?? t('common.cancel')}
        variant="secondary"
        onPress={() => closeScreen()}
      />
      <ActionButton {...confirmProps} />
    </ButtonRow>
  );
}
