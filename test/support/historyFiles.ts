import { HistoryFileError } from '../../src/domain/history/HistoryFileError';
import { parseHistoryFile } from '../../src/domain/history/parseHistoryFile';
import { planImport } from '../../src/domain/history/planImport';
import { summarizeImport } from '../../src/domain/history/summarizeImport';
import type { EntrySet, Trigger } from '../../src/domain/model';

export const IMPORT_CLOCK = { now: Date.parse('2026-11-20T15:00+01:00'), timeZone: 'Europe/Paris' };

let idCount = 0;

export function parseText(text: string, timeZone = IMPORT_CLOCK.timeZone) {
  return parseHistoryFile(text, { timeZone, dateOrder: 'dayFirst' });
}

export function planText(text: string, stored: Partial<EntrySet> = {}, triggers: Trigger[] = []) {
  return planImport(parseText(text), {
    ...IMPORT_CLOCK,
    storedEntries: { cigarettes: [], cravings: [], smokeFreeDays: [], ...stored },
    triggers,
    generateId: () => `id${idCount++}`,
  });
}

/** The cigarettes per day that `text` adds to an empty log. */
export function getDailyCounts(text: string): Record<string, number> {
  return Object.fromEntries(summarizeImport(planText(text).added).dailyCounts);
}

/** The code and details of the refusal of `text`; null when it is accepted. */
export function getRefusal(text: string) {
  try {
    planText(text);
    return null;
  } catch (error) {
    if (error instanceof HistoryFileError) {
      return { code: error.code, ...error.details };
    }
    throw error;
  }
}
