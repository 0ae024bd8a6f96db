import { createContext, use } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { AppState, AppStore } from '../store/createAppStore';

export const AppStoreContext = createContext<AppStore | null>(null);

/** The store, to pass to an action or to reach `services`. It does not subscribe. */
export function useAppStore(): AppStore {
  const store = use(AppStoreContext);
  if (!store) {
    throw new Error('useAppStore was called outside AppStoreContext');
  }
  return store;
}

/** Subscribes to the result of `selector`, compared shallowly. */
export function useAppState<Selection>(selector: (state: AppState) => Selection): Selection {
  return useStore(useAppStore(), useShallow(selector));
}
