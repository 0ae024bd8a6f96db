import fc from 'fast-check';
import {
  computeQuota,
  getActiveQuota,
  getDayQuota,
  getPlanEndDay,
  hasPlanEnded,
} from '../../src/domain/quota';
import { buildPlan } from '../support/summaryContext';

const plan = buildPlan('2026-03-02');
const history = { plans: [plan], pauses: [] };

const planArbitrary = fc
  .tuple(fc.nat(100), fc.nat(100), fc.integer({ min: 2, max: 26 }))
  .map(([first, second, weekCount]) => ({
    baselinePerDay: Math.max(first, second),
    targetPerDay: Math.min(first, second),
    lengthDays: weekCount * 7,
  }));
const dayIndexArbitrary = fc.integer({ min: -5, max: 200 });
const SEEDED = { seed: 20260302, numRuns: 500 };

describe('computeQuota', () => {
  test.each([
    [-1, 20],
    [0, 20],
    [1, 20],
    [3, 19],
    [28, 10],
    [55, 1],
    [56, 0],
    [400, 0],
  ])('day index %i of a plan from 20 to 0 in 56 days has quota %i', (dayIndex, expected) => {
    expect(computeQuota(plan, dayIndex)).toBe(expected);
  });

  test('is exact where dividing first would be off by one', () => {
    expect(computeQuota({ ...plan, lengthDays: 154 }, 77)).toBe(10);
  });

  test('never rises within a plan', () => {
    const property = fc.property(planArbitrary, dayIndexArbitrary, (parameters, dayIndex) => {
      const quota = computeQuota(parameters, dayIndex);
      expect(computeQuota(parameters, dayIndex + 1)).toBeLessThanOrEqual(quota);
    });
    fc.assert(property, SEEDED);
  });

  test('stays between the target and the baseline', () => {
    const property = fc.property(planArbitrary, dayIndexArbitrary, (parameters, dayIndex) => {
      const quota = computeQuota(parameters, dayIndex);
      expect(quota).toBeGreaterThanOrEqual(parameters.targetPerDay);
      expect(quota).toBeLessThanOrEqual(parameters.baselinePerDay);
    });
    fc.assert(property, SEEDED);
  });
});

describe('getDayQuota', () => {
  test('a past day keeps the quota of the plan that covered it', () => {
    const plans = [
      buildPlan('2026-03-02', { supersededAt: '2026-03-31' }),
      buildPlan('2026-03-31', { baselinePerDay: 15 }),
    ];
    const quotas = ['2026-03-30', '2026-03-31'].map((dayKey) =>
      getDayQuota({ plans, pauses: [] }, dayKey, '2026-04-10'),
    );
    expect(quotas).toEqual([10, 15]);
  });

  test('a past day before the first plan has no quota', () => {
    expect(getDayQuota(history, '2026-03-01', '2026-03-10')).toBeNull();
  });

  test('today has the first quota when the clock is set before the first plan', () => {
    expect(getDayQuota(history, '2026-02-01', '2026-02-01')).toBe(20);
  });
});

describe('with a 3-day pause from day index 2', () => {
  const pauses = [{ startDay: '2026-03-04', dayCount: 3 }];

  test('the step due on the next day comes 3 days later', () => {
    const quotas = ['2026-03-05', '2026-03-07', '2026-03-08'].map((dayKey) =>
      getActiveQuota({ plans: [plan], pauses }, dayKey),
    );
    expect(quotas).toEqual([20, 20, 19]);
  });

  test('the end day moves by 3 days', () => {
    expect(getPlanEndDay(plan, pauses)).toBe('2026-04-30');
  });

  test.each([
    ['2026-04-29', false],
    ['2026-04-30', true],
  ])('hasPlanEnded on %s is %s', (dayKey, expected) => {
    expect(hasPlanEnded(plan, pauses, dayKey)).toBe(expected);
  });

  test('a later plan ignores the pause', () => {
    expect(getPlanEndDay(buildPlan('2026-03-10'), pauses)).toBe('2026-05-05');
  });
});
