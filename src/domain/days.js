import { groupByKey } from './collections';
import { addCalendarDays } from './dates';
import { isExclusiveType } from './entryTypes';
import { getHolidayName } from './holidays';
import { getShiftForDate, isOwnShiftDay } from './rotation';

/** Combines the rotation with the `entries` and `note` of one date. */
export function createDay({ settings, date, entries = [], note = null }) {
  const isOwnShift = isOwnShiftDay(settings, date);
  const exclusiveEntry = entries.find(({ type }) => isExclusiveType(type)) ?? null;
  const hasImpliedDuty = isOwnShift && exclusiveEntry === null;
  return {
    date,
    shift: getShiftForDate(settings, date),
    holidayName: getHolidayName(settings, date),
    isOwnShift,
    hasImpliedDuty,
    isOnDuty: hasImpliedDuty || exclusiveEntry?.type === 'duty24',
    exclusiveEntry,
    entries,
    note,
  };
}

/** Returns duty24, dayDuty, an absence type or offDuty, in that order of precedence. */
export function getDutyStatus({ isOnDuty, entries, exclusiveEntry }) {
  if (isOnDuty) {
    return 'duty24';
  }
  const hasDayDuty = entries.some(({ type }) => type === 'dayDuty');
  return hasDayDuty ? 'dayDuty' : (exclusiveEntry?.type ?? 'offDuty');
}

/** Indexes a schedule and returns `getDay(date)`, whose cost is independent of the entry count. */
export function createDayLookup({ settings, entries, notes = [] }) {
  const entriesByDate = groupByKey(entries, ({ date }) => date);
  const notesByDate = new Map(notes.map(({ date, text }) => [date, text]));
  return (date) =>
    createDay({ settings, date, entries: entriesByDate.get(date), note: notesByDate.get(date) });
}

/** Returns the first date after `today` with an implied or explicit duty. */
export function findNextDutyDate(getDay, today) {
  let date = addCalendarDays(today, 1);
  while (!getDay(date).isOnDuty) {
    date = addCalendarDays(date, 1);
  }
  return date;
}
