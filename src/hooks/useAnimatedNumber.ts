import { useEffect } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { useReduceMotion } from './useReduceMotion';

/** Eases from 0 to `target`, then to each new `target`, on the UI thread. Instant with reduce-motion. */
export function useAnimatedNumber(target: number, durationMs: number): SharedValue<number> {
  const reduceMotion = useReduceMotion();
  const animatedNumber = useSharedValue(reduceMotion ? target : 0);
  useEffect(() => {
    const timing = { duration: durationMs, easing: Easing.out(Easing.cubic) };
    animatedNumber.set(reduceMotion ? target : withTiming(target, timing));
  }, [animatedNumber, target, durationMs, reduceMotion]);
  return animatedNumber;
}
