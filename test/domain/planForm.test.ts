import {
  getPlanFormDefaults,
  planFormSchema,
  previewQuotas,
  shouldReplan,
} from '../../src/domain/planForm';
import { buildPlan } from '../support/summaryContext';

const history = { plans: [buildPlan('2026-03-02')], pauses: [] };

describe('getPlanFormDefaults', () => {
  test.each([
    ['the first day', '2026-03-02', '20', '8'],
    ['day 28', '2026-03-30', '10', '4'],
    ['day 29, with the weeks rounded up', '2026-03-31', '10', '4'],
    ['the last week, with at least 2 weeks', '2026-04-25', '1', '2'],
    ['an ended plan', '2026-06-01', '0', '2'],
  ])(
    'prefills the quota and the remaining weeks on %s',
    (_, todayKey, baselinePerDay, weekCount) => {
      expect(getPlanFormDefaults(history, todayKey)).toEqual({
        baselinePerDay,
        weekCount,
        targetPerDay: '0',
      });
    },
  );

  test('paused days still remain', () => {
    const pauses = [{ startDay: '2026-03-10', dayCount: 7 }];

    expect(getPlanFormDefaults({ ...history, pauses }, '2026-03-30').weekCount).toBe('5');
  });

  test('a start value below the target lowers the target', () => {
    const plans = [buildPlan('2026-03-02', { targetPerDay: 10 })];

    expect(getPlanFormDefaults({ plans, pauses: [] }, '2026-03-02', 6)).toEqual({
      baselinePerDay: '6',
      weekCount: '8',
      targetPerDay: '6',
    });
  });
});

describe('planFormSchema', () => {
  test.each([0, 5, 100])('accepts maintenance at %i', (count) => {
    const values = { baselinePerDay: String(count), weekCount: '2', targetPerDay: String(count) };

    expect(planFormSchema.parse(values)).toEqual({
      baselinePerDay: count,
      targetPerDay: count,
      lengthDays: 14,
    });
  });

  test.each([
    ['targetPerDay', '6', 'targetAboveStart'],
    ['targetPerDay', '', 'wholeNumber'],
    ['baselinePerDay', '101', 'wholeNumber'],
    ['baselinePerDay', '2.5', 'wholeNumber'],
    ['weekCount', '1', 'wholeNumber'],
    ['weekCount', '27', 'wholeNumber'],
  ])('refuses %s "%s" with %s', (field, text, message) => {
    const values = { baselinePerDay: '5', weekCount: '4', targetPerDay: '0', [field]: text };

    expect(planFormSchema.safeParse(values).error?.issues).toMatchObject([
      { path: [field], message },
    ]);
  });
});

describe('shouldReplan', () => {
  const unchanged = { baselinePerDay: 10, targetPerDay: 0, lengthDays: 28 };

  test('is false for the defaults', () => {
    expect(shouldReplan(history, '2026-03-31', unchanged)).toBe(false);
  });

  test.each([{ baselinePerDay: 11 }, { targetPerDay: 1 }, { lengthDays: 35 }])(
    'is true for %j',
    (change) => {
      expect(shouldReplan(history, '2026-03-31', { ...unchanged, ...change })).toBe(true);
    },
  );

  test('is true for the defaults of an ended plan', () => {
    expect(
      shouldReplan(history, '2026-04-27', { baselinePerDay: 0, targetPerDay: 0, lengthDays: 14 }),
    ).toBe(true);
  });
});

describe('previewQuotas', () => {
  test('unchanged values preview the running plan, whose next step is tomorrow', () => {
    const parameters = { baselinePerDay: 20, targetPerDay: 0, lengthDays: 56 };

    expect(previewQuotas(history, '2026-03-04', parameters)).toEqual({
      todayQuota: 20,
      tomorrowQuota: 19,
    });
  });

  test('changed values preview the new plan', () => {
    const parameters = { baselinePerDay: 30, targetPerDay: 2, lengthDays: 14 };

    expect(previewQuotas(history, '2026-03-04', parameters)).toEqual({
      todayQuota: 30,
      tomorrowQuota: 28,
    });
  });
});
