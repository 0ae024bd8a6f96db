/** Reads a date, with an optional time, in the spellings of English, French and spreadsheets. */
import { millisecondsInDay, millisecondsInSecond } from 'date-fns/constants';
import { addDays, isDayKey, UNIX_EPOCH_DAY } from '../calendar';
import { isInRange, type IntegerRange } from '../limits';
import type { DayKey } from '../model';
import { foldText, memoizeByText } from './cellText';
import { convertDayFraction, parseTimeText, type ParsedTime } from './timeText';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The day under each order; null where that reading does not exist. */
type DayReadings = Record<DateOrder, DayKey | null>;

export interface ParsedDate extends DayReadings {
  time: ParsedTime | null;
  /** The first and last numbers of a date such as `01/03/26`: either could be the year. */
  yearCandidates?: [first: number, last: number];
}

/** An earlier year is a typing error or a placeholder, such as 1899 or 1970. */
const YEAR_RANGE: IntegerRange = { min: 2000, max: 2999 };
const SPREADSHEET_EPOCH_DAY = '1899-12-30';

const MONTH_NAMES = [
  ['january', 'janvier'],
  ['february', 'fevrier'],
  ['march', 'mars'],
  ['april', 'avril'],
  ['may', 'mai'],
  ['june', 'juin'],
  ['july', 'juillet'],
  ['august', 'aout'],
  ['september', 'septembre'],
  ['october', 'octobre'],
  ['november', 'novembre'],
  ['december', 'decembre'],
];
const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun|lun|mardi|mer|jeu|ven|sam|dim)/;
/** `mar` is mardi, not March, before a day and a month or after the date. */
const SHORT_TUESDAY_PATTERN = /^mar[., ]+(?=\d+[/.-]\d|\d+(er)?\W+[a-z]{3})|\bmar\W*$/;
const FILLER_WORDS = new Set(['st', 'nd', 'rd', 'th', 'er', 'the', 'of', 'le', 'at', 'a']);

const EPOCH_PATTERN = /^(\d{10})(?:\d{3})?(?:\.\d+)?$/;
const SERIAL_PATTERN = /^(\d{5})(?:[.,](\d+))?$/;
const COMPACT_PATTERN = /^(\d{4})(\d\d)(\d\d)$/;
const DATE_AND_TIME_PATTERN = /^(.+?)[ t](\d{1,2} ?(?::|h|[ap]\.?m).*)$/;

function createDayKey(year: string, month: string, day: string): DayKey | null {
  const fullYear = year.length === 2 ? `20${year}` : year;
  const dayKey = `${fullYear}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isInRange(Number(fullYear), YEAR_RANGE) && isDayKey(dayKey) ? dayKey : null;
}

function createFixedReadings(dayKey: DayKey | null): DayReadings {
  return { dayFirst: dayKey, monthFirst: dayKey };
}

/** The month number of a name or abbreviation; null when it fits no month or two, like `jui`. */
function findMonth(token: string): string | null {
  const monthNumbers = MONTH_NAMES.flatMap((names, monthIndex) =>
    names.some((name) => name.startsWith(token)) ? [monthIndex + 1] : [],
  );
  return monthNumbers.length === 1 ? String(monthNumbers[0]) : null;
}

function listDateTokens(text: string): string[] {
  const dateText = text.replace(SHORT_TUESDAY_PATTERN, '').replace(COMPACT_PATTERN, '$1-$2-$3');
  const words = dateText.match(/\d+|[a-z]+/g) ?? [];
  return words.filter((word) => !FILLER_WORDS.has(word) && !WEEKDAY_PATTERN.test(word));
}

function parseDay(text: string): Omit<ParsedDate, 'time'> {
  const [first, second, last, ...extraTokens] = listDateTokens(text);
  if (!first || !second || !last || extraTokens.length > 0) {
    return createFixedReadings(null);
  }
  const [firstMonth, secondMonth] = [findMonth(first), findMonth(second)];
  if (firstMonth) {
    // A shorter number could end a range of days, as in `March 8-14`.
    return createFixedReadings(last.length === 4 ? createDayKey(last, firstMonth, second) : null);
  }
  if (first.length === 4) {
    return createFixedReadings(createDayKey(first, secondMonth ?? second, last));
  }
  if (secondMonth) {
    return createFixedReadings(createDayKey(last, secondMonth, first));
  }
  return {
    dayFirst: createDayKey(last, second, first),
    monthFirst: createDayKey(last, first, second),
    yearCandidates: last.length === 2 ? [Number(first), Number(last)] : undefined,
  };
}

function readEpochDayCount(epochDay: DayKey, dayCount: number): DayReadings {
  const dayKey = addDays(epochDay, dayCount);
  return createFixedReadings(isInRange(parseInt(dayKey, 10), YEAR_RANGE) ? dayKey : null);
}

/** Reads Unix seconds or milliseconds and spreadsheet serial numbers. */
function parseNumericDate(text: string): ParsedDate | null {
  const [, epochSeconds] = EPOCH_PATTERN.exec(text) ?? [];
  if (epochSeconds) {
    const timestamp = Number(epochSeconds) * millisecondsInSecond;
    const time = { timeOfDayMs: timestamp % millisecondsInDay, utcOffsetMs: 0 };
    return {
      ...readEpochDayCount(UNIX_EPOCH_DAY, Math.floor(timestamp / millisecondsInDay)),
      time,
    };
  }
  const [, serialDays, decimals] = SERIAL_PATTERN.exec(text) ?? [];
  if (serialDays) {
    const time = decimals ? convertDayFraction(Number(`0.${decimals}`)) : null;
    return { ...readEpochDayCount(SPREADSHEET_EPOCH_DAY, Number(serialDays)), time };
  }
  return null;
}

/** Returns a parser that reads each distinct day once. Unreadable text has no reading. */
export function createDateParser(): (text: string) => ParsedDate {
  const parseMemoizedDay = memoizeByText(parseDay);
  return (text) => {
    const foldedText = foldText(text);
    const [, dayText = foldedText, timeText] = DATE_AND_TIME_PATTERN.exec(foldedText) ?? [];
    const time = timeText ? parseTimeText(timeText) : null;
    if (timeText && !time) {
      return { ...createFixedReadings(null), time };
    }
    return parseNumericDate(foldedText) ?? { time, ...parseMemoizedDay(dayText) };
  };
}
