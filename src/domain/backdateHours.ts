/** The whole hours that the hour picker offers. */
import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import { addDays, getMinuteOfDay, getTimestamp } from './calendar';
import type { DayKey } from './model';

export interface HourOption {
  timestamp: number;
  /** Set only for an hour that the end of DST repeats. */
  occurrence: 'first' | 'second' | null;
}

/** DST shifts are multiples of 30 minutes, so this step visits every whole hour. */
const STEP_MS = 30 * millisecondsInMinute;

/** The whole hours of `dayKey` up to `now`, latest first. An hour that DST skips is absent. */
export function listPastHours(dayKey: DayKey, now: number, timeZone: string): HourOption[] {
  const dayEnd = getTimestamp(addDays(dayKey, 1), 0, timeZone);
  const lastTimestamp = Math.min(now, dayEnd - 1);
  const hours: { timestamp: number; minuteOfDay: number }[] = [];
  let timestamp = getTimestamp(dayKey, 0, timeZone);
  for (; timestamp <= lastTimestamp; timestamp += STEP_MS) {
    const minuteOfDay = getMinuteOfDay(timestamp, timeZone);
    if (minuteOfDay % minutesInHour === 0) {
      hours.push({ timestamp, minuteOfDay });
    }
  }
  return hours
    .map((hour, index): HourOption => {
      if (hours[index + 1]?.minuteOfDay === hour.minuteOfDay) {
        return { timestamp: hour.timestamp, occurrence: 'first' };
      }
      const isRepeat = hours[index - 1]?.minuteOfDay === hour.minuteOfDay;
      return { timestamp: hour.timestamp, occurrence: isRepeat ? 'second' : null };
    })
    .reverse();
}
