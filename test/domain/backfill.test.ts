import { getBackfillRange, getDefaultBackfillCount } from '../../src/domain/backfill';
import { summarizeDay } from '../../src/domain/daySummary';
import { buildContext, buildCounts, buildPlan } from '../support/summaryContext';

test('the range starts with the first plan, not the active one, and ends yesterday', () => {
  const plans = [buildPlan('2026-03-01', { supersededAt: '2026-03-08' }), buildPlan('2026-03-08')];

  expect(getBackfillRange({ plans, todayKey: '2026-03-10' })).toEqual({
    startDay: '2026-03-01',
    endDay: '2026-03-09',
  });
});

test.each(['2026-03-01', '2026-02-20'])('a plan of 1 March has no range on %s', (todayKey) => {
  expect(getBackfillRange(buildContext('2026-03-01', todayKey))).toBeNull();
});

test.each([
  ['an unlogged day', 19, undefined],
  ['a logged day', 7, buildCounts('2026-03-05', 7)],
  ['a smoke-free day', 0, buildCounts('2026-03-05', 0, { hasSmokeFreeRow: true })],
])('the stepper of %s starts at %i', (_, expectedCount, counts) => {
  const day = summarizeDay('2026-03-05', counts, buildContext('2026-03-01', '2026-03-10'));

  expect(getDefaultBackfillCount(day)).toBe(expectedCount);
});
