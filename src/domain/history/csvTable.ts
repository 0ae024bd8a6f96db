/** Splits CSV text into a header and data rows, whatever its separator and title rows. */
import Papa from 'papaparse';
import { scoreHeaderRow } from './csvColumns';
import { HistoryFileError } from './HistoryFileError';
import { assertRowLimit } from './historyRows';

export interface CsvRow {
  /** As a spreadsheet numbers it, empty rows included. */
  rowNumber: number;
  cells: string[];
}

export interface CsvTable {
  headers: string[];
  rows: CsvRow[];
}

const DELIMITERS = [',', ';', '\t', '|'];

/** The header must be within this many rows and characters of the start of the file. */
const HEADER_SEARCH_ROW_COUNT = 50;
const HEADER_SEARCH_LENGTH = 20_000;

/** Papa keeps the quotes of a field that follows a space, as in `a, "b"`. */
function trimCell(cell: string): string {
  return cell.replace(/^ +"(.*)" *$/, '$1').trim();
}

/** Papa's own delimiter detection counts fields per row, which a title row defeats. */
function findHeaderRow(text: string) {
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const config = { delimiter, preview: HEADER_SEARCH_ROW_COUNT };
    const { data } = Papa.parse<string[]>(text.slice(0, HEADER_SEARCH_LENGTH), config);
    return data.map((cells, rowIndex) => ({
      delimiter,
      headers: cells.map(trimCell),
      headerRowNumber: rowIndex + 1,
      score: scoreHeaderRow(cells),
    }));
  });
  const [bestCandidate] = candidates
    .filter(({ score }) => score > 0)
    .sort((left, right) => right.score - left.score || right.headers.length - left.headers.length);
  if (!bestCandidate) {
    throw new HistoryFileError('missingHeader');
  }
  return bestCandidate;
}

export function parseCsvTable(csvText: string): CsvTable {
  const text = csvText.replace(/\r\n?/g, '\n');
  const { delimiter, headers, headerRowNumber } = findHeaderRow(text);
  const rows: CsvRow[] = [];
  let rowNumber = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text before the first step, which would delay the row limit.
    fastMode: false,
    step: ({ data, errors }) => {
      rowNumber += 1;
      // An unbalanced quote merges the following rows into one cell.
      if (errors.length > 0) {
        throw new HistoryFileError('invalidQuotes', { rowNumber });
      }
      const cells = data.map(trimCell);
      if (rowNumber > headerRowNumber && cells.some((cell) => cell !== '')) {
        assertRowLimit(rows.push({ rowNumber, cells }));
      }
    },
  });
  return { headers, rows };
}

/** Empty when the table has no such column or the row is short. */
export function getCell({ cells }: CsvRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (cells[columnIndex] ?? '');
}
