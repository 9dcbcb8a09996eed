// Each function takes the log records of one vehicle, in any order.
import { compareStrings } from './collections';
import { getDayOffset } from './dates';

/** Orders records by `date`, then by `createdAt`. */
function compareLogs(first, second) {
  return (
    compareStrings(first.date, second.date) ||
    compareStrings(first.createdAt ?? '', second.createdAt ?? '')
  );
}

export function sortNewestFirst(logs) {
  return [...logs].sort(compareLogs).reverse();
}

/** Returns the last record in log order, or undefined if `logs` is empty. */
export function findLatestLog(logs) {
  return logs.reduce((latest, log) => (compareLogs(log, latest) >= 0 ? log : latest), logs[0]);
}

export function hasOdometerReading({ odometerKm }) {
  return typeof odometerKm === 'number';
}

export function findLatestReading(logs) {
  return findLatestLog(logs.filter(hasOdometerReading));
}

/** Returns the latest record that precedes `log` and has a higher odometer reading. */
export function findHigherEarlierReading(logs, log) {
  if (!hasOdometerReading(log)) {
    return undefined;
  }
  return findLatestReading(
    logs.filter(
      (other) =>
        other.id !== log.id && compareLogs(other, log) < 0 && other.odometerKm > log.odometerKm,
    ),
  );
}

export function isOpenFault({ kind, resolved }) {
  return kind === 'fault' && !resolved;
}

/** Returns the number of days from the fault to its resolution, or to `today` while it is open. */
export function getOpenDayCount(fault, today) {
  return getDayOffset(fault.date, fault.resolvedOn ?? today);
}

export function resolveFault(fault, { resolvedOn, resolutionNote }) {
  return { ...fault, resolved: true, resolvedOn, resolutionNote };
}

/** Keeps `resolutionNote`, which records the repair that was attempted. */
export function reopenFault({ resolvedOn, ...fault }) {
  return { ...fault, resolved: false };
}
