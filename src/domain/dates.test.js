import {
  addCalendarMonths,
  getCalendarDate,
  getDayOffset,
  listDates,
  listMonthDates,
  listMonthKeys,
  listMonthWeeks,
} from './dates';

test('returns the local date at 00:30', () => {
  expect(getCalendarDate(new Date(2025, 2, 13, 0, 30))).toBe('2025-03-13');
});

test('counts whole days across daylight saving transitions', () => {
  expect(getDayOffset('2025-03-01', '2025-05-01')).toBe(61);
});

test('lists each date of a year once', () => {
  expect(listDates('2025-01-01', '2025-12-31')).toEqual(
    listMonthKeys(2025).flatMap(listMonthDates),
  );
});

test('includes 26 October once in the weeks of October 2025', () => {
  const dates = listMonthWeeks('2025-10', 1).flat();

  expect(dates.filter((date) => date === '2025-10-26')).toHaveLength(1);
});

test.each([
  ['2027-02', 4],
  ['2025-04', 5],
  ['2025-03', 6],
])('covers %s with %d weeks from Monday', (monthKey, expectedWeekCount) => {
  expect(listMonthWeeks(monthKey, 1)).toHaveLength(expectedWeekCount);
});

test('clamps the day when adding a month', () => {
  expect(addCalendarMonths('2025-01-31', 1)).toBe('2025-02-28');
});
