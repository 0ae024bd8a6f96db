/** Resolves the day and the instant of each row of a history file. */
import { millisecondsInMinute } from 'date-fns/constants';
import { getDayKey, getTimestamp, getUtcMidnight } from '../calendar';
import type { DayKey } from '../model';
import type { DatedRow } from './dateOrder';
import { createDateParser, type DateOrder } from './dateText';
import type { HistoryRecord, SourceFile, SourceRow } from './historyRows';
import { createTimeCellParser, type ParsedTime } from './timeText';

export interface DateOptions {
  timeZone: string;
  /** Applies only when the file does not prove its own order. */
  dateOrder: DateOrder;
}

type SkippedRow = Exclude<SourceRow['content'], { kind: HistoryRecord['kind'] }>;

function computeTimestamp(dayKey: DayKey, time: ParsedTime, timeZone: string): number {
  const { timeOfDayMs, utcOffsetMs } = time;
  if (utcOffsetMs !== null) {
    return getUtcMidnight(dayKey) + timeOfDayMs - utcOffsetMs;
  }
  const minuteOfDay = Math.floor(timeOfDayMs / millisecondsInMinute);
  return getTimestamp(dayKey, minuteOfDay, timeZone) + (timeOfDayMs % millisecondsInMinute);
}

export function parseRowDates({ format, rows }: SourceFile): DatedRow[] {
  const parseDateText = createDateParser();
  const datedRows = rows.map((row) => ({ date: parseDateText(row.dateText), ...row }));
  // Data tools write a column of plain dates with the time 00:00:00.
  const hasPlainDates =
    (format === 'spreadsheet' || format === 'loop') &&
    datedRows.every(({ date }) => !date.time?.timeOfDayMs);
  const parseTimeCell = createTimeCellParser(rows.map(({ timeText = '' }) => timeText));
  return datedRows.map((row) => {
    const dateCellTime = hasPlainDates ? null : row.date.time;
    return { time: row.timeText ? parseTimeCell(row.timeText) : dateCellTime, ...row };
  });
}

export function resolveRow(
  { rowNumber, dateText, timeText, date, time, content }: DatedRow,
  { format, countHeader }: SourceFile,
  { timeZone, dateOrder }: DateOptions,
): HistoryRecord | SkippedRow {
  if (content.kind === 'ignored' || content.kind === 'unreadable') {
    return content;
  }
  const dayKey = date[dateOrder];
  if (!dayKey) {
    return { kind: 'unreadable', value: dateText };
  }
  if (time) {
    const timestamp = computeTimestamp(dayKey, time, timeZone);
    return content.kind === 'cigarettes' && content.count === 0
      ? { kind: 'ignored' }
      : { rowNumber, dayKey: getDayKey(timestamp, timeZone), timestamp, ...content };
  }
  // A date alone could be one cigarette, or a day that was never filled in.
  const isDayTotal =
    content.kind === 'cigarettes' &&
    (countHeader !== undefined ||
      (timeText === '' && (format === 'calando' || content.triggerLabels.some(Boolean))));
  return isDayTotal && !timeText
    ? { rowNumber, dayKey, timestamp: null, ...content }
    : { kind: 'unreadable', value: `${dateText} ${timeText ?? ''}`.trim() };
}
