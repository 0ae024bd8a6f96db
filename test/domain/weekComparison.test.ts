import { listDays } from '../../src/domain/calendar';
import { compareWeeks } from '../../src/domain/weekComparison';
import { buildContext, buildCounts } from '../support/summaryContext';

const context = buildContext('2026-02-01', '2026-03-10');

function buildDays(startDay: string, endDay: string, smokedCount: number) {
  return listDays({ startDay, endDay }).map((dayKey) => buildCounts(dayKey, smokedCount));
}

test('averages the completed days, and totals the week with today', () => {
  const dayCounts = [
    ...buildDays('2026-02-25', '2026-03-03', 16),
    ...buildDays('2026-03-04', '2026-03-09', 14),
    buildCounts('2026-03-10', 5, { resistedCount: 2 }),
  ];

  expect(compareWeeks(dayCounts, context)).toEqual({
    completedDayCount: 6,
    average: 14,
    previousAverage: 16,
    baselinePerDay: 20,
    reductionPercent: 30,
    resistedCount: 2,
    savedCents: 3060,
  });
});

test('leaves unlogged days out: 39 cigarettes over 4 logged days are 9.75 a day', () => {
  const dayCounts = [...buildDays('2026-03-04', '2026-03-06', 10), buildCounts('2026-03-09', 9)];

  expect(compareWeeks(dayCounts, context)).toMatchObject({ average: 9.75, reductionPercent: 51 });
});

test('has no average when every past day is unlogged', () => {
  expect(compareWeeks([], context)).toMatchObject({
    completedDayCount: 0,
    average: null,
    previousAverage: null,
    reductionPercent: 0,
  });
});

test('3 completed days are enough for an average', () => {
  expect(compareWeeks(buildDays('2026-03-07', '2026-03-09', 10), context).average).toBe(10);
});

test('the onboarding day is not one of the 3 completed days', () => {
  const dayCounts = buildDays('2026-03-07', '2026-03-09', 10);

  expect(compareWeeks(dayCounts, buildContext('2026-03-07', '2026-03-10'))).toMatchObject({
    completedDayCount: 2,
    average: null,
  });
});

test('has no previous average when the week before has 2 completed days', () => {
  const dayCounts = buildDays('2026-03-02', '2026-03-09', 10);

  expect(compareWeeks(dayCounts, context)).toMatchObject({ average: 10, previousAverage: null });
});

test('reports no reduction above the baseline', () => {
  const dayCounts = buildDays('2026-03-04', '2026-03-09', 25);

  expect(compareWeeks(dayCounts, context)).toMatchObject({ average: 25, reductionPercent: 0 });
});

test('reports 100% only for an average of 0', () => {
  const savingsPeriods = [{ ...context.savingsPeriods[0]!, baselinePerDay: 60 }];
  const zeroDays = buildDays('2026-03-04', '2026-03-08', 0);
  const getPercent = (lastCount: number) =>
    compareWeeks([...zeroDays, buildCounts('2026-03-09', lastCount)], {
      ...context,
      savingsPeriods,
    }).reductionPercent;

  expect([getPercent(0), getPercent(1)]).toEqual([100, 99]);
});
