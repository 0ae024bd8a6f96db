/** Days of the week. 0 is Sunday, as in `Date.getUTCDay`. */
import { daysInWeek } from 'date-fns/constants';
import { addDays, getUtcMidnight, listDays } from './calendar';
import type { DayKey } from './model';

export function getWeekday(dayKey: DayKey): number {
  return new Date(getUtcMidnight(dayKey)).getUTCDay();
}

export function isWeekend(dayKey: DayKey): boolean {
  return [0, 6].includes(getWeekday(dayKey));
}

/** From 0 to 6, in a week that starts on `firstWeekday`. */
export function getIndexInWeek(dayKey: DayKey, firstWeekday: number): number {
  return (getWeekday(dayKey) - firstWeekday + daysInWeek) % daysInWeek;
}

/** The seven days of the week that contains `dayKey` and starts on `firstWeekday`. */
export function listWeekDays(dayKey: DayKey, firstWeekday: number): DayKey[] {
  const startDay = addDays(dayKey, -getIndexInWeek(dayKey, firstWeekday));
  return listDays({ startDay, endDay: addDays(startDay, daysInWeek - 1) });
}
