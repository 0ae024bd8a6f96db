/** Reads a time of day in the spellings of English, French, ISO 8601 and spreadsheets. */
import {
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInSecond,
  secondsInDay,
} from 'date-fns/constants';
import { foldText, memoizeByText } from './cellText';

export interface ParsedTime {
  /** Whole seconds since 00:00, in milliseconds. */
  timeOfDayMs: number;
  /** Null for a wall-clock time, which is read in the device's zone. */
  utcOffsetMs: number | null;
}

const CLOCK_PATTERN =
  /^(\d{1,2})(?: ?[:h.] ?([0-5]\d)(?::([0-5]\d)(?:[.,]\d+)?| ?min)?| ?h)?(?: ?([ap])\.? ?m\.?)? ?(.*)$/;
const OFFSET_PATTERN = /^(?:z|utc|gmt)?(?:([+-])(0?\d|1[0-4])(?::?([0-5]\d))?)?$/;
const INTERVAL_PATTERN = /^\d{1,2}([:h.]\d*)? ?-/;
const DAY_FRACTION_PATTERN = /^0[.,]\d+ *$/;
const DECIMAL_HOUR_PATTERN = /^0?[1-9]\d?[.,]\d/;

/** Spreadsheets store a time as a fraction of a day. */
export function convertDayFraction(dayFraction: number): ParsedTime {
  const seconds = Math.min(Math.round(dayFraction * secondsInDay), secondsInDay - 1);
  return { timeOfDayMs: seconds * millisecondsInSecond, utcOffsetMs: null };
}

function parseUtcOffsetMs(text: string): number | null {
  const match = OFFSET_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [, sign, hours = 0, minutes = 0] = match;
  const offsetMs = Number(hours) * millisecondsInHour + Number(minutes) * millisecondsInMinute;
  return sign === '-' ? -offsetMs : offsetMs;
}

/** Null when `text` is not a time. */
export function parseTimeText(text: string): ParsedTime | null {
  const match = CLOCK_PATTERN.exec(foldText(text));
  if (!match) {
    return null;
  }
  const [, hourText, minutes, seconds = 0, meridiem, zoneText] = match;
  const clockHour = Number(hourText);
  const utcOffsetMs = zoneText ? parseUtcOffsetMs(zoneText) : null;
  if (clockHour > (meridiem ? 12 : 23) || (zoneText && utcOffsetMs === null)) {
    return null;
  }
  const hour = meridiem ? (clockHour % 12) + (meridiem === 'p' ? 12 : 0) : clockHour;
  const timeOfDayMs =
    hour * millisecondsInHour +
    Number(minutes ?? 0) * millisecondsInMinute +
    Number(seconds) * millisecondsInSecond;
  return { timeOfDayMs, utcOffsetMs };
}

/**
 * Returns the parser of a time column. `0.25` is a fraction of a day, unless another of `cells` is
 * written like `23.40`. `9:30-10:00` is an interval, not a time with a UTC offset.
 */
export function createTimeCellParser(cells: string[]): (text: string) => ParsedTime | null {
  const hasDecimalHours = cells.some((cell) => DECIMAL_HOUR_PATTERN.test(cell));
  return memoizeByText((text) => {
    if (!hasDecimalHours && DAY_FRACTION_PATTERN.test(text)) {
      return convertDayFraction(Number(text.replace(',', '.')));
    }
    return INTERVAL_PATTERN.test(text) ? null : parseTimeText(text);
  });
}
