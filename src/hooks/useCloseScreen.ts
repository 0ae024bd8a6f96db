import {
  StackActions,
  useNavigation,
  useRoute,
  type NavigationAction,
} from '@react-navigation/native';

/** True for an action of `useCloseScreen`, and false for Back, a swipe or a link. */
export function isCloseAction({ payload = {} }: NavigationAction): boolean {
  return 'isClose' in payload;
}

/**
 * Returns a function that pops `screenCount` routes, from the caller's down, without a discard
 * confirmation. It is safe after an `await`: it does nothing once the user has left the route.
 */
export function useCloseScreen(): (screenCount?: number) => void {
  const navigation = useNavigation();
  const { key } = useRoute();
  return (screenCount = 1) => {
    const routes = navigation.getState()?.routes ?? [];
    // Back during a write opens the discard confirmation, which that write makes obsolete.
    const isConfirming = routes.at(-1)?.name === 'DiscardChanges' && routes.at(-2)?.key === key;
    if (navigation.isFocused() || isConfirming) {
      const { type, payload } = StackActions.pop(isConfirming ? screenCount + 1 : screenCount);
      navigation.dispatch({ type, payload: { ...payload, isClose: true } });
    }
  };
}
