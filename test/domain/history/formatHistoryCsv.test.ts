import fc from 'fast-check';
import { getDayKey } from '../../../src/domain/calendar';
import { formatHistoryCsv } from '../../../src/domain/history/formatHistoryCsv';
import type { Cigarette, EntrySet, Language, Trigger } from '../../../src/domain/model';
import { createI18n } from '../../../src/i18n/createI18n';
import { labelTriggers } from '../../../src/i18n/labelTriggers';
import { IMPORT_CLOCK, parseText, planText } from '../../support/historyFiles';

const { timeZone } = IMPORT_CLOCK;
const CUSTOM_LABELS = ['=1+1', '+33', '-5°', '@home', "'=quoted", 'a, "b"; c | d', 'Métro', '🌧️'];
const COMMON_FIELDS = { archived: false, copingPlan: null };
const BUILT_IN_TRIGGERS = (['coffee', 'afterMeal'] as const).map((id): Trigger => ({
  ...COMMON_FIELDS,
  id,
  builtIn: true,
  labelKey: id,
}));
const TRIGGERS = BUILT_IN_TRIGGERS.concat(
  CUSTOM_LABELS.map((id) => ({ ...COMMON_FIELDS, id, builtIn: false, customLabel: id })),
);
const TRANSLATORS = { en: createI18n('en').t, fr: createI18n('fr').t };

function formatCsv(
  entries: Partial<EntrySet>,
  language: Language = 'en',
  languageTag: string = language,
  triggers = TRIGGERS,
): string {
  return formatHistoryCsv(
    { cigarettes: [], cravings: [], smokeFreeDays: [], ...entries },
    {
      triggers: labelTriggers(triggers, TRANSLATORS[language]),
      language,
      locale: { languageTag, regionCode: languageTag.split('-')[1] ?? null },
      timeZone,
    },
  );
}

function createCigarette(
  instant: string | number,
  triggerIds: string[] = [],
  source: Cigarette['source'] = 'tap',
): Cigarette {
  const smokedAt = new Date(instant).getTime();
  const dayKey = getDayKey(smokedAt, timeZone);
  return { id: '', smokedAt, dayKey, source, triggerIds, createdAt: smokedAt };
}

function createCraving(instant: string | number, outcome: 'resisted' | 'smoked') {
  const { smokedAt, dayKey } = createCigarette(instant);
  return { id: '', startedAt: smokedAt, dayKey, durationSec: 95, outcome, cigaretteId: null };
}

const ENTRIES: EntrySet = {
  cigarettes: [
    createCigarette('2025-05-12T12:00+02:00', [], 'backfilled'),
    createCigarette('2025-05-14T00:10:05.678+02:00', ['coffee', 'Métro']),
  ],
  cravings: [createCraving('2025-05-13T18:00+02:00', 'resisted')],
  smokeFreeDays: ['2025-05-13'],
};

test('writes one row per entry in date order, in English', () => {
  expect(formatCsv(ENTRIES).split('\r\n')).toEqual([
    '\uFEFFDate,Time,Time zone,Type,Duration (s),Trigger 1,Trigger 2',
    '2025-05-12,,,Cigarette,,,',
    '2025-05-13,,,Smoke-free day,,,',
    '2025-05-13,18:00:00,UTC+02:00,Craving overcome,95,,',
    '2025-05-14,00:10:05,UTC+02:00,Cigarette,,Coffee,Métro',
    '',
  ]);
});

test('writes French headers, types and triggers', () => {
  const lines = formatCsv(ENTRIES, 'fr').split('\r\n');
  expect([lines[0], lines[4]]).toEqual([
    '\uFEFFDate;Heure;Fuseau horaire;Type;Durée (s);Déclencheur 1;Déclencheur 2',
    '2025-05-14;00:10:05;UTC+02:00;Cigarette;;Café;Métro',
  ]);
});

test.each([
  ['en-US', 'Date,Time'],
  ['de-DE', 'Date;Time'],
  ['en-CH', 'Date;Time'],
])('uses the separator of spreadsheets in %s', (languageTag, header) => {
  expect(formatCsv(ENTRIES, 'en', languageTag)).toContain(header);
});

test.each(['=1+1', '+33', '-5°', '@home'])('the label %s stays text', (label) => {
  const cigarettes = [createCigarette('2025-05-12T08:00Z', [label])];
  expect(formatCsv({ cigarettes })).toContain(`,"'${label}"`);
});

test('the file keeps its instants in another time zone', () => {
  const { records } = parseText(formatCsv(ENTRIES), 'America/Toronto');
  expect(records.at(-1)).toMatchObject({
    timestamp: Date.parse('2025-05-14T00:10:05+02:00'),
    dayKey: '2025-05-13',
  });
});

describe('round trip', () => {
  // The hours around the end of summer time, when 02:00 to 03:00 occurs twice.
  const instants = fc
    .integer({ min: -40 * 3600, max: 40 * 3600 })
    .map((seconds) => Date.parse('2025-10-26T01:00Z') + seconds * 1000);
  const cigarettes = fc
    .tuple(
      instants,
      fc.subarray(TRIGGERS.map(({ id }) => id)),
      fc.constantFrom('tap' as const, 'backfilled' as const),
    )
    .map((fields) => createCigarette(...fields));
  const cravings = fc
    .tuple(instants, fc.constantFrom('resisted' as const, 'smoked' as const))
    .map((fields) => createCraving(...fields));
  const entrySets = fc.record({
    cigarettes: fc.array(cigarettes, { minLength: 1 }),
    cravings: fc.array(cravings),
    smokeFreeDays: fc.subarray(['2025-10-20', '2025-10-26', '2025-10-30']),
  });
  const languages = fc.constantFrom<Language>('en', 'fr');

  test('importing an export into an empty log reproduces the export', () => {
    const property = fc.property(entrySets, languages, (entries, language) => {
      const csv = formatCsv(entries, language);
      const { added, newTriggers } = planText(csv);
      expect(formatCsv(added, language, language, [...BUILT_IN_TRIGGERS, ...newTriggers])).toBe(
        csv,
      );
    });
    fc.assert(property, { seed: 1 });
  });

  test('importing an export into its own log adds nothing', () => {
    const property = fc.property(entrySets, languages, (entries, language) => {
      const { added } = planText(formatCsv(entries, language), entries, TRIGGERS);
      expect(added).toEqual({ cigarettes: [], cravings: [], smokeFreeDays: [] });
    });
    fc.assert(property, { seed: 2 });
  });
});
