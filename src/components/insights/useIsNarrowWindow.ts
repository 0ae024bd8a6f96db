import { useWindowDimensions } from 'react-native';

/** In points at font scale 1. Below it, the French headline wraps and three columns break words. */
const MIN_SCALED_WIDTH = 350;

export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
