/** The rows of a history file: first as a format parser returns them, then with resolved dates. */
import type { Craving, DayKey } from '../model';
import { HistoryFileError } from './HistoryFileError';

/** Bounds the memory of an import. It applies to the rows read and to the sum of their counts. */
const MAX_IMPORT_ROW_COUNT = 250_000;

export type HistoryFormat = 'calando' | 'loop' | 'smokingTracker' | 'smokingYou' | 'spreadsheet';

/** A `count` of zero without a time is a smoke-free day. */
interface CigaretteContent {
  kind: 'cigarettes';
  count: number;
  triggerLabels: string[];
}

interface CravingContent extends Pick<Craving, 'outcome' | 'durationSec'> {
  kind: 'craving';
}

/** A valid row that records nothing, such as a lent cigarette or a blank count. */
interface IgnoredContent {
  kind: 'ignored';
}

interface UnreadableContent {
  kind: 'unreadable';
  value: string;
}

export interface SourceRow {
  /** One-based: the spreadsheet row in CSV, the position in the list in JSON. */
  rowNumber: number;
  /** May include the time. */
  dateText: string;
  /** Absent when the file has no time column. */
  timeText?: string;
  content: CigaretteContent | CravingContent | IgnoredContent | UnreadableContent;
}

export interface SourceFile {
  format: HistoryFormat;
  rows: SourceRow[];
  /** The header of the column that holds counts, in the formats that have one. */
  countHeader?: string;
  unusedHeaders?: string[];
}

interface RecordPosition {
  rowNumber: number;
  dayKey: DayKey;
}

/** `timestamp` is null when the row has no time. */
export type CigaretteRecord = CigaretteContent & RecordPosition & { timestamp: number | null };
type CravingRecord = CravingContent & RecordPosition & { timestamp: number };
export type HistoryRecord = CigaretteRecord | CravingRecord;

export interface UnreadableRow {
  rowNumber: number;
  value: string;
}

export function createCigaretteContent(
  count: number,
  triggerLabels: string[] = [],
): CigaretteContent {
  return { kind: 'cigarettes', count, triggerLabels };
}

export function assertRowLimit(rowCount: number): void {
  if (rowCount > MAX_IMPORT_ROW_COUNT) {
    throw new HistoryFileError('tooManyRows');
  }
}
