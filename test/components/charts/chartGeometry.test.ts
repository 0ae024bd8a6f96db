import {
  buildBarsPath,
  buildGapsPath,
  buildLinePath,
  buildStepPath,
} from '../../../src/components/charts/chartPaths';
import { createChartScale, listAxisTicks } from '../../../src/components/charts/chartScale';

/** Three slots of 100 points. The baseline is at y 108, and each unit is one point. */
const scale = createChartScale({ width: 300, height: 116, dayCount: 3, axisMax: 100 });

test.each([
  [0, [2, 1, 0]],
  [5, [6, 3, 0]],
  [21, [24, 12, 0]],
  [100, [100, 50, 0]],
  [190, [200, 100, 0]],
])('the axis of a maximum of %i has the ticks %j', (maxValue, expectedTicks) => {
  expect(listAxisTicks(maxValue)).toEqual(expectedTicks);
});

test('the ticks of 53.40 are whole amounts', () => {
  expect(listAxisTicks(5340, 100)).toEqual([6000, 3000, 0]);
});

test('every axis up to 3000 has whole ticks and covers its maximum', () => {
  const invalidMaxima = Array.from({ length: 3001 }, (_, maxValue) => maxValue).filter(
    (maxValue) => {
      const [top, middle] = listAxisTicks(maxValue);
      return top < maxValue || !Number.isInteger(middle);
    },
  );

  expect(invalidMaxima).toEqual([]);
});

test('a touch beyond either edge selects the nearest day', () => {
  expect([-5, 99, 100, 400].map(scale.getDayIndex)).toEqual([0, 0, 1, 2]);
});

test('a count of 0 has no bar, and a count of 100 reaches the top grid line', () => {
  expect(buildBarsPath(scale, [0, 100, 0])).toBe('M139 108V12Q139 8 143 8H157Q161 8 161 12V108Z');
});

test('an excess bar starts at the quota and exists only above it', () => {
  expect(buildBarsPath(scale, [10, 20, 30], [20, 20, 20])).toBe(
    'M239 88V82Q239 78 243 78H257Q261 78 261 82V88Z',
  );
});

test('the quota line starts at the first day that has a quota and steps between days', () => {
  expect(buildStepPath(scale, [null, 20, 19])).toBe('M100 88H200L200 89H300');
});

test('the savings line starts at zero and breaks at an unlogged day', () => {
  expect(buildLinePath(scale, [10, 10, 30], (dayIndex) => dayIndex !== 1)).toBe(
    'M0 108L50 98M150 98L250 78',
  );
});

test('only an unlogged day has a gap marker', () => {
  expect(buildGapsPath(scale, [false, true, false])).toBe('M147 103a3 3 0 1 0 6 0a3 3 0 1 0 -6 0');
});
