/** Cigarettes by weekday and by time slot. */
import { daysInWeek, minutesInDay, minutesInHour } from 'date-fns/constants';
import { getMinuteOfDay } from './calendar';
import type { DayKey } from './model';
import { Tally } from './Tally';
import { getWeekday, isWeekend } from './weekdays';

export const HEATMAP_DAY_COUNT = 90;
export const MIN_HEATMAP_SAMPLE = { dayCount: 5, cigaretteCount: 20 };
export const MAX_HEATMAP_LEVEL = 4;

const SLOT_MINUTES = 2 * minutesInHour;
export const SLOT_COUNT = minutesInDay / SLOT_MINUTES;

/** The peak names weekdays or weekends when their average is this many times the other's. */
const DOMINANCE_RATIO = 1.5;

/** The cigarettes of a day that have a real time, which excludes backfilled ones. Never empty. */
export interface DayTimestamps {
  dayKey: DayKey;
  timestamps: number[];
}

interface HeatmapPeak {
  dayType: 'weekdays' | 'weekends' | 'anyDay';
  startMinute: number;
  endMinute: number;
}

export interface Heatmap {
  /** `levels[weekday][slotIndex]`, from 0 (no cigarette) to `MAX_HEATMAP_LEVEL`. */
  levels: number[][];
  peak: HeatmapPeak;
}

interface DaySlots {
  dayKey: DayKey;
  slotIndexes: number[];
}

/** Cigarettes per day in each slot. Totals would favour the weekdays that were logged more often. */
function computeSlotAverages(days: DaySlots[]): number[] {
  const slotCounts = new Tally(days.flatMap((day) => day.slotIndexes));
  return Array.from(
    { length: SLOT_COUNT },
    (_, slotIndex) => slotCounts.getCount(slotIndex) / Math.max(1, days.length),
  );
}

function findPeakDayType(days: DaySlots[], slotIndex: number): HeatmapPeak['dayType'] {
  const weekends = days.filter(({ dayKey }) => isWeekend(dayKey));
  const weekdays = days.filter(({ dayKey }) => !isWeekend(dayKey));
  if (weekends.length === 0 || weekdays.length === 0) {
    return 'anyDay';
  }
  const weekendAverage = computeSlotAverages(weekends)[slotIndex] ?? 0;
  const weekdayAverage = computeSlotAverages(weekdays)[slotIndex] ?? 0;
  if (weekdayAverage >= DOMINANCE_RATIO * weekendAverage) {
    return 'weekdays';
  }
  return weekendAverage >= DOMINANCE_RATIO * weekdayAverage ? 'weekends' : 'anyDay';
}

/** The slot with the most cigarettes; the earliest one in a tie. */
function findPeak(days: DaySlots[]): HeatmapPeak {
  const averages = computeSlotAverages(days);
  const slotIndex = averages.indexOf(Math.max(...averages));
  return {
    dayType: findPeakDayType(days, slotIndex),
    startMinute: slotIndex * SLOT_MINUTES,
    endMinute: ((slotIndex + 1) * SLOT_MINUTES) % minutesInDay,
  };
}

/** Null below `MIN_HEATMAP_SAMPLE`. */
export function buildHeatmap(dayTimestamps: DayTimestamps[], timeZone: string): Heatmap | null {
  const cigaretteCount = dayTimestamps.reduce((sum, day) => sum + day.timestamps.length, 0);
  if (
    dayTimestamps.length < MIN_HEATMAP_SAMPLE.dayCount ||
    cigaretteCount < MIN_HEATMAP_SAMPLE.cigaretteCount
  ) {
    return null;
  }
  const days = dayTimestamps.map(({ dayKey, timestamps }) => ({
    dayKey,
    slotIndexes: timestamps.map((timestamp) =>
      Math.floor(getMinuteOfDay(timestamp, timeZone) / SLOT_MINUTES),
    ),
  }));
  const averages = Array.from({ length: daysInWeek }, (_, weekday) =>
    computeSlotAverages(days.filter(({ dayKey }) => getWeekday(dayKey) === weekday)),
  );
  const maxAverage = Math.max(...averages.flat());
  return {
    levels: averages.map((row) =>
      row.map((average) => Math.ceil(MAX_HEATMAP_LEVEL * (average / maxAverage))),
    ),
    peak: findPeak(days),
  };
}
