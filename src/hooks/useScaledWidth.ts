import { useWindowDimensions } from 'react-native';

/** The window width divided by the system font scale: the width that text has, in points. */
export function useScaledWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
