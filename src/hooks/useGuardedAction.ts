import { useRef } from 'react';
import { handleActionError } from '../store/toastActions';
import { useAppStore } from './useAppStore';

/** The handler of a control. A rejection stops it there, so a form stays open after a failed write. */
export type ActionHandler = () => unknown;

/** Returns a runner that ignores calls while an action is running and shows its error as a toast. */
export function useGuardedAction(): (action: ActionHandler) => void {
  const store = useAppStore();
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
    if (!isRunningRef.current) {
      void runAction(action);
    }
  };
}
