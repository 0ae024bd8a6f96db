import { useDeferredValue, type ReactNode } from 'react';

/** For the lower part of a screen: it mounts in a background render, after the top is drawn. */
export function DeferredContent({ children }: { children: ReactNode }) {
  const isMounted = useDeferredValue(true, false);
  return isMounted && children;
}
