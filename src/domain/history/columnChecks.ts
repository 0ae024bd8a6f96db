/** Refuses a table with a column that would change what its rows mean if it were read. */
import { foldWords, parseCount } from './cellText';
import { findColumnIndex } from './csvColumns';
import { getCell, type CsvTable } from './csvTable';
import { HistoryFileError } from './HistoryFileError';

const CRAVING_TYPE_PATTERN = /craving|urge|envie|resist|held on|tenu bon/;
const CIGARETTE_WORD_PATTERN = /\b(cigarettes?|cigs?|clopes?)\b/;
const COUNT_QUESTION_PATTERN = /^(how many|combien)\b/;

/** True for a craving among the types, and for cigarettes beside another type, such as vaping. */
function hasOtherType({ rows }: CsvTable, typeIndex: number | undefined): boolean {
  const cells = new Set(rows.map((row) => getCell(row, typeIndex)));
  const types = [...cells].map(foldWords).filter(Boolean);
  const cigaretteTypeCount = types.filter((type) => CIGARETTE_WORD_PATTERN.test(type)).length;
  return (
    types.some((type) => CRAVING_TYPE_PATTERN.test(type)) ||
    (cigaretteTypeCount > 0 && cigaretteTypeCount < types.length)
  );
}

/** Beside counts, a `Resisted` column is a second count and not the outcome of its row. */
export function assertOnlyCigarettes(table: CsvTable): void {
  const { headers } = table;
  const typeIndex = findColumnIndex(headers, 'type');
  const hasCounts = findColumnIndex(headers, 'count') !== undefined;
  const outcomeIndex = hasCounts ? undefined : findColumnIndex(headers, 'outcome');
  const columnIndex = hasOtherType(table, typeIndex) ? typeIndex : outcomeIndex;
  if (columnIndex !== undefined) {
    throw new HistoryFileError('outcomeColumn', { value: headers[columnIndex] });
  }
}

/** Without a count column each row is one cigarette, which `How many today?` contradicts. */
export function assertNoUnknownCountColumn({ headers, rows }: CsvTable): void {
  if (findColumnIndex(headers, 'count') !== undefined) {
    return;
  }
  const countHeader = headers.find(
    (header, index) =>
      [CIGARETTE_WORD_PATTERN, COUNT_QUESTION_PATTERN].some((pattern) =>
        pattern.test(foldWords(header)),
      ) && rows.some((row) => (parseCount(getCell(row, index)) ?? 0) > 1),
  );
  if (countHeader !== undefined) {
    throw new HistoryFileError('unknownCountColumn', { value: countHeader });
  }
}
