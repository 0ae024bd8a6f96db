import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { isCloseAction } from './useCloseScreen';

/** Asks before the user leaves while `hasChanges` returns true. `useCloseScreen` bypasses it. */
export function useDiscardConfirmation(hasChanges: () => boolean): void {
  const navigation = useNavigation();
  const hasCurrentChanges = useEffectEvent(hasChanges);
  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        // The screen is not focused when the confirmation sheet removes it.
        if (navigation.isFocused() && !isCloseAction(event.data.action) && hasCurrentChanges()) {
          event.preventDefault();
          navigation.navigate('DiscardChanges');
        }
      }),
    [navigation],
  );
}
