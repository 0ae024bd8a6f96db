import fc from 'fast-check';
import {
  clampDay,
  countDaysBetween,
  getDayKey,
  getMinuteOfDay,
  getTimestamp,
  isDayKey,
  listDays,
} from '../../src/domain/calendar';
import { listOffsetSegments } from '../../src/domain/utcOffset';

const TIME_ZONES = [
  'Europe/Paris',
  'America/Chicago',
  'America/Santiago',
  'America/St_Johns',
  'Africa/Casablanca',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'UTC',
];

test.each([
  ['2026-06-10T21:00-05:00', 'America/Chicago', '2026-06-10'],
  ['2026-06-10T01:00+02:00', 'Europe/Paris', '2026-06-10'],
  ['2026-06-10T01:00+02:00', 'America/Toronto', '2026-06-09'],
  ['2026-03-29T23:59:59.999+02:00', 'Europe/Paris', '2026-03-29'],
  ['2026-03-30T00:00+02:00', 'Europe/Paris', '2026-03-30'],
])('%s in %s is on %s', (instant, timeZone, expected) => {
  expect(getDayKey(Date.parse(instant), timeZone)).toBe(expected);
});

test('day keys and times agree with Intl in every zone', () => {
  const timestampArbitrary = fc.integer({ min: Date.UTC(2015, 0), max: Date.UTC(2037, 0) });
  const property = fc.property(
    timestampArbitrary,
    fc.constantFrom(...TIME_ZONES),
    (timestamp, timeZone) => {
      const [date, hours, minutes] = new Date(timestamp)
        .toLocaleString('sv-SE', { timeZone })
        .split(/[ :]/);
      expect(getDayKey(timestamp, timeZone)).toBe(date);
      expect(getMinuteOfDay(timestamp, timeZone)).toBe(Number(hours) * 60 + Number(minutes));
    },
  );
  fc.assert(property, { seed: 329, numRuns: 500 });
});

test('a time that only the process zone skips is read correctly', () => {
  expect(getMinuteOfDay(Date.parse('2026-03-08T02:30+01:00'), 'Europe/Paris')).toBe(150);
});

describe('getTimestamp', () => {
  test.each([
    ['an ordinary time', '2026-03-10', 'Europe/Paris', '2026-03-10T02:30+01:00'],
    ['a skipped time', '2026-03-29', 'Europe/Paris', '2026-03-29T03:30+02:00'],
    ['a repeated time', '2026-10-25', 'Europe/Paris', '2026-10-25T02:30+02:00'],
    ['a time after the change', '2026-11-01', 'America/Chicago', '2026-11-01T02:30-06:00'],
  ])('resolves %s', (_title, dayKey, timeZone, expected) => {
    expect(getTimestamp(dayKey, 150, timeZone)).toBe(Date.parse(expected));
  });
});

test('a difference of days ignores the hour that DST removes', () => {
  expect(countDaysBetween('2026-03-02', '2026-03-30')).toBe(28);
});

test('listDays includes a leap day and both bounds', () => {
  const days = listDays({ startDay: '2028-02-28', endDay: '2028-03-01' });
  expect(days).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
});

test.each([
  ['2026-02-28', '2026-03-01'],
  ['2026-03-05', '2026-03-05'],
  ['2026-03-10', '2026-03-09'],
])('%s is clamped to %s', (dayKey, expectedDay) => {
  expect(clampDay(dayKey, { startDay: '2026-03-01', endDay: '2026-03-09' })).toBe(expectedDay);
});

test.each(['2026-02-30', '2026-3-1', '2026-03', 'today', ''])('"%s" is not a day key', (text) => {
  expect(isDayKey(text)).toBe(false);
});

test('listOffsetSegments splits a year in Paris at its two DST changes', () => {
  const segments = listOffsetSegments(Date.UTC(2026, 0), Date.UTC(2027, 0), 'Europe/Paris');
  expect(segments.map(({ endAt, offsetMs }) => [endAt, offsetMs])).toEqual([
    [Date.parse('2026-03-29T01:00Z'), 3_600_000],
    [Date.parse('2026-10-25T01:00Z'), 7_200_000],
    [Date.parse('2027-01-01T00:00Z'), 3_600_000],
  ]);
});
