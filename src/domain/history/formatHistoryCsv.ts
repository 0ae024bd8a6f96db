/** Writes the log as CSV, one row per entry, for spreadsheets and for `parseCalandoCsv`. */
import Papa from 'papaparse';
import { getUtcMidnight } from '../calendar';
import type { DeviceLocale } from '../locale';
import type { DayKey, EntrySet, Language } from '../model';
import type { LabeledTrigger } from '../triggers';
import { getUtcOffsetMs } from '../utcOffset';
import { CSV_VOCABULARY, FORMULA_PATTERN, type CsvEntryType } from './calandoCsv';

interface CsvOptions {
  triggers: LabeledTrigger[];
  language: Language;
  locale: Pick<DeviceLocale, 'languageTag' | 'regionCode'>;
  timeZone: string;
}

interface CsvEntry {
  type: CsvEntryType;
  dayKey: DayKey;
  /** Absent for a backfilled cigarette and for a smoke-free day. */
  timestamp?: number;
  durationSec?: number;
  triggerIds?: string[];
}

/** Excel reads a file without it in a legacy encoding, which breaks accents. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Spreadsheets expect semicolons where the decimal mark is a comma, and in Switzerland. */
function getDelimiter({ languageTag, regionCode }: CsvOptions['locale']): string {
  const hasDecimalComma = new Intl.NumberFormat(languageTag).format(0.5).includes(',');
  return hasDecimalComma || regionCode === 'CH' ? ';' : ',';
}

function listCsvEntries({ cigarettes, cravings, smokeFreeDays }: EntrySet): CsvEntry[] {
  const smokedDays = new Set(cigarettes.map(({ dayKey }) => dayKey));
  const entries: CsvEntry[] = [
    ...smokeFreeDays
      .filter((dayKey) => !smokedDays.has(dayKey))
      .map((dayKey) => ({ type: 'smokeFree' as const, dayKey })),
    ...cravings.map(({ outcome, dayKey, startedAt, durationSec }) => ({
      type: outcome,
      dayKey,
      timestamp: startedAt,
      durationSec,
    })),
    ...cigarettes.map(({ source, dayKey, smokedAt, triggerIds }) => ({
      type: 'cigarette' as const,
      dayKey,
      timestamp: source === 'backfilled' ? undefined : smokedAt,
      triggerIds,
    })),
  ];
  return entries.sort((left, right) =>
    left.dayKey === right.dayKey
      ? (left.timestamp ?? 0) - (right.timestamp ?? 0)
      : getUtcMidnight(left.dayKey) - getUtcMidnight(right.dayKey),
  );
}

/** `HH:mm:ss` and `UTC+01:00`. The offset distinguishes the two occurrences of a repeated hour. */
function formatTimeCells(timestamp: number, timeZone: string): string[] {
  const offsetMs = getUtcOffsetMs(timestamp, timeZone);
  const time = new Date(timestamp + offsetMs).toISOString().slice(11, 19);
  const offset = new Date(Math.abs(offsetMs)).toISOString().slice(11, 16);
  return [time, `UTC${offsetMs < 0 ? '-' : '+'}${offset}`];
}

export function formatHistoryCsv(entrySet: EntrySet, options: CsvOptions): string {
  const { triggers, language, locale, timeZone } = options;
  const { headers, triggerHeader, types } = CSV_VOCABULARY[language];
  const labelById = new Map(triggers.map(({ id, label }) => [id, label]));
  const triggerColumnCount = entrySet.cigarettes.reduce(
    (maximum, { triggerIds }) => Math.max(maximum, triggerIds.length),
    1,
  );
  const triggerHeaders = Array.from(
    { length: triggerColumnCount },
    (_, index) => `${triggerHeader} ${index + 1}`,
  );
  const data = listCsvEntries(entrySet).map((entry) => [
    entry.dayKey,
    ...(entry.timestamp === undefined ? ['', ''] : formatTimeCells(entry.timestamp, timeZone)),
    types[entry.type],
    entry.durationSec,
    ...(entry.triggerIds ?? []).map((triggerId) => labelById.get(triggerId)),
  ]);
  const csv = Papa.unparse(
    { fields: [...headers, ...triggerHeaders], data },
    { delimiter: getDelimiter(locale), escapeFormulae: FORMULA_PATTERN },
  );
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}
