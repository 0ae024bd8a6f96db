/**
 * The words of Calando's CSV format. They are not translations: a change here would make the files
 * that users have already exported unreadable.
 */
import type { Language } from '../model';

export const CSV_ENTRY_TYPES = ['cigarette', 'resisted', 'smoked', 'smokeFree'] as const;
export type CsvEntryType = (typeof CSV_ENTRY_TYPES)[number];

interface CsvVocabulary {
  /** Date, time, UTC offset, entry type and craving duration. Trigger columns follow. */
  headers: string[];
  triggerHeader: string;
  types: Record<CsvEntryType, string>;
}

export const CSV_VOCABULARY: Record<Language, CsvVocabulary> = {
  en: {
    headers: ['Date', 'Time', 'Time zone', 'Type', 'Duration (s)'],
    triggerHeader: 'Trigger',
    types: {
      cigarette: 'Cigarette',
      resisted: 'Craving overcome',
      smoked: 'Craving then smoked',
      smokeFree: 'Smoke-free day',
    },
  },
  fr: {
    headers: ['Date', 'Heure', 'Fuseau horaire', 'Type', 'Durée (s)'],
    triggerHeader: 'Déclencheur',
    types: {
      cigarette: 'Cigarette',
      resisted: 'Envie surmontée',
      smoked: 'Envie puis cigarette',
      smokeFree: 'Journée sans cigarette',
    },
  },
};

/**
 * A cell that matches gets a leading apostrophe, so that a spreadsheet does not run it as a formula.
 * Apostrophes that are already there match too, which makes the escape reversible.
 */
export const FORMULA_PATTERN = /^'*[=+\-@]/;

export function unescapeFormula(cell: string): string {
  return FORMULA_PATTERN.test(cell) ? cell.replace(/^'/, '') : cell;
}
