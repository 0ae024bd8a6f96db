import { useScaledWidth } from './useScaledWidth';

/** The window width, in points at font scale 1, below which columns of text no longer fit. */
const MIN_SCALED_WIDTH = 290;

/** True when the system font scale is too large for side-by-side layouts at this window width. */
export function useIsLargeText(): boolean {
  return useScaledWidth() < MIN_SCALED_WIDTH;
}
