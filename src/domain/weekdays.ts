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

/** The seven days of the week that contains `dayKey` and starts on `firstWeekday`. */
export function listWeekDays(dayKey: DayKey, firstWeekday: number): DayKey[] {
  const dayIndex = (getWeekday(dayKey) - firstWeekday + daysInWeek) % daysInWeek;
  const startDay = addDays(dayKey, -dayIndex);
  return listDays({ startDay, endDay: addDays(startDay, daysInWeek - 1) });
}
