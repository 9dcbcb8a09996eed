// A calendar date is a YYYY-MM-DD string and a month key is a YYYY-MM string. Both are local.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { millisecondsInDay } from 'date-fns/constants';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { formatISO } from 'date-fns/formatISO';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { isWeekend } from 'date-fns/isWeekend';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfWeek } from 'date-fns/startOfWeek';

export const DAYS_PER_WEEK = 7;

/** Returns the start of `date` in the local time zone. */
export function parseCalendarDate(date) {
  return new Date(`${date}T00:00`);
}

/** Returns the local calendar date of `instant`, a Date. */
export function getCalendarDate(instant) {
  return formatISO(instant, { representation: 'date' });
}

export function getMsUntilMidnight(instant) {
  return startOfDay(addDays(instant, 1)) - instant;
}

export function addCalendarDays(date, dayCount) {
  return getCalendarDate(addDays(parseCalendarDate(date), dayCount));
}

/** Adds months, clamping the day to the length of the resulting month. */
export function addCalendarMonths(date, monthCount) {
  return getCalendarDate(addMonths(parseCalendarDate(date), monthCount));
}

/** Returns the number of days from `startDate` to `endDate`; negative if `endDate` is earlier. */
export function getDayOffset(startDate, endDate) {
  // Both dates parse as UTC midnight, so their difference is a whole number of 24-hour days.
  return (Date.parse(endDate) - Date.parse(startDate)) / millisecondsInDay;
}

/**
 * Adds the interval from `startDate` to `endDate` to `date`. The interval counts in months if it is
 * a whole number of months, so that one year remains one year across a leap day.
 */
export function repeatInterval(startDate, endDate, date) {
  const monthCount = differenceInCalendarMonths(
    parseCalendarDate(endDate),
    parseCalendarDate(startDate),
  );
  return addCalendarMonths(startDate, monthCount) === endDate
    ? addCalendarMonths(date, monthCount)
    : addCalendarDays(date, getDayOffset(startDate, endDate));
}

/** Lists the dates from `startDate` through `endDate`. */
export function listDates(startDate, endDate) {
  const length = getDayOffset(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => addCalendarDays(startDate, index));
}

/** Returns true for Monday to Friday. */
export function isWeekday(date) {
  return !isWeekend(parseCalendarDate(date));
}

/** Returns the year of a calendar date, a month key or a half-year key. */
export function getYear(dateOrKey) {
  return Number(dateOrKey.slice(0, 4));
}

export function getMonthKey(date) {
  return date.slice(0, 7);
}

export function getDayOfMonth(date) {
  return Number(date.slice(8));
}

export function getMonthStart(monthKey) {
  return `${monthKey}-01`;
}

function listNumberedKeys(prefix, length) {
  return Array.from({ length }, (_, index) => `${prefix}-${String(index + 1).padStart(2, '0')}`);
}

export function listMonthKeys(year) {
  return listNumberedKeys(year, 12);
}

export function listMonthDates(monthKey) {
  return listNumberedKeys(monthKey, getDaysInMonth(parseCalendarDate(getMonthStart(monthKey))));
}

/** Lists the week that contains `date`. `firstWeekday` is 0 for Sunday to 6 for Saturday. */
export function listWeekDates(date, firstWeekday) {
  const weekStart = startOfWeek(parseCalendarDate(date), { weekStartsOn: firstWeekday });
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    getCalendarDate(addDays(weekStart, index)),
  );
}

/** Lists the whole weeks that cover a month, each as an array of seven dates. */
export function listMonthWeeks(monthKey, firstWeekday) {
  const weeks = [];
  let date = getMonthStart(monthKey);
  while (getMonthKey(date) === monthKey) {
    const week = listWeekDates(date, firstWeekday);
    weeks.push(week);
    date = addCalendarDays(week[0], DAYS_PER_WEEK);
  }
  return weeks;
}
