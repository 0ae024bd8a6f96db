import { millisecondsInMinute } from 'date-fns/constants';
import { useClockValue } from './useClockValue';

function getIdentity(now: number): number {
  return now;
}

/** The current instant, updated each minute after `originAt` while the screen is focused. */
export function useCurrentMinute(originAt = 0): number {
  return useClockValue(getIdentity, { intervalMs: millisecondsInMinute, originAt });
}
