import { useIsFocused } from '@react-navigation/native';
import { millisecondsInMinute } from 'date-fns/constants';
import { useClockValue } from './useClockValue';

function getIdentity(now: number): number {
  return now;
}

/** The current instant, updated each minute after `originAt` while the screen is focused. */
export function useCurrentMinute(originAt = 0): number {
  const isPaused = !useIsFocused();
  return useClockValue(getIdentity, { intervalMs: millisecondsInMinute, originAt, isPaused });
}
