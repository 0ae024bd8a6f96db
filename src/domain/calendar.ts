/**
 * Calendar arithmetic on day keys, and conversion between instants and wall-clock times. Hermes
 * caches the process zone, so nothing here reads a local `Date` getter.
 */
import { millisecondsInDay, millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import type { DayKey, DayRange } from './model';
import { getUtcOffsetMs } from './utcOffset';

export interface ZonedNow {
  now: number;
  timeZone: string;
}

export const UNIX_EPOCH_DAY: DayKey = '1970-01-01';
export const NOON_MINUTE_OF_DAY = 12 * minutesInHour;

/** Includes every stored day. */
export const ALL_DAYS: DayRange = { startDay: '0000-01-01', endDay: '9999-12-31' };

/** The instant at which `dayKey` starts in UTC. */
export function getUtcMidnight(dayKey: DayKey): number {
  return Date.parse(dayKey);
}

export function getUtcDayKey(timestamp: number): DayKey {
  return new Date(timestamp).toISOString().slice(0, 10);
}

/** False for a malformed key and for a date that does not exist, such as 2026-02-30. */
export function isDayKey(text: string): boolean {
  const utcMidnight = getUtcMidnight(text);
  return !Number.isNaN(utcMidnight) && getUtcDayKey(utcMidnight) === text;
}

export function addDays(dayKey: DayKey, dayCount: number): DayKey {
  return getUtcDayKey(getUtcMidnight(dayKey) + dayCount * millisecondsInDay);
}

/** Negative when `endDay` is before `startDay`. */
export function countDaysBetween(startDay: DayKey, endDay: DayKey): number {
  return (getUtcMidnight(endDay) - getUtcMidnight(startDay)) / millisecondsInDay;
}

export function listDays({ startDay, endDay }: DayRange): DayKey[] {
  const length = countDaysBetween(startDay, endDay) + 1;
  return Array.from({ length }, (_, dayIndex) => addDays(startDay, dayIndex));
}

/** The range of `dayCount` days that ends on `endDay`. */
export function getTrailingRange(endDay: DayKey, dayCount: number): DayRange {
  return { startDay: addDays(endDay, 1 - dayCount), endDay };
}

export function getSingleDayRange(dayKey: DayKey): DayRange {
  return { startDay: dayKey, endDay: dayKey };
}

/** The day of `range` that is nearest to `dayKey`. */
export function clampDay(dayKey: DayKey, { startDay, endDay }: DayRange): DayKey {
  if (dayKey < startDay) {
    return startDay;
  }
  return dayKey > endDay ? endDay : dayKey;
}

/** From the earliest of `dayKeys` to the latest; null when it is empty. */
export function getCoveringRange(dayKeys: DayKey[]): DayRange | null {
  const sortedDays = [...new Set(dayKeys)].sort();
  const [startDay] = sortedDays;
  const endDay = sortedDays.at(-1);
  return startDay && endDay ? { startDay, endDay } : null;
}

export function getDayKey(timestamp: number, timeZone: string): DayKey {
  return getUtcDayKey(timestamp + getUtcOffsetMs(timestamp, timeZone));
}

/** The wall-clock time of `timestamp`, as whole minutes since 00:00. */
export function getMinuteOfDay(timestamp: number, timeZone: string): number {
  const wallClock = timestamp + getUtcOffsetMs(timestamp, timeZone);
  const dayStart = Math.floor(wallClock / millisecondsInDay) * millisecondsInDay;
  return Math.floor((wallClock - dayStart) / millisecondsInMinute);
}

/**
 * The instant of a wall-clock time. A time that DST repeats gives its first occurrence, and one
 * that DST skips moves forward by the length of the gap.
 */
export function getTimestamp(dayKey: DayKey, minuteOfDay: number, timeZone: string): number {
  const wallClock = getUtcMidnight(dayKey) + minuteOfDay * millisecondsInMinute;
  const offsetBefore = getUtcOffsetMs(wallClock - millisecondsInDay, timeZone);
  const offsetAfter = getUtcOffsetMs(wallClock + millisecondsInDay, timeZone);
  const validOffset = [offsetBefore, offsetAfter].find(
    (offset) => getUtcOffsetMs(wallClock - offset, timeZone) === offset,
  );
  return wallClock - (validOffset ?? offsetBefore);
}
