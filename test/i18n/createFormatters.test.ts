import { createDeviceLocale } from '../../dev/fakes/FakeDevice';
import { resolveLanguage } from '../../src/domain/locale';
import type { Language } from '../../src/domain/model';
import { createFormatters } from '../../src/i18n/createFormatters';

function createTestFormatters(language: Language, languageTag: string) {
  const locale = createDeviceLocale(languageTag);
  const calendar = { timeZone: 'Europe/Paris', todayKey: '2026-03-10' };
  return createFormatters({ language, locale, currency: 'EUR', ...calendar });
}

test('money follows the device locale, whatever the language of the app', () => {
  expect(createTestFormatters('en', 'fr-FR').formatMoney(1250)).toBe('12,50\u00a0€');
});

test('a date follows the language of the app and the region of the device', () => {
  expect(createTestFormatters('en', 'es-US').formatLongDay('2026-03-10')).toBe('Tuesday, March 10');
});

test('a date of another year includes the year', () => {
  expect(createTestFormatters('en', 'en-GB').formatDayAndMonth('2025-12-31')).toBe(
    '31 December 2025',
  );
});

test('French writes the first of a month as an ordinal', () => {
  expect(createTestFormatters('fr', 'fr-FR').formatLongDay('2026-03-01')).toBe(
    'Dimanche 1er\u00a0mars',
  );
});

test('French keeps a day and its month on one line', () => {
  expect(createTestFormatters('fr', 'fr-FR').formatFullDate('2026-03-21')).toBe(
    '21\u00a0mars 2026',
  );
});

test.each([
  ['en-GB', /^00:05$/],
  ['en-US', /^12:05\sAM$/],
])('a time follows the clock setting of a %s phone', (languageTag, expected) => {
  const timestamp = Date.parse('2026-03-10T00:05+01:00');
  expect(createTestFormatters('en', languageTag).formatTime(timestamp)).toMatch(expected);
});

test.each([
  [['de', 'fr', 'en'], 'fr'],
  [['de'], 'en'],
])('the system language of a phone with %j is %s', (languageCodes, expected) => {
  const locale = { ...createDeviceLocale('de-CH'), languageCodes };
  expect(resolveLanguage('system', locale)).toBe(expected);
});
