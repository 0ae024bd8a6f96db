import { createI18n } from '../../src/i18n/createI18n';
import { en } from '../../src/i18n/en';
import { fr } from '../../src/i18n/fr';

function listTexts(node: object | string, key = ''): [key: string, text: string][] {
  return typeof node === 'string'
    ? [[key, node]]
    : Object.entries(node).flatMap(([name, child]) => listTexts(child, `${key}.${name}`));
}

/** `count` also selects the plural form, so one language may leave it out of the text. */
function listPlaceholders(translations: object) {
  return Object.fromEntries(
    listTexts(translations).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{(?!count}})\w+}}/g))].sort(),
    ]),
  );
}

function findTexts(translations: object, pattern: RegExp) {
  return listTexts(translations).filter(([, text]) => pattern.test(text));
}

test('French has the same keys and placeholders as English', () => {
  expect(listPlaceholders(fr)).toEqual(listPlaceholders(en));
});

test('French has a no-break space before high punctuation', () => {
  expect(findTexts(fr, /[^\u00a0\u202f][?!;»]|[^\u00a0\u202f]:(\s|$)|«[^\u00a0\u202f]/)).toEqual(
    [],
  );
});

test('French keeps a number on the line of its unit', () => {
  expect(findTexts(fr, /(\d|}}) (min|h|Mo|jours?|semaines?|mois|000)\b/)).toEqual([]);
});

test('apostrophes are typographic', () => {
  expect(findTexts({ en, fr }, /'/)).toEqual([]);
});

test('no text judges the user', () => {
  expect(findTexts({ en, fr }, /\b(fail|relapse|streak)|échec|rechute/i)).toEqual([]);
});

test('French uses the singular for 0', () => {
  expect(createI18n('fr').t('today.countCaption', { count: 0 })).toBe('cigarette aujourd’hui');
});

test('English uses the plural for 0', () => {
  expect(createI18n('en').t('today.countCaption', { count: 0 })).toBe('cigarettes today');
});
