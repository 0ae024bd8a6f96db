import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

interface FormStatus {
  state: { isDefaultValue: boolean; isSubmitting: boolean };
}

/** Asks before the user leaves a changed `form`. Leaving from its `onSubmit` asks nothing. */
export function useDiscardConfirmation(form: FormStatus): void {
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        // The screen is not focused when the confirmation sheet removes it.
        if (navigation.isFocused() && !form.state.isDefaultValue && !form.state.isSubmitting) {
          event.preventDefault();
          navigation.navigate('DiscardChanges');
        }
      }),
    [navigation, form],
  );
}
