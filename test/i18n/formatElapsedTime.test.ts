import { formatElapsedTime } from '../../src/i18n/formatElapsedTime';

test.each([
  [0, '0\u00a0s'],
  [45, '45\u00a0s'],
  [70, '1\u00a0min 10\u00a0s'],
  [120, '2\u00a0min'],
])('%i seconds are "%s"', (durationSec, expected) => {
  expect(formatElapsedTime(durationSec)).toBe(expected);
});
