import { addDays, getTrailingRange } from '../../src/domain/calendar';
import { summarizeDays } from '../../src/domain/daySummary';
import type { AppSettings, PlanHistory } from '../../src/domain/model';
import { selectTodayNotice } from '../../src/domain/todayNotice';
import { buildContext, buildCounts, buildPlan } from '../support/summaryContext';

/** `counts` are those of the days from 1 March, the onboarding day, to yesterday. */
function getNotice(
  counts: (number | null)[],
  overrides: Partial<PlanHistory> = {},
  settings: Partial<AppSettings> = {},
) {
  const todayKey = addDays('2026-03-01', counts.length);
  const context = {
    ...buildContext('2026-03-01', todayKey),
    ...overrides,
    settings: { unloggedDismissedDay: null, paceOfferDismissedDay: null, ...settings },
  };
  const dayCounts = counts.flatMap((count, dayIndex) =>
    count === null ? [] : [buildCounts(addDays('2026-03-01', dayIndex), count)],
  );
  const range = getTrailingRange(addDays(todayKey, -1), 14);
  return selectTodayNotice(summarizeDays(range, dayCounts, context), context);
}

test('the first day has no notice', () => {
  expect(getNotice([])).toBeNull();
});

describe('unlogged days', () => {
  test('are listed from the onboarding day on', () => {
    expect(getNotice([null, 10, null])).toEqual({
      kind: 'unloggedDays',
      dayKeys: ['2026-03-01', '2026-03-03'],
    });
  });

  test('are omitted up to the dismissed day', () => {
    const notice = getNotice([null, 10, null], {}, { unloggedDismissedDay: '2026-03-01' });
    expect(notice).toEqual({ kind: 'unloggedDays', dayKeys: ['2026-03-03'] });
  });

  test('are not hidden by a dismissal made while the clock was ahead', () => {
    const notice = getNotice([10, null], {}, { unloggedDismissedDay: '2031-03-01' });
    expect(notice).toEqual({ kind: 'unloggedDays', dayKeys: ['2026-03-02'] });
  });
});

describe('a slower pace', () => {
  test('is offered after three completed days over quota', () => {
    expect(getNotice([10, 25, 25, 25])).toEqual({ kind: 'slowerPace' });
  });

  test('takes precedence over unlogged days', () => {
    expect(getNotice([10, null, 25, 25, 25])).toEqual({ kind: 'slowerPace' });
  });

  test('does not count the partial onboarding day', () => {
    expect(getNotice([25, 25, 25])).toBeNull();
  });

  test('is not offered when a day within quota interrupts the three', () => {
    expect(getNotice([10, 25, 25, 10, 25])).toBeNull();
  });

  test('is not offered again for the same plan', () => {
    const counts = [10, 25, 25, 25, 10, 25, 25, 25];
    expect(getNotice(counts, {}, { paceOfferDismissedDay: '2026-03-05' })).toBeNull();
  });

  test('is not hidden by a dismissal made while the clock was ahead', () => {
    const notice = getNotice([10, 25, 25, 25], {}, { paceOfferDismissedDay: '2031-03-01' });
    expect(notice).toEqual({ kind: 'slowerPace' });
  });

  test('is offered for the plan that followed the previous offer', () => {
    const plans = [
      buildPlan('2026-03-01', { supersededAt: '2026-03-05' }),
      buildPlan('2026-03-05'),
    ];
    const counts = [10, 25, 25, 25, 25, 25, 25];
    expect(getNotice(counts, { plans }, { paceOfferDismissedDay: '2026-03-05' })).toEqual({
      kind: 'slowerPace',
    });
  });

  test('is not offered when the clock is set before the latest plan', () => {
    const plans = [
      buildPlan('2026-03-01', { supersededAt: '2026-03-06' }),
      buildPlan('2026-03-06'),
    ];
    expect(getNotice([10, 25, 25, 25], { plans })).toBeNull();
  });

  test('is not offered during a pause', () => {
    const pauses = [{ startDay: '2026-03-04', dayCount: 7 }];
    expect(getNotice([10, 25, 25, 25], { pauses })).toBeNull();
  });
});

describe('an ended plan', () => {
  const counts = Array.from({ length: 14 }, () => 25);

  test('takes precedence over the other notices', () => {
    const plans = [buildPlan('2026-03-01', { lengthDays: 14 })];
    expect(getNotice(counts, { plans })).toEqual({ kind: 'planEnded' });
  });

  test('has no notice once its target is kept', () => {
    const plans = [buildPlan('2026-03-01', { lengthDays: 14, isTargetKept: true })];
    expect(getNotice(counts, { plans })).toBeNull();
  });
});
