import { parseDecimal, sumDecimals } from './numbers';

test.each([
  ['6,5', 6.5],
  ['6.5', 6.5],
  [' 7.25 ', 7.25],
  [',5', 0.5],
  ['0', 0],
])('parses "%s" as %d', (text, expectedValue) => {
  expect(parseDecimal(text)).toBe(expectedValue);
});

test.each(['', ' ', '6,5x', '1,032', '1 032', '1e3', '-2', '1.2.3', '.'])(
  'returns null for "%s"',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);

test('sums without floating-point error', () => {
  expect(sumDecimals([0.1, 0.2])).toBe(0.3);
});
