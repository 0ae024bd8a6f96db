import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useAppStore } from './useAppStore';

interface ClockOptions {
  intervalMs: number;
  /** The ticks fall on this instant plus a multiple of `intervalMs`. */
  originAt?: number;
}

/**
 * Recomputes a value of the current time on each tick and on return to the foreground while the
 * screen is focused, and renders only when it changes. `computeValue` must be memoized.
 */
export function useClockValue<Value extends string | number>(
  computeValue: (now: number) => Value,
  { intervalMs, originAt = 0 }: ClockOptions,
): Value {
  const { device } = useAppStore().services;
  const [value, setValue] = useState(() => computeValue(Date.now()));

  const startClock = useCallback(() => {
    let timeoutId: ReturnType<typeof setTimeout>;
    function updateValue(): void {
      const now = Date.now();
      const nextTickAt = originAt + (Math.floor((now - originAt) / intervalMs) + 1) * intervalMs;
      setValue(computeValue(now));
      clearTimeout(timeoutId);
      timeoutId = setTimeout(updateValue, nextTickAt - now);
    }
    updateValue();
    const removeListener = device.addForegroundListener(updateValue);
    return () => {
      clearTimeout(timeoutId);
      removeListener();
    };
  }, [device, computeValue, intervalMs, originAt]);
  useFocusEffect(startClock);

  return value;
}
