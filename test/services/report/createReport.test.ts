import type { Backup } from '../../../src/domain/backup/Backup';
import type { Language, Trigger } from '../../../src/domain/model';
import { createFormatters } from '../../../src/i18n/createFormatters';
import { createI18n } from '../../../src/i18n/createI18n';
import { labelTriggers } from '../../../src/i18n/labelTriggers';
import { createReport } from '../../../src/services/report/createReport';
import { replaceWithBackup } from '../../../src/services/storage/backupStorage';
import { createRepository } from '../../../src/services/storage/Repository';
import { BACKUP_FIXTURE } from '../../support/backupFixture';
import { TestDatabase } from '../../support/TestDatabase';

const TIME_ZONE = 'Europe/Paris';
const LOCALE = {
  languageTag: 'en-GB',
  languageCodes: ['en'],
  regionCode: 'GB',
  uses24HourClock: true,
  firstWeekday: 1,
};

async function renderBackup(
  changes: Partial<Backup> = {},
  todayKey = '2026-03-12',
  language: Language = 'en',
) {
  const backup = { ...BACKUP_FIXTURE, ...changes };
  const { t } = createI18n(language);
  const repository = createRepository(() => Promise.resolve(new TestDatabase()));
  await repository.runTransaction((database) => replaceWithBackup(database, backup, TIME_ZONE));
  const report = await repository.runQuery((database) =>
    createReport(database, {
      period: 'all',
      context: { ...backup, todayKey },
      triggers: labelTriggers(backup.triggers, t),
      firstWeekday: 1,
      t,
      formatters: createFormatters({
        language,
        locale: LOCALE,
        currency: 'EUR',
        timeZone: TIME_ZONE,
        todayKey,
      }),
    }),
  );
  const text = report.html.replace(/<head>.*<\/head>|<[^>]+>/gs, ' ').replace(/\s+/g, ' ');
  return { ...report, text };
}

/** One cigarette per label, each with its own custom trigger. */
function createTaggedLog(labels: string[]): Partial<Backup> {
  const customTriggers = labels.map((customLabel, index): Trigger => ({
    id: `custom${index}`,
    builtIn: false,
    customLabel,
    archived: true,
    copingPlan: null,
  }));
  return {
    triggers: customTriggers,
    cigarettes: customTriggers.map(({ id }) => ({
      ...BACKUP_FIXTURE.cigarettes[0]!,
      id,
      triggerIds: [id],
    })),
    cravings: [],
  };
}

test.each([
  ['the period', '2 March 2026 to 12 March 2026'],
  ['the baseline at the start', 'Cigarettes a day before starting 20'],
  ['the average of completed days', 'Daily average over this period 0.8'],
  ['the quota of today', 'Today’s goal 18'],
  ['the active plan', 'started on 9 March 2026: from 18 cigarettes a day to 4, over 10 weeks.'],
  [
    'a row per week, up to yesterday',
    '8 March 2026 0.7 19.3 3 3 9 March 2026 – 11 March 2026 1 18 1 1',
  ],
  ['the trigger ranking', 'Coffee 1 33% Énervement 1 33% Stress 1 33% Voiture 🚗 1 33%'],
  ['both craving outcomes', 'Overcome 1 Followed by a cigarette 2 Share overcome 33%'],
  ['the unlogged count', '5 days of 11 have no entry.'],
  ['the unlogged dates', 'Dates: 3 March 2026 · 7 March 2026 – 10 March 2026'],
  ['the health notice', 'Not a medical device.'],
])('states %s', async (_title, expectedText) => {
  expect((await renderBackup()).text).toContain(expectedText);
});

test('is written and named in French when the app is', async () => {
  const { name, text } = await renderBackup({}, '2026-03-12', 'fr');
  expect(name).toBe('calando-rapport-2026-03-12.pdf');
  expect(text).toContain('Moyenne par jour sur la période 0,8');
});

test('omits reasons and coping plans', async () => {
  expect((await renderBackup()).text).not.toMatch(/Courir|Léa/);
});

test('escapes a custom trigger label', async () => {
  const { html } = await renderBackup(createTaggedLog(['<img src="x"> & co']));
  expect(html).toContain('&#60;img src=&#34;x&#34;&#62; &#38; co');
  expect(html).not.toContain('<img');
});

test('lists 30 triggers and counts the others', async () => {
  const labels = Array.from({ length: 33 }, (_, index) => `Label ${index}`);
  const { text } = await renderBackup(createTaggedLog(labels));
  expect(text.match(/Label \d+/g)).toHaveLength(30);
  expect(text).toContain('3 less frequent triggers are not listed.');
});

test('lists the last 14 weeks of a long history', async () => {
  const { html, text } = await renderBackup({}, '2036-03-12');
  expect(html.match(/<tr>/g)).toHaveLength(15);
  expect(text).toContain('The chart covers the whole period, and the table its last 14 weeks.');
});

test('explains each empty section on the first day', async () => {
  const { text } = await renderBackup(
    { cigarettes: [], cravings: [], smokeFreeDays: [] },
    '2026-03-02',
  );
  expect(text).toMatch(
    /no average yet.*No trigger was logged.*No craving was logged.*No day is missing/,
  );
});
