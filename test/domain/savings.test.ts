import fc from 'fast-check';
import { computeDailySavingsCents } from '../../src/domain/savings';

const period = { baselinePerDay: 20, packSize: 20, packPriceCents: 910 };

test.each([
  [19, 46],
  [13, 319],
  [0, 910],
  [20, 0],
  [25, 0],
])('%i smoked of 20, at 9.10 per 20, saves %i cents', (smokedCount, expected) => {
  expect(computeDailySavingsCents(period, smokedCount)).toBe(expected);
});

test('savings equal exact integer arithmetic, rounded half up', () => {
  const periodArbitrary = fc.record({
    baselinePerDay: fc.integer({ min: 1, max: 100 }),
    packSize: fc.integer({ min: 1, max: 50 }),
    packPriceCents: fc.integer({ min: 1, max: 10_000 }),
  });
  const property = fc.property(periodArbitrary, fc.nat(100), (inputs, smokedCount) => {
    const avoidedCount = BigInt(Math.max(0, inputs.baselinePerDay - smokedCount));
    const packSize = BigInt(inputs.packSize);
    const expected =
      (2n * avoidedCount * BigInt(inputs.packPriceCents) + packSize) / (2n * packSize);
    expect(computeDailySavingsCents(inputs, smokedCount)).toBe(Number(expected));
  });
  fc.assert(property, { seed: 910, numRuns: 1000 });
});
