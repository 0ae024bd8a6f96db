import { formatElapsedTime } from '../../src/i18n/formatElapsedTime';

test.each([
  [0, '0 s'],
  [45, '45 s'],
  [70, '1 min 10 s'],
  [120, '2 min'],
])('%i seconds are "%s"', (durationSec, expected) => {
  expect(formatElapsedTime(durationSec)).toBe(expected);
});
