import { getDayOffset } from './dates';

/** Returns dueSoon from `noticeDayCount` days before `dueOn` through `dueOn`, and overdue after. */
export function getDueStatus(dueOn, today, noticeDayCount) {
  if (dueOn < today) {
    return 'overdue';
  }
  return getDayOffset(today, dueOn) <= noticeDayCount ? 'dueSoon' : 'notDue';
}
