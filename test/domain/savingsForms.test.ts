import { listDays } from '../../src/domain/calendar';
import { summarizeDays } from '../../src/domain/daySummary';
import { sumDays } from '../../src/domain/dayTotals';
import type { SavingsPeriod } from '../../src/domain/model';
import {
  applySavingsEdit,
  listChangedPeriods,
  type SavingsEdit,
} from '../../src/domain/savingsForms';
import { buildContext, buildCounts } from '../support/summaryContext';

const march: SavingsPeriod = {
  startDay: '2026-03-01',
  baselinePerDay: 20,
  packSize: 20,
  packPriceCents: 1600,
};
const april = { ...march, startDay: '2026-04-01', packPriceCents: 1800 };

/** The savings of 30 days of 10 avoided cigarettes, after `edit` on the next day. */
function sumPastSavings(edit: SavingsEdit): number {
  const range = { startDay: '2026-03-01', endDay: '2026-03-30' };
  const counts = listDays(range).map((dayKey) => buildCounts(dayKey, 10));
  const savingsPeriods = applySavingsEdit([march], edit, '2026-03-31');
  const context = { ...buildContext('2026-03-01', '2026-03-31'), savingsPeriods };
  return sumDays(summarizeDays(range, counts, context), 'savedCents');
}

test('30 days of 10 avoided at 16.00 stay 240.00 after the price becomes 18.00', () => {
  expect(sumPastSavings({ packPriceCents: 1800, scope: 'fromToday' })).toBe(24_000);
});

test('correcting the price to 18.00 from the start makes them 270.00', () => {
  expect(sumPastSavings({ packPriceCents: 1800, scope: 'fromStart' })).toBe(27_000);
});

test('an edit from today adds a period that keeps the other fields', () => {
  expect(
    applySavingsEdit([march], { packPriceCents: 1800, scope: 'fromToday' }, '2026-04-01'),
  ).toEqual([march, april]);
});

test('a second edit on one day replaces the period of that day', () => {
  expect(
    applySavingsEdit([march, april], { baselinePerDay: 25, scope: 'fromToday' }, '2026-04-01'),
  ).toEqual([march, { ...april, baselinePerDay: 25 }]);
});

test('reverting an edit on the same day removes its period', () => {
  expect(
    applySavingsEdit([march, april], { packPriceCents: 1600, scope: 'fromToday' }, '2026-04-01'),
  ).toEqual([march]);
});

test('correcting the pack size from the start keeps the price history', () => {
  const edit = { packSize: 25, packPriceCents: 1800, scope: 'fromStart' } as const;

  expect(applySavingsEdit([march, april], edit, '2026-05-01')).toEqual([
    { ...march, packSize: 25 },
    { ...april, packSize: 25 },
  ]);
});

test('periods that a correction makes equal are merged', () => {
  expect(
    applySavingsEdit([march, april], { packPriceCents: 1700, scope: 'fromStart' }, '2026-05-01'),
  ).toEqual([{ ...march, packPriceCents: 1700 }]);
});

describe('with unchanged values', () => {
  const may = { ...april, startDay: '2026-05-01', packSize: 25 };
  const pack = { packSize: 25, packPriceCents: 1800 };

  test('an edit from today changes nothing', () => {
    expect(
      applySavingsEdit([march, april, may], { ...pack, scope: 'fromToday' }, '2026-05-02'),
    ).toEqual([march, april, may]);
  });

  test('an edit from the start corrects the latest change and keeps the earlier ones', () => {
    expect(
      applySavingsEdit([march, april, may], { ...pack, scope: 'fromStart' }, '2026-05-02'),
    ).toEqual([
      { ...march, packSize: 25 },
      { ...april, packSize: 25 },
    ]);
  });

  test('an edit from the start skips a later change of another form', () => {
    const june = { ...april, startDay: '2026-06-01', baselinePerDay: 30 };
    const edit = { packSize: 20, packPriceCents: 1800, scope: 'fromStart' } as const;

    expect(applySavingsEdit([march, april, june], edit, '2026-06-02')).toEqual([
      { ...march, packPriceCents: 1800 },
      june,
    ]);
  });

  test('an edit from the start changes nothing when its fields never changed', () => {
    expect(
      applySavingsEdit([march, april], { baselinePerDay: 20, scope: 'fromStart' }, '2026-05-02'),
    ).toEqual([march, april]);
  });
});

test('an edit from a day before the latest period is refused', () => {
  expect(() =>
    applySavingsEdit([march, april], { packSize: 25, scope: 'fromToday' }, '2026-03-31'),
  ).toThrow(expect.objectContaining({ code: 'clockSetBack' }));
});

test('the history of the baseline omits a change of price', () => {
  expect(listChangedPeriods([march, april], ['baselinePerDay'])).toEqual([march]);
});
