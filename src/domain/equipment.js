import { z } from 'zod';

import { compareStrings } from './collections';
import { addCalendarDays } from './dates';
import { getDueStatus } from './deadlines';
import {
  calendarDateSchema,
  createRecordsSchema,
  idSchema,
  longTextSchema,
  nameSchema,
} from './schemas';
import { compareNaturally } from './text';

export const CONDITIONS = ['ok', 'worn', 'faulty', 'outOfService'];
export const MAX_CHECK_INTERVAL_DAYS = 3650;

const DUE_SOON_DAY_COUNT = 14;
/** The check statuses that need a check, most urgent first. */
const URGENT_STATUSES = ['overdue', 'neverChecked', 'dueSoon'];

const itemSchema = z.object({
  id: idSchema,
  name: nameSchema.min(1),
  serial: nameSchema.nullable(),
  // The compartment if vehicleId is set, and otherwise free text.
  location: nameSchema,
  vehicleId: idSchema.nullable(),
  condition: z.enum(CONDITIONS),
  lastCheck: calendarDateSchema.nullable(),
  checkIntervalDays: z.int().min(1).max(MAX_CHECK_INTERVAL_DAYS).nullable(),
  note: longTextSchema,
});

export const equipmentSchema = createRecordsSchema(itemSchema);

export const DEFAULT_ITEM_FIELDS = {
  name: '',
  serial: null,
  location: '',
  vehicleId: null,
  condition: 'ok',
  lastCheck: null,
  checkIntervalDays: null,
  note: '',
};

export function getNextCheck({ lastCheck, checkIntervalDays }) {
  return lastCheck && checkIntervalDays ? addCalendarDays(lastCheck, checkIntervalDays) : null;
}

/** Returns overdue, dueSoon, notDue, neverChecked or noInterval. */
export function getCheckStatus(item, today) {
  if (!item.checkIntervalDays) {
    return 'noInterval';
  }
  return item.lastCheck
    ? getDueStatus(getNextCheck(item), today, DUE_SOON_DAY_COUNT)
    : 'neverChecked';
}

/** Extends each item with its derived check state and its vehicle's `callSign`, if it has one. */
export function listItemOverviews(items, vehicles, today) {
  const callSignsById = new Map(vehicles.map(({ id, callSign }) => [id, callSign]));
  return items.map((item) => {
    const checkStatus = getCheckStatus(item, today);
    return {
      ...item,
      callSign: callSignsById.get(item.vehicleId),
      nextCheck: getNextCheck(item),
      checkStatus,
      needsCheck: URGENT_STATUSES.includes(checkStatus),
      isFaulty: item.condition === 'faulty' || item.condition === 'outOfService',
    };
  });
}

export function compareByName(first, second) {
  return compareNaturally(first.name, second.name);
}

function compareByUrgency(first, second) {
  return (
    URGENT_STATUSES.indexOf(first.checkStatus) - URGENT_STATUSES.indexOf(second.checkStatus) ||
    compareStrings(first.nextCheck, second.nextCheck) ||
    compareByName(first, second)
  );
}

/** Sorts the overviews that need a check first, most overdue on top, and the rest by name. */
export function sortItemOverviews(overviews) {
  return [
    ...overviews.filter(({ needsCheck }) => needsCheck).sort(compareByUrgency),
    ...overviews.filter(({ needsCheck }) => !needsCheck).sort(compareByName),
  ];
}

export function markChecked(items, itemId, today) {
  return items.map((item) => (item.id === itemId ? { ...item, lastCheck: today } : item));
}
