import { useScaledWidth } from './useScaledWidth';

/** In points at font scale 1. Below it, the French headline wraps and three columns break words. */
const MIN_SCALED_WIDTH = 350;

export function useIsNarrowWindow(): boolean {
  return useScaledWidth() < MIN_SCALED_WIDTH;
}
