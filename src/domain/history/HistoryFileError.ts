/** Each code has a user message under `importer.refusals` in the translations. */
type HistoryFileErrorCode =
  | 'ambiguousColumns'
  | 'ambiguousYear'
  | 'backupFile'
  | 'duplicateDay'
  | 'invalidJson'
  | 'invalidQuotes'
  | 'missingCountColumn'
  | 'missingHeader'
  | 'mixedDateOrder'
  | 'noReadableRow'
  | 'noRows'
  | 'outcomeColumn'
  | 'runningCount'
  | 'tooManyRows'
  | 'unknownCountColumn'
  | 'unknownJson'
  | 'yesNoHabit';

/** What the user message quotes from the file. */
interface HistoryFileErrorDetails {
  rowNumber?: number;
  value?: string;
  otherValue?: string;
}

/** A file that is refused as a whole, because it is unknown, damaged or ambiguous. */
export class HistoryFileError extends Error {
  override readonly name = 'HistoryFileError';

  constructor(
    readonly code: HistoryFileErrorCode,
    readonly details: HistoryFileErrorDetails = {},
  ) {
    super(`History file refused with ${code}: ${JSON.stringify(details)}`);
  }
}
