import { computeRingFractions, getGreetingKey } from '../../src/domain/todayProgress';

test.each([
  [5, 20, 0.25, 0],
  [25, 20, 1, 0.25],
  [100, 20, 1, 1],
  [0, 0, 0, 0],
  [2, 0, 0, 0.2],
])('%i of %i fills %d of the ring and %d of the excess', (count, quota, within, excess) => {
  expect(computeRingFractions(count, quota)).toEqual({
    withinFraction: within,
    excessFraction: excess,
  });
});

test.each([
  [2, 'evening'],
  [5, 'morning'],
  [12, 'afternoon'],
  [18, 'evening'],
])('the greeting at %i:00 is %s', (hour, expected) => {
  expect(getGreetingKey(hour * 60)).toBe(expected);
});
