/** Decides whether the numeric dates of a file put the day or the month first. */
import type { DayKey } from '../model';
import type { DateOrder, ParsedDate } from './dateText';
import { HistoryFileError } from './HistoryFileError';
import type { SourceRow } from './historyRows';
import type { ParsedTime } from './timeText';

export interface DatedRow extends SourceRow {
  date: ParsedDate;
  /** From the time cell when it is filled, else from the date cell. */
  time: ParsedTime | null;
}

/** A date of the file and its two readings, to illustrate the question to the user. */
export interface AmbiguousDate extends Record<DateOrder, DayKey> {
  text: string;
}

/**
 * Years vary less than days do, so `26-03-01, 26-03-02` probably starts with the year. When both
 * vary alike, as in a file of one day, the higher number is the more probable year.
 */
function assertYearIsLast(rows: DatedRow[]): void {
  const shortYearRows = rows.filter(
    ({ date }) => date.yearCandidates && (date.dayFirst ?? date.monthFirst),
  );
  const computeSpread = (index: 0 | 1) => {
    const years = new Set(shortYearRows.flatMap(({ date }) => date.yearCandidates?.[index] ?? []));
    return years.size === 0 ? 0 : Math.max(...years) - Math.min(...years);
  };
  const [firstNumber = 0, lastNumber = 0] = shortYearRows[0]?.date.yearCandidates ?? [];
  if ((computeSpread(1) - computeSpread(0) || firstNumber - lastNumber) > 0) {
    throw new HistoryFileError('ambiguousYear', { value: shortYearRows[0]?.dateText });
  }
}

/** The order that a date such as `25/03/2026` proves; null when no row has such a date. */
export function detectDateOrder(rows: DatedRow[]): DateOrder | null {
  assertYearIsLast(rows);
  const dayFirstRow = rows.find(({ date }) => date.dayFirst && !date.monthFirst);
  const monthFirstRow = rows.find(({ date }) => date.monthFirst && !date.dayFirst);
  if (dayFirstRow && monthFirstRow) {
    throw new HistoryFileError('mixedDateOrder', {
      value: dayFirstRow.dateText,
      otherValue: monthFirstRow.dateText,
    });
  }
  if (dayFirstRow) {
    return 'dayFirst';
  }
  return monthFirstRow ? 'monthFirst' : null;
}

export function findAmbiguousDate(rows: DatedRow[]): AmbiguousDate | null {
  for (const { dateText, date } of rows) {
    const { dayFirst, monthFirst } = date;
    if (dayFirst && monthFirst && dayFirst !== monthFirst) {
      return { text: dateText, dayFirst, monthFirst };
    }
  }
  return null;
}

/** The order in which a locale writes a numeric date. A year-first locale counts as day-first. */
export function getLocaleDateOrder(languageTag: string): DateOrder {
  const formatter = new Intl.DateTimeFormat(languageTag, { timeZone: 'UTC' });
  return formatter.format(Date.parse('2000-11-22')).startsWith('11') ? 'monthFirst' : 'dayFirst';
}
