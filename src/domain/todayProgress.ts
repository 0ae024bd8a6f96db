/** What the header and the ring of Today show. */
import { minutesInHour } from 'date-fns/constants';

export function getGreetingKey(minuteOfDay: number): 'morning' | 'afternoon' | 'evening' {
  const hour = minuteOfDay / minutesInHour;
  if (hour < 5 || hour >= 18) {
    return 'evening';
  }
  return hour < 12 ? 'morning' : 'afternoon';
}

export function isZeroQuotaMet(smokedCount: number, quota: number): boolean {
  return quota === 0 && smokedCount === 0;
}

/** The fractions of a turn, from 0 to 1, for the count within the quota and for the excess. */
export function computeRingFractions(smokedCount: number, quota: number) {
  // With a quota of 0, each cigarette adds a tenth of a turn to the excess.
  const countPerTurn = quota === 0 ? 10 : quota;
  return {
    withinFraction: Math.min(smokedCount, quota) / countPerTurn,
    excessFraction: Math.min(1, Math.max(0, smokedCount - quota) / countPerTurn),
  };
}
