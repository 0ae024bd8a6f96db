/**
 * UTC offsets of IANA time zones. `Intl` is slow on Hermes, so each zone is sampled once per week
 * of the calendar and the result is memoized: bulk conversions make no `Intl` call per entry.
 */
import { millisecondsInMinute, millisecondsInWeek } from 'date-fns/constants';
import { formatInTimeZone, getTimezoneOffset } from 'date-fns-tz';

/** `offsetMs` applies to the instants in `[startAt, endAt)`. */
interface OffsetSegment {
  startAt: number;
  endAt: number;
  offsetMs: number;
}

/** A zone changes its offset at most once per week. */
interface WeekOffsets {
  offsetBefore: number;
  transitionAt: number;
  offsetAfter: number;
}

/** By zone, then by week index. */
const weekOffsetsCache = new Map<string, Map<number, WeekOffsets>>();

/** Only the offset token of date-fns-tz is independent of the process zone. */
function queryOffset(timestamp: number, timeZone: string): number {
  return getTimezoneOffset(formatInTimeZone(timestamp, timeZone, 'xxx'));
}

function computeWeekOffsets(weekIndex: number, timeZone: string): WeekOffsets {
  let lowerBound = weekIndex * millisecondsInWeek;
  let upperBound = lowerBound + millisecondsInWeek;
  const offsetBefore = queryOffset(lowerBound, timeZone);
  const offsetAfter = queryOffset(upperBound, timeZone);
  while (offsetBefore !== offsetAfter && upperBound - lowerBound > millisecondsInMinute) {
    const midpointMinutes = Math.floor((lowerBound + upperBound) / 2 / millisecondsInMinute);
    const midpoint = midpointMinutes * millisecondsInMinute;
    if (queryOffset(midpoint, timeZone) === offsetBefore) {
      lowerBound = midpoint;
    } else {
      upperBound = midpoint;
    }
  }
  return { offsetBefore, transitionAt: upperBound, offsetAfter };
}

function getWeekOffsets(timestamp: number, timeZone: string): WeekOffsets {
  const weekIndex = Math.floor(timestamp / millisecondsInWeek);
  const zoneCache = weekOffsetsCache.get(timeZone) ?? new Map<number, WeekOffsets>();
  let weekOffsets = zoneCache.get(weekIndex);
  if (!weekOffsets) {
    weekOffsets = computeWeekOffsets(weekIndex, timeZone);
    weekOffsetsCache.set(timeZone, zoneCache.set(weekIndex, weekOffsets));
  }
  return weekOffsets;
}

/** The milliseconds to add to `timestamp` to get the wall-clock time in `timeZone`. */
export function getUtcOffsetMs(timestamp: number, timeZone: string): number {
  const { offsetBefore, transitionAt, offsetAfter } = getWeekOffsets(timestamp, timeZone);
  return timestamp < transitionAt ? offsetBefore : offsetAfter;
}

/** Splits `[startAt, endAt)` at each offset change of `timeZone`. */
export function listOffsetSegments(
  startAt: number,
  endAt: number,
  timeZone: string,
): OffsetSegment[] {
  const segments: OffsetSegment[] = [];
  let segment = { startAt, endAt, offsetMs: getUtcOffsetMs(startAt, timeZone) };
  for (let sample = startAt; sample < endAt + millisecondsInWeek; sample += millisecondsInWeek) {
    const { transitionAt, offsetAfter } = getWeekOffsets(sample, timeZone);
    if (offsetAfter !== segment.offsetMs && transitionAt < endAt) {
      segments.push({ ...segment, endAt: transitionAt });
      segment = { startAt: transitionAt, endAt, offsetMs: offsetAfter };
    }
  }
  return [...segments, segment];
}
