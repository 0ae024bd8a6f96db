import { parsePriceCents } from '../../src/domain/price';

test.each([
  ['12,50', 1250],
  ['12.50', 1250],
  ['12', 1200],
  ['12,5', 1250],
  ['  12.50 ', 1250],
  ['16.40', 1640],
  ['12,', 1200],
  [',5', 50],
  ['0.01', 1],
  ['100', 10_000],
])('"%s" is %i cents', (text, expected) => {
  expect(parsePriceCents(text)).toBe(expected);
});

test.each(['', '.', '0', '0.00', '100.01', '12.345', '1,2.5', '12a', '-5', '1e1', '1 2'])(
  '"%s" is not a price',
  (text) => {
    expect(parsePriceCents(text)).toBeNull();
  },
);
