import { listDays } from '../../src/domain/calendar';
import type { PlanPause } from '../../src/domain/model';
import { canStartPause, findRunningPause } from '../../src/domain/planPause';
import { getActiveQuota } from '../../src/domain/quota';
import { buildPlan } from '../support/summaryContext';

/** One fewer each day: 14 on 1 March, 0 on 15 March. */
const plans = [buildPlan('2026-03-01', { baselinePerDay: 14, lengthDays: 14 })];
const pause = { startDay: '2026-03-03', dayCount: 3 };

function listQuotas(pauses: PlanPause[]): number[] {
  return listDays({ startDay: '2026-03-01', endDay: '2026-03-08' }).map((dayKey) =>
    getActiveQuota({ plans, pauses }, dayKey),
  );
}

test('a pause of 3 days keeps the quota for 3 more days, then the plan resumes', () => {
  expect(listQuotas([pause])).toEqual([14, 13, 12, 12, 12, 12, 11, 10]);
});

test('a pause ended on 5 March keeps every quota up to that day', () => {
  expect(listQuotas([{ ...pause, dayCount: 2 }])).toEqual([14, 13, 12, 12, 12, 11, 10, 9]);
});

test.each([
  ['2026-03-02', undefined],
  ['2026-03-03', pause],
  ['2026-03-05', pause],
  ['2026-03-06', undefined],
])('the running pause on %s is %j', (todayKey, expectedPause) => {
  expect(findRunningPause([pause], todayKey)).toEqual(expectedPause);
});

describe('canStartPause', () => {
  test.each([
    ['before a stored pause', '2026-03-02', false],
    ['during a pause', '2026-03-05', false],
    ['on the day after a pause', '2026-03-06', true],
    ['on the last day above the target', '2026-03-17', true],
    ['once the plan has ended', '2026-03-18', false],
  ])('%s (%s) is %s', (_, todayKey, expected) => {
    expect(canStartPause({ plans, pauses: [pause] }, todayKey)).toBe(expected);
  });

  test('is false before the first plan', () => {
    expect(canStartPause({ plans, pauses: [] }, '2026-02-28')).toBe(false);
  });

  test('is false in a maintenance plan', () => {
    const maintenancePlans = [buildPlan('2026-03-01', { targetPerDay: 20 })];

    expect(canStartPause({ plans: maintenancePlans, pauses: [] }, '2026-03-02')).toBe(false);
  });
});
