import { getHalfYearEnd, getHalfYearKey } from './halfYears';

test.each([
  ['2025-01-01', '2025-H1'],
  ['2025-06-30', '2025-H1'],
  ['2025-07-01', '2025-H2'],
  ['2025-12-31', '2025-H2'],
])('assigns %s to %s', (date, expectedKey) => {
  expect(getHalfYearKey(date)).toBe(expectedKey);
});

test('returns 31 December as the end of H2', () => {
  expect(getHalfYearEnd('2025-H2')).toBe('2025-12-31');
});
