import { hasLaterChanges, moveLaterChanges, truncatePauses } from '../../src/domain/planHistory';
import { buildContext, buildPlan } from '../support/summaryContext';

const { todayKey, ...history } = buildContext('2026-03-01', '2026-03-10');
const firstPeriod = history.savingsPeriods[0]!;
const runningPause = { startDay: '2026-03-08', dayCount: 7 };

const LATER_PLANS = [
  buildPlan('2026-03-01', { supersededAt: '2031-01-01' }),
  buildPlan('2031-01-01', { supersededAt: '2031-02-01' }),
  buildPlan('2031-02-01', { baselinePerDay: 12, isTargetKept: true }),
];
const LATER_PAUSES = [runningPause, { startDay: '2031-01-05', dayCount: 3 }];
const LATER_PERIODS = [
  firstPeriod,
  { ...firstPeriod, startDay: '2031-01-01', packPriceCents: 1500 },
];

test.each([
  ['2026-03-08', []],
  ['2026-03-10', [{ startDay: '2026-03-08', dayCount: 2 }]],
  ['2026-03-20', [runningPause]],
])('a 7-day pause from 8 March that is truncated on %s leaves %j', (endDay, expectedPauses) => {
  expect(truncatePauses([runningPause], endDay)).toEqual(expectedPauses);
});

test.each([
  ['no later row', {}, []],
  ['a later plan', { plans: LATER_PLANS }, ['plan']],
  ['a later pause', { pauses: LATER_PAUSES }, ['plan']],
  ['a later savings period', { savingsPeriods: LATER_PERIODS }, ['savings']],
])('hasLaterChanges with %s', (_, rows, expectedSubjects) => {
  const subjects = (['plan', 'savings'] as const).filter((subject) =>
    hasLaterChanges({ ...history, ...rows }, todayKey, subject),
  );
  expect(subjects).toEqual(expectedSubjects);
});

describe('moveLaterChanges', () => {
  test('starts the latest plan today and keeps the past of the running one', () => {
    const moved = moveLaterChanges(
      { ...history, plans: LATER_PLANS, pauses: LATER_PAUSES },
      todayKey,
    );

    expect(moved).toEqual({
      plans: [
        buildPlan('2026-03-01', { supersededAt: '2026-03-10' }),
        buildPlan('2026-03-10', { id: '2031-02-01', baselinePerDay: 12 }),
      ],
      pauses: [{ startDay: '2026-03-08', dayCount: 2 }],
      savingsPeriods: [firstPeriod],
    });
  });

  test('starts the latest price today and keeps the plan', () => {
    expect(moveLaterChanges({ ...history, savingsPeriods: LATER_PERIODS }, todayKey)).toEqual({
      ...history,
      savingsPeriods: [
        firstPeriod,
        { ...firstPeriod, startDay: '2026-03-10', packPriceCents: 1500 },
      ],
    });
  });

  test('starts a later pause today and keeps the past of the running one', () => {
    const { pauses } = moveLaterChanges({ ...history, pauses: LATER_PAUSES }, todayKey);

    expect(pauses).toEqual([
      { startDay: '2026-03-08', dayCount: 2 },
      { startDay: '2026-03-10', dayCount: 3 },
    ]);
  });

  test('moves the pause of the latest plan with that plan', () => {
    const pauses = [{ startDay: '2031-02-01', dayCount: 7 }];

    expect(moveLaterChanges({ ...history, plans: LATER_PLANS, pauses }, todayKey).pauses).toEqual([
      { startDay: '2026-03-10', dayCount: 7 },
    ]);
  });

  test('moves an onboarding made with the clock ahead to today', () => {
    expect(moveLaterChanges(buildContext('2031-01-01', todayKey), todayKey)).toMatchObject({
      plans: [{ startDate: '2026-03-10', supersededAt: null }],
      savingsPeriods: [{ startDay: '2026-03-10' }],
    });
  });
});
