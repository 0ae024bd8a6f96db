/** Calando's own CSV export, in either language. */
import { CSV_ENTRY_TYPES, CSV_VOCABULARY, unescapeFormula, type CsvEntryType } from '../calandoCsv';
import { foldWords, memoizeByText, parseCount } from '../cellText';
import { assertNoUnknownCountColumn } from '../columnChecks';
import { findColumnIndex, listTriggerIndexes, listUnusedHeaders } from '../csvColumns';
import { getCell, type CsvRow, type CsvTable } from '../csvTable';
import { createCigaretteContent, type SourceFile, type SourceRow } from '../historyRows';

/** An export has neither column, and either one changes what a `Cigarette` row means. */
const FOREIGN_ROLES = ['count', 'outcome'] as const;

function findEntryType(text: string): CsvEntryType | undefined {
  return CSV_ENTRY_TYPES.find((type) =>
    Object.values(CSV_VOCABULARY).some(({ types }) => foldWords(types[type]) === foldWords(text)),
  );
}

/** Null when `table` is in another format. */
export function parseCalandoCsv(table: CsvTable): SourceFile | null {
  const { headers, rows } = table;
  const typeIndex = findColumnIndex(headers, 'type');
  const findMemoizedType = memoizeByText(findEntryType);
  const hasEntryType = rows.some((row) => findMemoizedType(getCell(row, typeIndex)));
  if (!hasEntryType || FOREIGN_ROLES.some((role) => findColumnIndex(headers, role) !== undefined)) {
    return null;
  }
  assertNoUnknownCountColumn(table);
  const dateIndex = findColumnIndex(headers, 'date');
  const timeIndex = findColumnIndex(headers, 'time');
  const offsetIndex = findColumnIndex(headers, 'utcOffset');
  const durationIndex = findColumnIndex(headers, 'duration');
  const triggerIndexes = listTriggerIndexes(headers);

  function readContent(row: CsvRow): SourceRow['content'] {
    const type = findMemoizedType(getCell(row, typeIndex));
    switch (type) {
      case 'cigarette':
        return createCigaretteContent(
          1,
          triggerIndexes.map((index) => unescapeFormula(getCell(row, index))),
        );
      case 'smokeFree':
        return createCigaretteContent(0);
      case 'resisted':
      case 'smoked': {
        const durationSec = parseCount(getCell(row, durationIndex)) ?? 0;
        return { kind: 'craving', outcome: type, durationSec };
      }
      case undefined:
        return { kind: 'unreadable', value: getCell(row, typeIndex) };
    }
  }

  const usedIndexes = [typeIndex, dateIndex, timeIndex, offsetIndex, durationIndex];
  return {
    format: 'calando',
    unusedHeaders: listUnusedHeaders(headers, [...usedIndexes, ...triggerIndexes]),
    rows: rows.map((row) => {
      const time = timeIndex === undefined ? undefined : getCell(row, timeIndex);
      return {
        rowNumber: row.rowNumber,
        dateText: getCell(row, dateIndex),
        timeText: time && `${time} ${getCell(row, offsetIndex)}`,
        content: readContent(row),
      };
    }),
  };
}
