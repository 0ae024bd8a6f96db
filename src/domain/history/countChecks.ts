/** Refuses a count column whose numbers could mean two things, or add up to too many entries. */
import { MAX_CIGARETTES_PER_DAY } from '../limits';
import { HistoryFileError } from './HistoryFileError';
import { assertRowLimit, type CigaretteRecord, type HistoryRecord } from './historyRows';

/** Two totals for one day could be parts to add, a correction or a row pasted twice. */
function assertOneTotalPerDay(totals: CigaretteRecord[]): void {
  const seenKeys = new Set<string>();
  for (const { dayKey, triggerLabels, rowNumber } of totals) {
    // One total per trigger is not ambiguous.
    const key = `${dayKey} ${triggerLabels.join()}`;
    if (seenKeys.has(key)) {
      throw new HistoryFileError('duplicateDay', { rowNumber, value: dayKey });
    }
    seenKeys.add(key);
  }
}

/** True when most records have the count of the previous record of their day, plus one. */
function isNumberedByDay(records: CigaretteRecord[]): boolean {
  const steps = records.flatMap(({ dayKey, count }, index) => {
    const previous = records[index - 1];
    return previous?.dayKey === dayKey ? [count - previous.count] : [];
  });
  return steps.filter((step) => step === 1).length > steps.length / 2;
}

/** Beside a time, 1, 2, 3 could number the cigarettes instead of counting them. */
function assertNoRunningCount(timedRecords: CigaretteRecord[], countHeader: string): void {
  const records = [...timedRecords].sort(
    (left, right) => (left.timestamp ?? 0) - (right.timestamp ?? 0) || left.count - right.count,
  );
  const isNumberedByFile =
    records.length > 1 && records.every(({ count }, index) => count === index + 1);
  if (isNumberedByFile || isNumberedByDay(records)) {
    throw new HistoryFileError('runningCount', { value: countHeader });
  }
}

export function assertValidCounts(records: HistoryRecord[], countHeader: string): void {
  const cigaretteRecords = records.filter((record) => record.kind === 'cigarettes');
  const importableRecords = cigaretteRecords.filter(({ count }) => count <= MAX_CIGARETTES_PER_DAY);
  assertRowLimit(importableRecords.reduce((sum, { count }) => sum + count, 0));
  assertOneTotalPerDay(cigaretteRecords.filter(({ timestamp }) => timestamp === null));
  assertNoRunningCount(
    cigaretteRecords.filter(({ timestamp }) => timestamp !== null),
    countHeader,
  );
}
