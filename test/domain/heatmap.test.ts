import { buildHeatmap } from '../../src/domain/heatmap';

const ZONE = 'Europe/Paris';
/** Monday to Friday. */
const WEEKDAYS = ['2026-03-02', '2026-03-03', '2026-03-04', '2026-03-05', '2026-03-06'];
const WEEKEND = ['2026-03-07', '2026-03-08'];

/** `countByTime` maps a time of day to the number of cigarettes on each of `dayKeys`. */
function buildDays(dayKeys: string[], countByTime: Record<string, number>, offset = '+01:00') {
  return dayKeys.map((dayKey) => ({
    dayKey,
    timestamps: Object.entries(countByTime).flatMap(([time, count]) =>
      Array.from({ length: count }, () => Date.parse(`${dayKey}T${time}${offset}`)),
    ),
  }));
}

test.each([
  ['no data', []],
  ['4 days', buildDays(WEEKDAYS.slice(1), { '08:00': 10 })],
  ['15 cigarettes', buildDays(WEEKDAYS, { '08:00': 3 })],
])('has no heatmap with %s', (_, days) => {
  expect(buildHeatmap(days, ZONE)).toBeNull();
});

test('scales each two-hour slot against the busiest one', () => {
  const days = buildDays(WEEKDAYS, { '00:00': 1, '08:00': 4, '09:59': 4, '10:00': 4, '23:59': 6 });

  const levels = buildHeatmap(days, ZONE)?.levels;

  expect(levels?.[1]).toEqual([1, 0, 0, 0, 4, 2, 0, 0, 0, 0, 0, 3]);
  expect(levels?.[0]).toEqual([0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0]);
});

test('a weekday that was logged twice has the same level as the others', () => {
  const days = buildDays([...WEEKDAYS, '2026-03-09'], { '08:00': 4 });

  expect(buildHeatmap(days, ZONE)?.levels.map((row) => row[4])).toEqual([0, 4, 4, 4, 4, 4, 0]);
});

test('uses the wall-clock time on both sides of a clock change', () => {
  const days = [
    ...buildDays(WEEKDAYS, { '08:30': 4 }),
    ...buildDays(['2026-03-30'], { '08:30': 4 }, '+02:00'),
  ];

  expect(buildHeatmap(days, ZONE)?.levels[1]).toEqual([0, 0, 0, 0, 4, 0, 0, 0, 0, 0, 0, 0]);
});

test.each([
  ['weekdays', 6, 4],
  ['weekends', 4, 6],
  ['anyDay', 5, 4],
])('the peak is on %s with %i a weekday and %i a weekend day', (dayType, weekday, weekend) => {
  const days = [
    ...buildDays(WEEKDAYS, { '08:30': weekday, '15:00': 1 }),
    ...buildDays(WEEKEND, { '08:30': weekend }),
  ];

  expect(buildHeatmap(days, ZONE)?.peak).toEqual({ dayType, startMinute: 480, endMinute: 600 });
});

test('without a logged weekend, the last slot is a peak of any day that ends at 00:00', () => {
  expect(buildHeatmap(buildDays(WEEKDAYS, { '23:00': 4 }), ZONE)?.peak).toEqual({
    dayType: 'anyDay',
    startMinute: 1320,
    endMinute: 0,
  });
});
