import { NavigationContext } from '@react-navigation/native';
import { use, useRef } from 'react';
import { handleActionError } from '../store/toastActions';
import { useAppStore } from './useAppStore';

/** The handler of a control. A rejection stops it there, so a form stays open after a failed write. */
export type ActionHandler = () => unknown;

/**
 * Returns a runner that shows the error of an action as a toast. It ignores calls while an action
 * is running, and while its route is unfocused: a route stays touchable during a transition.
 */
export function useGuardedAction(): (action: ActionHandler) => void {
  const store = useAppStore();
  // Undefined outside the navigator, as in the toast.
  const navigation = use(NavigationContext);
  const isRunningRef = useRef(false);

  async function runAction(action: ActionHandler): Promise<void> {
    isRunningRef.current = true;
    try {
      await action();
    } catch (error) {
      handleActionError(store, error);
    } finally {
      isRunningRef.current = false;
    }
  }

  return (action) => {
    if (!isRunningRef.current && navigation?.isFocused() !== false) {
      void runAction(action);
    }
  };
}
