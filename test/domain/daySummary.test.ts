import {
  clipRange,
  getHistoryStartDay,
  isOverQuota,
  isWithinQuota,
  summarizeDay,
  summarizeDays,
  summarizeLoggedDays,
} from '../../src/domain/daySummary';
import { buildContext, buildCounts } from '../support/summaryContext';

const context = buildContext('2026-03-01', '2026-03-10');

function summarizeCount(...parameters: Parameters<typeof buildCounts>) {
  return summarizeDay(parameters[0], buildCounts(...parameters), context);
}

test('a past day without a row is unlogged, not smoke-free, and saves nothing', () => {
  expect(summarizeDay('2026-03-05', undefined, context)).toMatchObject({
    isLogged: false,
    isSmokeFree: false,
    isCompleted: false,
    savedCents: 0,
    quota: 19,
  });
});

test('a confirmed zero day is smoke-free and saves 12.00', () => {
  expect(summarizeCount('2026-03-05', 0, { hasSmokeFreeRow: true })).toMatchObject({
    isSmokeFree: true,
    savedCents: 1200,
  });
});

test('a day with only a craving is logged but not called smoke-free', () => {
  expect(summarizeCount('2026-03-05', 0, { resistedCount: 1 })).toMatchObject({
    isLogged: true,
    isSmokeFree: false,
  });
});

test('a confirmed day onto which a cigarette has moved is not smoke-free', () => {
  expect(summarizeCount('2026-03-05', 1, { hasSmokeFreeRow: true }).isSmokeFree).toBe(false);
});

test('today counts without a row, but is not completed', () => {
  expect(summarizeDay('2026-03-10', undefined, context)).toMatchObject({
    isLogged: true,
    isCompleted: false,
    savedCents: 1200,
  });
});

test('the onboarding day has savings but is not completed', () => {
  expect(summarizeCount('2026-03-01', 5)).toMatchObject({ isCompleted: false, savedCents: 900 });
});

test('a day before the first plan has its count, no quota and no savings', () => {
  expect(summarizeCount('2026-02-28', 5)).toMatchObject({
    smokedCount: 5,
    quota: null,
    avoidedCount: 0,
    savedCents: 0,
  });
});

test.each([
  { dayKey: '2026-03-05', count: 19, isWithin: true, isOver: false },
  { dayKey: '2026-03-05', count: 20, isWithin: false, isOver: true },
  { dayKey: '2026-02-28', count: 30, isWithin: false, isOver: false },
])('$count on $dayKey: within $isWithin, over $isOver', ({ dayKey, count, isWithin, isOver }) => {
  const day = summarizeCount(dayKey, count);

  expect([isWithinQuota(day), isOverQuota(day)]).toEqual([isWithin, isOver]);
});

test('an unlogged day is not within its quota', () => {
  expect(isWithinQuota(summarizeDay('2026-03-05', undefined, context))).toBe(false);
});

test('summarizeDays includes the gaps of a range', () => {
  const range = { startDay: '2026-03-07', endDay: '2026-03-10' };

  const days = summarizeDays(range, [buildCounts('2026-03-08', 3)], context);

  expect(days.map(({ isLogged }) => isLogged)).toEqual([false, true, false, true]);
});

test('summarizeLoggedDays skips gaps and later days, and always has today', () => {
  const dayCounts = [buildCounts('2026-03-02', 3), buildCounts('2026-03-11', 3)];

  const days = summarizeLoggedDays(dayCounts, context);

  expect(days.map(({ dayKey }) => dayKey)).toEqual(['2026-03-02', '2026-03-10']);
});

test.each([
  [null, '2026-03-01'],
  ['2026-03-04', '2026-03-01'],
  ['2026-02-20', '2026-02-20'],
])('with a first entry on %s, history starts on %s', (firstEntryDay, expectedDay) => {
  expect(getHistoryStartDay(firstEntryDay, context)).toBe(expectedDay);
});

test('history starts today when the clock is set before the first plan', () => {
  expect(getHistoryStartDay(null, buildContext('2026-03-01', '2026-02-10'))).toBe('2026-02-10');
});

test.each([
  ['2026-03-06', '2026-03-06'],
  ['2026-03-01', '2026-03-04'],
])('a range from 4 March clipped to %s starts on %s', (historyStartDay, startDay) => {
  const range = { startDay: '2026-03-04', endDay: '2026-03-10' };

  expect(clipRange(range, historyStartDay)).toEqual({ startDay, endDay: '2026-03-10' });
});
