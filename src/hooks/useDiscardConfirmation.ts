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
        if (!isCloseAction(event.data.action) && hasCurrentChanges()) {
          event.preventDefault();
          // The confirmation closes the route under it, so a covered form only stays open.
          if (navigation.isFocused()) {
            navigation.navigate('DiscardChanges');
          }
        }
      }),
    [navigation],
  );
}
