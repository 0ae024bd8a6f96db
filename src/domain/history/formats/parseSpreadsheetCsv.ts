/** A spreadsheet that the user keeps: one row per day with a count, or one row per cigarette. */
import { parseCount } from '../cellText';
import { assertNoUnknownCountColumn, assertOnlyCigarettes } from '../columnChecks';
import { findColumnIndex, listTriggerIndexes, listUnusedHeaders } from '../csvColumns';
import { getCell, type CsvRow, type CsvTable } from '../csvTable';
import { createCigaretteContent, type SourceFile, type SourceRow } from '../historyRows';

const SUMMARY_PATTERN = /^((grand |sub|sous-)?tota(l|ux)|sum|somme|average|moyenne)/i;
const TRIGGER_SEPARATOR_PATTERN = /[,;|]/;

/** An unquoted decimal comma, as in `2026-03-01,2,5`, pushes a cell past the last column. */
function hasSplitNumber(row: CsvRow, headers: string[], countIndex: number | undefined): boolean {
  const overflowCell = getCell(row, headers.length);
  const cellAfterCount = countIndex === undefined ? '' : getCell(row, countIndex + 1);
  return overflowCell !== '' && [overflowCell, cellAfterCount].some((cell) => /^\d+$/.test(cell));
}

/** A row that lists the times of a day in unnamed columns is more than one cigarette. */
function hasExtraTime(row: CsvRow, headers: string[], timeIndex: number | undefined): boolean {
  return (
    timeIndex !== undefined &&
    row.cells.some((cell, index) => !headers[index] && /^\d{1,2} ?[:h]/.test(cell))
  );
}

export function parseSpreadsheetCsv(table: CsvTable): SourceFile {
  const { headers, rows } = table;
  const dateIndex = findColumnIndex(headers, 'date');
  const timeIndex = findColumnIndex(headers, 'time');
  const countIndex = findColumnIndex(headers, 'count');
  const triggerIndexes = listTriggerIndexes(headers);
  const timeSuffixIndexes = [
    findColumnIndex(headers, 'meridiem'),
    findColumnIndex(headers, 'utcOffset'),
  ];
  assertOnlyCigarettes(table);
  assertNoUnknownCountColumn(table);

  /** The cell, followed by the AM/PM and time zone cells of its row when it has a time. */
  function getCellWithSuffixes(row: CsvRow, index: number | undefined): string {
    const cell = getCell(row, index);
    const hasTime = index === timeIndex ? cell !== '' : cell.includes(':');
    const suffixes = hasTime
      ? timeSuffixIndexes.map((suffixIndex) => getCell(row, suffixIndex))
      : [];
    return [cell, ...suffixes].filter(Boolean).join(' ');
  }

  function readContent(row: CsvRow): SourceRow['content'] {
    const countText = countIndex === undefined ? '1' : getCell(row, countIndex);
    const isSummary = [dateIndex, timeIndex].some((index) =>
      SUMMARY_PATTERN.test(getCell(row, index)),
    );
    if (isSummary || countText === '') {
      return { kind: 'ignored' };
    }
    if (hasSplitNumber(row, headers, countIndex) || hasExtraTime(row, headers, timeIndex)) {
      return { kind: 'unreadable', value: row.cells.join() };
    }
    const count = parseCount(countText);
    const triggerLabels = triggerIndexes.flatMap((index) =>
      getCell(row, index).split(TRIGGER_SEPARATOR_PATTERN),
    );
    return count === null
      ? { kind: 'unreadable', value: countText }
      : createCigaretteContent(count, triggerLabels);
  }

  const sourceRows: SourceRow[] = [];
  for (const row of rows) {
    const timeText = timeIndex === undefined ? undefined : getCellWithSuffixes(row, timeIndex);
    // A date that is typed once, or merged over several rows, applies to the times below it.
    const inheritedDate = timeText ? (sourceRows.at(-1)?.dateText ?? '') : '';
    const dateText = getCellWithSuffixes(row, dateIndex) || inheritedDate;
    sourceRows.push({ rowNumber: row.rowNumber, dateText, timeText, content: readContent(row) });
  }
  return {
    format: 'spreadsheet',
    rows: sourceRows,
    countHeader: countIndex === undefined ? undefined : headers[countIndex],
    unusedHeaders: listUnusedHeaders(headers, [
      dateIndex,
      timeIndex,
      countIndex,
      ...timeSuffixIndexes,
      ...triggerIndexes,
    ]),
  };
}
