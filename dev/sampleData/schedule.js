import { addCalendarDays, listMonthDates } from '../../src/domain/dates';
import { getDefaultHours } from '../../src/domain/entryTypes';
import { getHalfYearKey, listHalfYearMonthKeys } from '../../src/domain/halfYears';
import { isOwnShiftDay } from '../../src/domain/rotation';
import { assignIds, generateRecords, getCyclicItem } from './records';

const ENTRIES_PER_YEAR = 500;
const NOTES_PER_YEAR = 52;
// Adjacent entries can share a date, so no two exclusive types are adjacent here.
const GENERATED_TYPES = ['overtime', 'dayOff', 'drill', 'training', 'leave', 'dayDuty', 'trip'];

function createEntry({ date, type, hours = getDefaultHours(type), label = null, seriesId }) {
  const timestamp = `${date}T07:00:00.000Z`;
  return { date, type, hours, label, seriesId, createdAt: timestamp, updatedAt: timestamp };
}

export function createSampleSchedule(settings, today) {
  const getDate = (dayOffset) => addCalendarDays(today, dayOffset);
  const leaveDates = [11, 12, 13, 14, 15].map(getDate);
  const dayOffDates = listHalfYearMonthKeys(getHalfYearKey(today))
    .flatMap(listMonthDates)
    .filter((date) => isOwnShiftDay(settings, date))
    .filter((date, index) => index % 4 === 1 && !leaveDates.includes(date));
  const entries = [
    ...dayOffDates.map((date) => ({ date, type: 'dayOff', seriesId: 'series-days-off' })),
    ...leaveDates.map((date) => ({
      date,
      type: 'leave',
      label: 'Family visit',
      seriesId: 'series-leave',
    })),
    { date: getDate(-29), type: 'overtime', hours: 4, label: 'Flooded basement' },
    { date: getDate(-10), type: 'training', hours: 6, label: 'Hazmat refresher' },
    { date: getDate(-3), type: 'drill', hours: 2, label: 'Ladder drill' },
    { date: today, type: 'overtime', hours: 6, label: 'Engine fire' },
    { date: getDate(5), type: 'dayDuty' },
    { date: getDate(7), type: 'trip', label: 'Smoke chamber' },
  ];
  return {
    entries: assignIds('entry', entries.map(createEntry)),
    notes: [{ date: today, text: 'Cylinder 4 was low at handover.' }],
  };
}

export function generateSchedule(today, yearCount) {
  const entries = generateRecords(yearCount * ENTRIES_PER_YEAR, (index) => {
    const type = getCyclicItem(GENERATED_TYPES, index);
    return createEntry({
      date: addCalendarDays(today, -Math.floor((index * 365) / ENTRIES_PER_YEAR)),
      type,
      hours: type === 'overtime' ? 2.5 : undefined,
      label: index % 3 === 0 ? `Order ${index + 1}` : null,
    });
  });
  const notes = generateRecords(yearCount * NOTES_PER_YEAR, (index) => ({
    date: addCalendarDays(today, -index * 7),
    text: `Weekly check ${index + 1}: hoses dried and rolled, fuel topped up.`,
  }));
  return { entries: assignIds('entry', entries), notes };
}
