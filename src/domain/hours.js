import { getMonthKey, listMonthDates } from './dates';
import { createDayLookup } from './days';
import { isEventType } from './entryTypes';
import { listHalfYearMonthKeys } from './halfYears';
import { calculateNorm } from './norm';
import { roundToHundredths, sumDecimals } from './numbers';
import { SHIFT_HOURS } from './rotation';

/** Returns the hours that an entry adds to worked hours. */
export function getCountedHours({ type, hours }, isOwnShift) {
  switch (type) {
    case 'duty24':
      return SHIFT_HOURS;
    case 'leave':
      return isOwnShift ? SHIFT_HOURS : 0;
    case 'overtime':
    case 'dayDuty':
      return hours;
    default:
      return 0;
  }
}

/** Lists the line items of a day: its implied duty and every entry that is not an event. */
function listLineItems({ date, isOwnShift, hasImpliedDuty, entries }) {
  const impliedEntries = hasImpliedDuty ? [{ id: date, type: 'duty24', label: null }] : [];
  return [...impliedEntries, ...entries]
    .filter(({ type }) => !isEventType(type))
    .map((entry) => ({
      id: entry.id,
      type: entry.type,
      label: entry.label,
      date,
      isOwnShift,
      hours: getCountedHours(entry, isOwnShift),
    }));
}

export function sumHours(lineItems) {
  return sumDecimals(lineItems.map(({ hours }) => hours));
}

/** Totals `days`. `lines` maps an entry type to the line items behind its total. */
export function calculateTotals(days) {
  const lineItems = days.flatMap(listLineItems);
  const filterByType = (type) => lineItems.filter((item) => item.type === type);
  const lines = {
    duty24: filterByType('duty24'),
    leave: filterByType('leave').filter(({ isOwnShift }) => isOwnShift),
    overtime: filterByType('overtime'),
    dayDuty: filterByType('dayDuty'),
    sickLeave: filterByType('sickLeave'),
    dayOff: filterByType('dayOff'),
  };
  return {
    lines,
    shiftCount: lines.duty24.length,
    shiftHours: sumHours(lines.duty24),
    leaveDayCount: filterByType('leave').length,
    leaveHours: sumHours(lines.leave),
    overtimeHours: sumHours(lines.overtime),
    dayDutyHours: sumHours(lines.dayDuty),
    sickLeaveDayCount: lines.sickLeave.length,
    sickShiftCount: lines.sickLeave.filter(({ isOwnShift }) => isOwnShift).length,
    dayOffCount: lines.dayOff.length,
    workedHours: sumHours(lineItems),
  };
}

/** Totals the whole half-year as planned. `workedHoursToDate` covers the dates through `today`. */
export function calculateHoursSummary({ settings, entries, halfYearKey, today }) {
  const monthKeys = listHalfYearMonthKeys(halfYearKey);
  const getDay = createDayLookup({
    settings,
    entries: entries.filter(({ date }) => monthKeys.includes(getMonthKey(date))),
  });
  const daysByMonth = monthKeys.map((monthKey) => listMonthDates(monthKey).map(getDay));
  const days = daysByMonth.flat();
  const totals = calculateTotals(days);
  const norm = calculateNorm({ settings, halfYearKey, daysByMonth });
  return {
    ...totals,
    workedHoursToDate: calculateTotals(days.filter(({ date }) => date <= today)).workedHours,
    norm,
    normHours: norm.hours,
    balanceHours: roundToHundredths(totals.workedHours - norm.hours),
    months: monthKeys.map((monthKey, index) => ({
      monthKey,
      workedHours: calculateTotals(daysByMonth[index]).workedHours,
      normHours: norm.monthlyHours[index],
    })),
  };
}

/** Returns how many whole shifts a surplus contains, and the hours that remain after them. */
export function splitSurplus(balanceHours) {
  const shiftCount = Math.max(0, Math.floor(balanceHours / SHIFT_HOURS));
  return { shiftCount, remainingHours: roundToHundredths(balanceHours - shiftCount * SHIFT_HOURS) };
}
