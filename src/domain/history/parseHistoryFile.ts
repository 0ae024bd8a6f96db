/** Turns the text of a history file, in any accepted format, into dated records. */
import { backupHeaderSchema } from '../backup/backupFile';
import { getDayKey } from '../calendar';
import { MAX_VALUE_LENGTH } from './cellText';
import { assertValidCounts } from './countChecks';
import { parseCsvTable } from './csvTable';
import { detectDateOrder, findAmbiguousDate, type AmbiguousDate, type DatedRow } from './dateOrder';
import { parseCalandoCsv } from './formats/parseCalandoCsv';
import { parseLoopCsv } from './formats/parseLoopCsv';
import { parseSmokingTrackerJson } from './formats/parseSmokingTrackerJson';
import { parseSmokingYouJson } from './formats/parseSmokingYouJson';
import { parseSpreadsheetCsv } from './formats/parseSpreadsheetCsv';
import { HistoryFileError } from './HistoryFileError';
import type { HistoryFormat, HistoryRecord, SourceFile, UnreadableRow } from './historyRows';
import { parseRowDates, resolveRow, type DateOptions } from './resolveRow';

export interface ParsedHistory {
  format: HistoryFormat;
  records: HistoryRecord[];
  /** The zone of the day keys of `records`. */
  timeZone: string;
  unreadableRows: UnreadableRow[];
  ignoredRowCount: number;
  unusedHeaders: string[];
  /** Not null when the records depend on `dateOrder`, which the user must then confirm. */
  ambiguousDate: AmbiguousDate | null;
}

/** JSON after a comment or a code fence matches too, so that its refusal names the right format. */
const JSON_START_PATTERN = /^\s*((\/\/|```).*[\r\n]\s*)?(\{|\[\s*[{"\d\]])/;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new HistoryFileError('invalidJson');
  }
}

function parseSourceFile(text: string): SourceFile {
  if (text.trim() === '') {
    throw new HistoryFileError('noRows');
  }
  if (!JSON_START_PATTERN.test(text)) {
    const table = parseCsvTable(text);
    return parseCalandoCsv(table) ?? parseLoopCsv(table) ?? parseSpreadsheetCsv(table);
  }
  const json = parseJson(text);
  if (backupHeaderSchema.safeParse(json).success) {
    throw new HistoryFileError('backupFile');
  }
  const file = parseSmokingYouJson(json) ?? parseSmokingTrackerJson(json);
  if (!file) {
    throw new HistoryFileError('unknownJson');
  }
  return file;
}

/** The most specific cause for a file that gives no record. */
function createEmptyResultError(
  { format, countHeader }: SourceFile,
  rows: DatedRow[],
  [firstUnreadableRow]: UnreadableRow[],
): HistoryFileError {
  if (!firstUnreadableRow) {
    return new HistoryFileError('noRows');
  }
  const hasOnlyDates =
    (format === 'spreadsheet' || format === 'calando') &&
    countHeader === undefined &&
    rows.some(({ date }) => date.dayFirst ?? date.monthFirst) &&
    rows.every(({ timeText }) => !timeText);
  return new HistoryFileError(
    hasOnlyDates ? 'missingCountColumn' : 'noReadableRow',
    firstUnreadableRow,
  );
}

/** Throws a `HistoryFileError` when the file is refused as a whole. */
export function parseHistoryFile(text: string, options: DateOptions): ParsedHistory {
  const file = parseSourceFile(text);
  const rows = parseRowDates(file);
  const detectedOrder = detectDateOrder(rows);
  const dateOptions = { ...options, dateOrder: detectedOrder ?? options.dateOrder };

  const records: HistoryRecord[] = [];
  const unreadableRows: UnreadableRow[] = [];
  for (const row of rows) {
    const result = resolveRow(row, file, dateOptions);
    if (result.kind === 'unreadable') {
      const value = result.value.slice(0, MAX_VALUE_LENGTH);
      unreadableRows.push({ rowNumber: row.rowNumber, value });
    } else if (result.kind !== 'ignored') {
      records.push(result);
    }
  }
  if (records.length === 0) {
    throw createEmptyResultError(file, rows, unreadableRows);
  }
  if (file.countHeader !== undefined) {
    assertValidCounts(records, file.countHeader);
  }
  return {
    format: file.format,
    records,
    timeZone: options.timeZone,
    unreadableRows,
    ignoredRowCount: rows.length - records.length - unreadableRows.length,
    unusedHeaders: file.unusedHeaders ?? [],
    ambiguousDate: detectedOrder ? null : findAmbiguousDate(rows),
  };
}

/** `history` with the day keys of `timeZone`, which can change between the preview and the write. */
export function convertHistoryZone(history: ParsedHistory, timeZone: string): ParsedHistory {
  if (history.timeZone === timeZone) {
    return history;
  }
  const records = history.records.map((record) =>
    record.timestamp === null
      ? record
      : { ...record, dayKey: getDayKey(record.timestamp, timeZone) },
  );
  return { ...history, records, timeZone };
}
