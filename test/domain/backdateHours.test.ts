import { listPastHours } from '../../src/domain/backdateHours';
import { getMinuteOfDay } from '../../src/domain/calendar';

function listHourNumbers(dayKey: string, now: string, timeZone = 'Europe/Paris') {
  return listPastHours(dayKey, Date.parse(now), timeZone).map(
    ({ timestamp }) => getMinuteOfDay(timestamp, timeZone) / 60,
  );
}

test('at 14:30 the latest hour is 14:00', () => {
  expect(listHourNumbers('2026-03-10', '2026-03-10T14:30+01:00')[0]).toBe(14);
});

test('at 00:06 today has only 00:00', () => {
  expect(listHourNumbers('2026-03-10', '2026-03-10T00:06+01:00')).toEqual([0]);
});

test('yesterday has 24 hours', () => {
  expect(listHourNumbers('2026-03-09', '2026-03-10T14:30+01:00')).toHaveLength(24);
});

test('an hour that DST skips is absent', () => {
  expect(listHourNumbers('2026-03-29', '2026-03-29T04:10+02:00')).toEqual([4, 3, 1, 0]);
});

test('a day whose midnight DST skips starts at 01:00', () => {
  const hours = listHourNumbers('2026-09-06', '2026-09-06T02:10-03:00', 'America/Santiago');
  expect(hours).toEqual([2, 1]);
});

test('an hour that DST repeats appears twice, labelled', () => {
  const hours = listPastHours('2026-10-25', Date.parse('2026-10-25T02:10+01:00'), 'Europe/Paris');
  expect(hours.slice(0, 3)).toEqual([
    { timestamp: Date.parse('2026-10-25T02:00+01:00'), occurrence: 'second' },
    { timestamp: Date.parse('2026-10-25T02:00+02:00'), occurrence: 'first' },
    { timestamp: Date.parse('2026-10-25T01:00+02:00'), occurrence: null },
  ]);
});
