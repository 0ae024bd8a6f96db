import {
  getChangedSmokedAt,
  getEditableDayRange,
  listDayEntries,
  replaceGroupTriggers,
} from '../../src/domain/dayEntries';
import type { EntrySet } from '../../src/domain/model';
import { buildCigarette, buildCigarettes, buildCraving } from '../support/entries';
import { buildPlan } from '../support/summaryContext';

function listKinds(rows: Partial<EntrySet>): string[] {
  const entrySet = { cigarettes: [], cravings: [], smokeFreeDays: [], ...rows };
  return listDayEntries('2026-03-09', entrySet).map(({ kind }) => kind);
}

test('backfilled cigarettes are one entry, above the timed entries, which are latest first', () => {
  const kinds = listKinds({
    cigarettes: [
      buildCigarette('2026-03-09T08:00+01:00'),
      ...buildCigarettes(3, '2026-03-09T12:00+01:00', { source: 'backfilled' }),
      buildCigarette('2026-03-09T20:00+01:00'),
    ],
    cravings: [buildCraving('2026-03-09T15:00+01:00')],
  });

  expect(kinds).toEqual(['backfilled', 'cigarette', 'craving', 'cigarette']);
});

test('a smoke-free row is listed only while the day has no cigarette', () => {
  const smokeFreeDays = ['2026-03-09'];
  const cigarettes = [buildCigarette('2026-03-09T08:00+01:00')];

  expect(listKinds({ smokeFreeDays })).toEqual(['smokeFree']);
  expect(listKinds({ smokeFreeDays, cigarettes })).toEqual(['cigarette']);
});

test('re-tagging a group does not spread a trigger that only some of it had', () => {
  const group = [
    buildCigarette('2026-03-09T12:00+01:00', { triggerIds: ['coffee', 'work'] }),
    buildCigarette('2026-03-09T12:00+01:00', { triggerIds: ['work'] }),
  ];

  const updatedGroup = replaceGroupTriggers(group, ['coffee', 'party']);

  expect(updatedGroup.map(({ triggerIds }) => triggerIds)).toEqual([
    ['coffee', 'party'],
    ['party'],
  ]);
});

test.each([
  ['2026-03-05', '2026-03-01', '2026-03-10'],
  ['2026-02-20', '2026-02-20', '2026-03-10'],
  ['2026-03-12', '2026-03-01', '2026-03-12'],
])('a cigarette of %s can move between %s and %s', (dayKey, startDay, endDay) => {
  const range = getEditableDayRange(dayKey, [buildPlan('2026-03-01')], '2026-03-10');

  expect(range).toEqual({ startDay, endDay });
});

test('an unchanged time leaves a cigarette in the second occurrence of a repeated hour', () => {
  const cigarette = buildCigarette('2026-10-25T02:30:45+01:00');
  const time = { dayKey: '2026-10-25', minuteOfDay: 150 };

  expect(getChangedSmokedAt(cigarette, time, 'Europe/Paris')).toBeUndefined();
});

test('the same time on another day is a new instant', () => {
  const cigarette = buildCigarette('2026-03-29T09:00+02:00');
  const time = { dayKey: '2026-03-28', minuteOfDay: 540 };

  expect(getChangedSmokedAt(cigarette, time, 'Europe/Paris')).toBe(Date.parse('2026-03-28T08:00Z'));
});
