/** The time since the last cigarette. */
import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';
import { countDaysBetween } from './calendar';
import type { DayKey } from './model';

export interface LastCigarette {
  dayKey: DayKey;
  smokedAt: number;
  /** True when any cigarette of `dayKey` is backfilled. */
  isDayBackfilled: boolean;
  /** Logged days after `dayKey` and before today. */
  loggedDayCountSince: number;
}

/** Null when a backfilled or unlogged day makes the time unknown. */
export function getLastSmokedAt(last: LastCigarette | undefined, todayKey: DayKey): number | null {
  if (!last || last.isDayBackfilled) {
    return null;
  }
  const dayCountSince = countDaysBetween(last.dayKey, todayKey) - 1;
  return last.loggedDayCountSince < dayCountSince ? null : last.smokedAt;
}

/** Rounds down. A negative `durationMs`, after a clock change, is zero. */
export function splitDuration(durationMs: number) {
  const totalMinutes = Math.floor(Math.max(0, durationMs) / millisecondsInMinute);
  return {
    days: Math.floor(totalMinutes / minutesInDay),
    hours: Math.floor((totalMinutes % minutesInDay) / minutesInHour),
    minutes: totalMinutes % minutesInHour,
  };
}
