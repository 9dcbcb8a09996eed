// Each function takes the log records of one vehicle, in any order.
import { groupByKey, upsertRecord } from './collections';
import { repeatInterval } from './dates';
import { getDueStatus } from './deadlines';
import { getCaselessKey } from './text';
import { findLatestLog } from './vehicleLogs';

const DUE_SOON_DAY_COUNT = 30;

function groupInspectionsByTitle(logs) {
  const inspections = logs.filter(({ kind }) => kind === 'inspection');
  return groupByKey(inspections, ({ title = '' }) => getCaselessKey(title));
}

function isPassed({ result }) {
  return result === 'passed';
}

function listPasses(logs, title) {
  return groupInspectionsByTitle(logs).get(getCaselessKey(title))?.filter(isPassed) ?? [];
}

/**
 * Returns the state of each inspection title. `dueOn` is the `nextDueOn` of its latest pass, or
 * null. `failedLog` is its latest record if that record failed, or null.
 */
export function listInspectionStates(logs, today) {
  return [...groupInspectionsByTitle(logs).values()].map((inspections) => {
    const latestLog = findLatestLog(inspections);
    const latestPass = findLatestLog(inspections.filter(isPassed));
    const dueOn = latestPass?.nextDueOn ?? null;
    return {
      title: (latestPass ?? latestLog).title,
      dueOn,
      dueStatus: dueOn ? getDueStatus(dueOn, today, DUE_SOON_DAY_COUNT) : 'notDue',
      failedLog: latestLog.result === 'failed' ? latestLog : null,
    };
  });
}

/** Applies the interval last used for `title` to `date`, or returns null if there is none. */
export function proposeNextDueOn(logs, { title, date }) {
  const previousPass = findLatestLog(listPasses(logs, title).filter(({ nextDueOn }) => nextDueOn));
  return previousPass ? repeatInterval(previousPass.date, previousPass.nextDueOn, date) : null;
}

/** Returns the due date that saving `log`, a pass without `nextDueOn`, would remove; else null. */
export function findClearedDueDate(logs, log) {
  if (!isPassed(log)) {
    return null;
  }
  const getDueOn = (records) => findLatestLog(listPasses(records, log.title))?.nextDueOn ?? null;
  return getDueOn(upsertRecord(logs, log)) === null ? getDueOn(logs) : null;
}
