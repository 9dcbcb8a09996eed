import { SHIFT_HOURS } from './rotation';

export const ENTRY_TYPES = [
  'duty24',
  'dayDuty',
  'dayOff',
  'overtime',
  'leave',
  'sickLeave',
  'training',
  'drill',
  'trip',
  'other',
];

export const MAX_ENTRY_HOURS = 24;

const ABSENCE_TYPES = ['dayOff', 'leave', 'sickLeave'];
const EVENT_TYPES = ['training', 'drill', 'trip', 'other'];

/** An absence cancels the duty that the rotation implies. */
function isAbsenceType(type) {
  return ABSENCE_TYPES.includes(type);
}

/** A date holds at most one entry of an exclusive type. Such an entry covers the whole day. */
export function isExclusiveType(type) {
  return type === 'duty24' || isAbsenceType(type);
}

/** An event is shown in the calendar and does not count towards worked hours. */
export function isEventType(type) {
  return EVENT_TYPES.includes(type);
}

/** Returns the constraints on the hours entered for `type`, or null if it takes no input. */
export function getHoursConstraints(type) {
  if (isExclusiveType(type)) {
    return null;
  }
  return {
    min: type === 'overtime' ? 0.5 : 0,
    max: MAX_ENTRY_HOURS,
    isOptional: isEventType(type),
  };
}

/** Returns the `hours` of an entry of `type` for which the user has entered none. */
export function getDefaultHours(type) {
  return { duty24: SHIFT_HOURS, dayDuty: 8 }[type] ?? 0;
}
