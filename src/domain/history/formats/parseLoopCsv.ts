/** The per-habit `Checkmarks.csv` of Loop Habit Tracker. */
import { MAX_CIGARETTES_PER_DAY } from '../../limits';
import { foldWords, parseCount } from '../cellText';
import { findColumnIndex, foldHeader } from '../csvColumns';
import { getCell, type CsvTable } from '../csvTable';
import { HistoryFileError } from '../HistoryFileError';
import { createCigaretteContent, type SourceFile, type SourceRow } from '../historyRows';

/** Loop stores thousandths. */
const VALUE_SCALE = 1000;
const UNLOGGED_VALUES = ['', 'skip', 'unknown'];

function readContent(value: string): SourceRow['content'] {
  const keyword = foldWords(value);
  if (keyword.startsWith('yes')) {
    throw new HistoryFileError('yesNoHabit');
  }
  if (UNLOGGED_VALUES.includes(keyword)) {
    return { kind: 'ignored' };
  }
  const scaledCount = keyword === 'no' ? 0 : parseCount(value);
  return scaledCount !== null && scaledCount % VALUE_SCALE === 0
    ? createCigaretteContent(scaledCount / VALUE_SCALE)
    : { kind: 'unreadable', value };
}

/** A spreadsheet can name its column `Value` too, but its counts are not multiplied. */
function isUnscaledCount(value: string): boolean {
  const count = parseCount(value) ?? 0;
  return count > 0 && count <= MAX_CIGARETTES_PER_DAY;
}

/** Null when `table` is in another format. */
export function parseLoopCsv({ headers, rows }: CsvTable): SourceFile | null {
  const valueIndex = findColumnIndex(headers, 'count');
  const countHeader = headers.find((_, index) => index === valueIndex) ?? '';
  if (
    !['value', 'valeur'].includes(foldHeader(countHeader)) ||
    rows.some((row) => isUnscaledCount(getCell(row, valueIndex)))
  ) {
    return null;
  }
  const dateIndex = findColumnIndex(headers, 'date');
  return {
    format: 'loop',
    countHeader,
    rows: rows.map((row) => ({
      rowNumber: row.rowNumber,
      dateText: getCell(row, dateIndex),
      content: readContent(getCell(row, valueIndex)),
    })),
  };
}
