import { addMonths, buildCalendarPage, getPageRange } from '../../src/domain/calendarPage';
import type { DayCounts } from '../../src/domain/daySummary';
import { buildContext, buildCounts } from '../support/summaryContext';

const monthRange = { startDay: '2024-01-01', endDay: '2026-03-01' };

/** March 2026, which starts on a Sunday. The plan starts on the 4th and today is the 10th. */
function buildMarch(dayCounts: DayCounts[], firstWeekday = 1) {
  const pageRange = { startDay: '2026-03-01', endDay: '2026-03-31' };
  const context = buildContext('2026-03-04', '2026-03-10');
  return buildCalendarPage({ pageRange, monthRange, dayCounts, firstWeekday }, context);
}

test('gives each day its status', () => {
  const page = buildMarch([
    buildCounts('2026-03-03', 25),
    buildCounts('2026-03-04', 20),
    buildCounts('2026-03-05', 21),
    buildCounts('2026-03-06', 0, { hasSmokeFreeRow: true }),
    buildCounts('2026-03-07', 0, { resistedCount: 1 }),
  ]);

  expect(
    page.weeks
      .flat()
      .slice(7, 17)
      .map((day) => day?.status),
  ).toEqual([
    'inactive',
    'noQuota',
    'firstDay',
    'overQuota',
    'smokeFree',
    'withinQuota',
    'unlogged',
    'unlogged',
    'today',
    'inactive',
  ]);
});

test('totals the days by status, with a smoke-free day as within quota', () => {
  const { totals } = buildMarch([
    buildCounts('2026-03-05', 21),
    buildCounts('2026-03-06', 0, { hasSmokeFreeRow: true }),
    buildCounts('2026-03-07', 5),
  ]);

  expect(totals).toEqual({ withinQuota: 2, overQuota: 1, unlogged: 3 });
});

test.each([5, 25])('an onboarding day with %i cigarettes is in no total', (smokedCount) => {
  const { totals } = buildMarch([buildCounts('2026-03-04', smokedCount)]);

  expect(totals).toEqual({ withinQuota: 0, overQuota: 0, unlogged: 5 });
});

test('without data, only the days from the plan start through yesterday are unlogged', () => {
  expect(buildMarch([]).totals).toEqual({ withinQuota: 0, overQuota: 0, unlogged: 6 });
});

test.each([
  [0, 0, 5],
  [1, 6, 6],
  [6, 1, 5],
])(
  'with firstWeekday %i, the 1st is in column %i of %i weeks',
  (firstWeekday, columnIndex, weekCount) => {
    const { weeks } = buildMarch([], firstWeekday);

    expect(weeks[0]?.[columnIndex]?.dayKey).toBe('2026-03-01');
    expect(weeks).toHaveLength(weekCount);
    expect(weeks.flat().filter(Boolean)).toHaveLength(31);
  },
);

test.each([
  ['2024-02-15', '2024-02-01', '2024-02-29'],
  ['2023-06-01', '2024-01-01', '2024-01-31'],
  ['2026-04-01', '2026-03-01', '2026-03-31'],
])('the page for %s runs from %s to %s', (dayKey, startDay, endDay) => {
  expect(getPageRange(dayKey, monthRange)).toEqual({ startDay, endDay });
});

test('adds months across a year and from the 31st', () => {
  expect([addMonths('2026-01-01', -1), addMonths('2026-01-31', 1)]).toEqual([
    '2025-12-01',
    '2026-02-01',
  ]);
});
