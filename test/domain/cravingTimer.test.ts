import {
  formatDuration,
  getBreathExpansion,
  getBreathPhase,
  getRemainingSec,
} from '../../src/domain/cravingTimer';

const END_AT = 120_000;

test.each([
  [0, 120],
  [999, 120],
  [1000, 119],
  [119_001, 1],
  [120_000, 0],
  [500_000, 0],
  [-60_000, 120],
])('at %i ms, %i s remain', (now, expected) => {
  expect(getRemainingSec(END_AT, now)).toBe(expected);
});

test.each([
  [0, 'inhale'],
  [3999, 'inhale'],
  [4000, 'exhale'],
  [9999, 'exhale'],
  [10_000, 'inhale'],
])('at %i ms the phase is %s', (now, expected) => {
  expect(getBreathPhase(END_AT, now)).toBe(expected);
});

test.each([
  [0, 0],
  [2000, 0.5],
  [4000, 1],
  [7000, 0.5],
  [10_000, 0],
])('at %i ms the expansion is %d', (now, expected) => {
  expect(getBreathExpansion(END_AT, now)).toBeCloseTo(expected);
});

test('a duration has two digits of seconds', () => {
  expect(formatDuration(65)).toBe('1:05');
});
