/** Recognizes the columns of a table by their English or French headers. */
import { foldWords, MAX_VALUE_LENGTH } from './cellText';
import { HistoryFileError } from './HistoryFileError';

/** The patterns of a role are in order of priority: `Date` wins over `Day`, which may be a weekday. */
const HEADER_PATTERNS = {
  date: [
    /^dates?( (and |et )?(time|heure)| du jour)?$/,
    /^(datetime|timestamp|horodatage|horodateur|(smoked|created) ?at|when|quand)$/,
    /^(days?|jours?|journee)$/,
  ],
  time: [/^(time|time of day|time smoked|hours?|heures?|horaire)( \d+)?$/],
  count: [
    /^((nombre|nbre|nb|number|num|no|total|daily) (de |of )?)?(cigarettes?|cigs?|clopes?|smokes)( ?(fumees?|smoked|count|per|par|a|day|jour))*$/,
    /^(count|daily count|quantity|qty|smoked|nombre|nbre|nb|quantite|qte|fumees?|consommation)$/,
    /^(number|amount|total|value|valeur)$/,
  ],
  type: [/^type$/],
  meridiem: [/^(am ?pm|meridiem)$/],
  utcOffset: [/^(time ?zone|utc offset|fuseau( horaire)?)$/],
  duration: [/^(duration|duree)$/],
  outcome: [
    /^(is ?)?(resisted|resiste|outcome|resultat|held on|tenu bon|gave in|craque)$/,
    /^did (i|you) (smoke|resist)$/,
  ],
};
const TRIGGER_PATTERN = /^(triggers?|declencheurs?|reasons?|raisons?|causes?|motifs?)( \d+)?$/;

/** A note such as `(dd/mm/yyyy)` is dropped, unless it changes what the values mean. */
const HEADER_NOTE_PATTERN = /[([](?!.*(utc|gmt|week|semaine)).*/i;

/** The only notes that a count header may have. Any other could mean packs, a quota or a sum. */
const COUNT_NOTE_WORD_PATTERN =
  /^(\d*|count|number|nombre|nb|n|qty|total|units?|unites?|approx|environ|per|par|a|day|daily|jour|smoked|fumees?|cig[a-z]*)$/;

type ColumnRole = keyof typeof HEADER_PATTERNS;

export function foldHeader(header: string): string {
  return foldWords(header.slice(0, MAX_VALUE_LENGTH).replace(HEADER_NOTE_PATTERN, ''));
}

function listMatchingIndexes(headers: string[], pattern: RegExp): number[] {
  return headers.flatMap((header, index) => (pattern.test(foldHeader(header)) ? [index] : []));
}

function hasUnknownCountNote(header: string): boolean {
  const [note = ''] = HEADER_NOTE_PATTERN.exec(header.slice(0, MAX_VALUE_LENGTH)) ?? [];
  return foldWords(note)
    .split(' ')
    .some((word) => !COUNT_NOTE_WORD_PATTERN.test(word));
}

function listRoleIndexes(headers: string[], role: ColumnRole): number[] {
  const candidates = headers.map((header) =>
    role === 'count' && hasUnknownCountNote(header) ? '' : header,
  );
  const matches = HEADER_PATTERNS[role].map((pattern) => listMatchingIndexes(candidates, pattern));
  return matches.find((indexes) => indexes.length > 0) ?? [];
}

/** Throws when two columns fit `role` equally well. */
export function findColumnIndex(headers: string[], role: ColumnRole): number | undefined {
  const [index, otherIndex] = listRoleIndexes(headers, role);
  if (index !== undefined && otherIndex !== undefined) {
    throw new HistoryFileError('ambiguousColumns', {
      value: headers[index],
      otherValue: headers[otherIndex],
    });
  }
  return index;
}

export function listTriggerIndexes(headers: string[]): number[] {
  return listMatchingIndexes(headers, TRIGGER_PATTERN);
}

export function listUnusedHeaders(
  headers: string[],
  usedIndexes: (number | undefined)[],
): string[] {
  return headers.filter((header, index) => header !== '' && !usedIndexes.includes(index));
}

/** Zero when `cells` cannot be the header row; otherwise higher with each essential column. */
export function scoreHeaderRow(cells: string[]): number {
  const hasColumn = (role: ColumnRole) => listRoleIndexes(cells, role).length > 0;
  return hasColumn('date') ? 1 + Number(hasColumn('time')) + Number(hasColumn('count')) : 0;
}
