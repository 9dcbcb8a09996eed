// A draft is the entry form's output:
// { type, startDate, endDate, shiftInterval, hours, label, replacesConflicts, marksShiftsOff }.
// A `shiftInterval` of n selects every nth own-shift day of the range, and 0 selects every day.
import { listDates, isWeekday } from './dates';
import { createDayLookup } from './days';
import { isExclusiveType } from './entryTypes';
import { getCountedHours } from './hours';
import { sumDecimals } from './numbers';
import { isOwnShiftDay, SHIFT_HOURS } from './rotation';
import { removeEntries } from './schedule';

export const MAX_RANGE_DAY_COUNT = 366;

export function isRangeDraft({ startDate, endDate }) {
  return endDate !== null && endDate !== startDate;
}

function selectRepeatedDates(settings, { startDate, endDate, shiftInterval }) {
  const dates = listDates(startDate, endDate);
  if (!shiftInterval) {
    return dates;
  }
  return dates
    .filter((date) => isOwnShiftDay(settings, date))
    .filter((date, index) => index % shiftInterval === 0);
}

function listDraftDates(settings, draft) {
  if (!isRangeDraft(draft)) {
    return [draft.startDate];
  }
  const dates = selectRepeatedDates(settings, draft);
  return draft.type === 'dayDuty' ? dates.filter(isWeekday) : dates;
}

function countsFullShift({ isOnDuty, isOwnShift, exclusiveEntry }) {
  return isOnDuty || (isOwnShift && exclusiveEntry?.type === 'leave');
}

/**
 * Computes the effect of saving `draft`, ignoring `editedEntry` if the draft replaces one.
 * - `days`: the days that receive an entry.
 * - `conflictingEntries`: exclusive entries on the draft's dates, if the draft is exclusive too.
 * - `fullShiftDays`: the days on which a day duty is added to 24 hours that already count.
 * - `cancelledHours`: the duty and leave hours that a day off or sick leave removes.
 */
export function planEntries({ settings, entries, draft, editedEntry }) {
  const dates = listDraftDates(settings, draft);
  const dateSet = new Set(dates);
  const getDay = createDayLookup({
    settings,
    entries: entries.filter(({ id, date }) => dateSet.has(date) && id !== editedEntry?.id),
  });
  const candidateDays = dates.map(getDay);
  const hasConflict = (day) => isExclusiveType(draft.type) && day.exclusiveEntry !== null;
  const replacesConflicts = isRangeDraft(draft) && draft.replacesConflicts;
  const days = candidateDays.filter((day) => replacesConflicts || !hasConflict(day));
  return {
    days,
    conflictingEntries: candidateDays.filter(hasConflict).map((day) => day.exclusiveEntry),
    fullShiftDays: draft.type === 'dayDuty' ? days.filter(countsFullShift) : [],
    skippedCount: candidateDays.length - days.length,
    cancelledHours: ['dayOff', 'sickLeave'].includes(draft.type)
      ? days.filter(countsFullShift).length * SHIFT_HOURS
      : 0,
    ownShiftCount: days.filter(({ isOwnShift }) => isOwnShift).length,
    countedHours: sumDecimals(days.map(({ isOwnShift }) => getCountedHours(draft, isOwnShift))),
  };
}

/** Appends `addedEntries`. An added exclusive entry replaces the exclusive entry of its date. */
function insertEntries(schedule, addedEntries) {
  const exclusiveDates = new Set(
    addedEntries.filter(({ type }) => isExclusiveType(type)).map(({ date }) => date),
  );
  const remainingEntries = schedule.entries.filter(
    ({ type, date }) => !(isExclusiveType(type) && exclusiveDates.has(date)),
  );
  return { ...schedule, entries: [...remainingEntries, ...addedEntries] };
}

function applyDraftToEntry({ seriesId, ...entry }, { type, startDate, hours, label }, timestamp) {
  // An entry whose type changes leaves its series, so deleting the series does not delete it.
  const series = seriesId && type === entry.type ? { seriesId } : {};
  return { ...entry, ...series, date: startDate, type, hours, label, updatedAt: timestamp };
}

/** Returns `schedule` with the entries of `draft` added, or with `editedEntry` updated from it. */
export function saveEntryDraft(schedule, { settings, draft, editedEntry, createId, timestamp }) {
  const plan = planEntries({ settings, entries: schedule.entries, draft, editedEntry });
  const daysOff = draft.marksShiftsOff ? plan.fullShiftDays : [];
  const series = plan.days.length + daysOff.length > 1 ? { seriesId: createId() } : {};
  const createEntries = (days, { type, hours, label }) =>
    days.map(({ date }) => ({
      id: createId(),
      date,
      type,
      hours,
      label,
      ...series,
      createdAt: timestamp,
      updatedAt: timestamp,
    }));

  const dayOffEntries = createEntries(daysOff, { type: 'dayOff', hours: 0, label: null });
  if (editedEntry) {
    const updatedEntry = applyDraftToEntry(editedEntry, draft, timestamp);
    return insertEntries(removeEntries(schedule, [editedEntry]), [updatedEntry, ...dayOffEntries]);
  }
  return insertEntries(schedule, [...createEntries(plan.days, draft), ...dayOffEntries]);
}
