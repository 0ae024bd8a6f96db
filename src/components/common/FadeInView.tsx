import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';

interface FadeInViewProps extends ViewProps {
  /** The vertical distance from which the view slides in. */
  startOffset?: number;
}

/** Fades in when it mounts. */
export function FadeInView({ startOffset = 0, style, ...viewProps }: FadeInViewProps) {
  const progress = useAnimatedNumber(1, 220);
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: startOffset * (1 - progress.get()) }],
  }));
  return <Animated.View style={[style, fadeStyle]} {...viewProps} />;
}
