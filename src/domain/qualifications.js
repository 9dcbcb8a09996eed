import { z } from 'zod';

import { getDayOffset, repeatInterval } from './dates';
import { getDueStatus } from './deadlines';
import {
  calendarDateSchema,
  createRecordsSchema,
  idSchema,
  longTextSchema,
  MAX_DATE,
  nameSchema,
} from './schemas';

export const QUALIFICATION_CATEGORIES = [
  'firstAid',
  'height',
  'technical',
  'command',
  'course',
  'other',
];

const STATUSES = ['expired', 'expiring', 'planned', 'valid'];
const EXPIRING_DAY_COUNT = 60;

export const qualificationsSchema = createRecordsSchema(
  z.object({
    id: idSchema,
    name: nameSchema.min(1),
    category: z.enum(QUALIFICATION_CATEGORIES),
    completedOn: calendarDateSchema.nullable(),
    expiresOn: calendarDateSchema.nullable(),
    plannedOn: calendarDateSchema.nullable(),
    note: longTextSchema,
  }),
);

/** Returns the first of expired, expiring, planned and valid that applies. */
export function getQualificationStatus({ completedOn, expiresOn, plannedOn }, today) {
  const dueStatus = expiresOn && getDueStatus(expiresOn, today, EXPIRING_DAY_COUNT);
  if (dueStatus === 'overdue') {
    return 'expired';
  }
  if (dueStatus === 'dueSoon') {
    return 'expiring';
  }
  return plannedOn && !completedOn ? 'planned' : 'valid';
}

export function needsRenewal(qualification, today) {
  return ['expired', 'expiring'].includes(getQualificationStatus(qualification, today));
}

/** Returns true if `plannedOn` is set and no completion has followed it. */
export function hasPendingPlan({ completedOn, plannedOn }) {
  return plannedOn !== null && (completedOn === null || plannedOn > completedOn);
}

/** Returns `plannedOn` for a planned qualification, and otherwise `expiresOn`, which may be null. */
export function getStatusDate(qualification, today) {
  const isPlanned = getQualificationStatus(qualification, today) === 'planned';
  return isPlanned ? qualification.plannedOn : qualification.expiresOn;
}

/** Lists `{ status, items }` for every status, with the date nearest to `today` first. */
export function groupQualifications(qualifications, today) {
  const getDistance = (qualification) =>
    Math.abs(getDayOffset(today, getStatusDate(qualification, today) ?? MAX_DATE));
  return STATUSES.map((status) => ({
    status,
    items: qualifications
      .filter((qualification) => getQualificationStatus(qualification, today) === status)
      .sort((first, second) => getDistance(first) - getDistance(second)),
  }));
}

/**
 * Returns the expiry for a completion on `date`: the previous length of validity if it is known,
 * else the expiry entered for a planned qualification, else null.
 */
export function proposeExpiry(qualification, date) {
  const { completedOn, expiresOn } = qualification;
  if (completedOn && expiresOn) {
    return repeatInterval(completedOn, expiresOn, date);
  }
  return getQualificationStatus(qualification, date) === 'planned' ? expiresOn : null;
}

export function completeQualification(qualification, { completedOn, expiresOn }) {
  return { ...qualification, completedOn, expiresOn, plannedOn: null };
}
