import { compareStrings, groupByKey } from './collections';
import { listInspectionStates } from './inspections';
import { sumDecimals } from './numbers';
import { compareNaturally } from './text';
import { isOpenFault, sortNewestFirst } from './vehicleLogs';

/** Derives the readiness of one vehicle from its log records, which may be in any order. */
export function getVehicleStatus(logs, today) {
  const openFaults = sortNewestFirst(logs.filter(isOpenFault));
  const inspections = listInspectionStates(logs, today);
  const failedInspections = inspections.map(({ failedLog }) => failedLog).filter(Boolean);
  const dueInspectionCount = inspections.filter(
    ({ failedLog, dueStatus }) => failedLog || dueStatus !== 'notDue',
  ).length;
  return {
    isOutOfService: openFaults.some(({ isOutOfService }) => isOutOfService),
    openFaults,
    openFaultCount: openFaults.length,
    failedInspections,
    hasFailedInspection: failedInspections.length > 0,
    inspectionDeadlines: inspections
      .filter(({ dueOn }) => dueOn !== null)
      .map(({ title, dueOn, dueStatus }) => ({ title, dueOn, dueStatus }))
      .sort((first, second) => compareStrings(first.dueOn, second.dueOn)),
    dueInspectionCount,
    needsAttention: openFaults.length > 0 || dueInspectionCount > 0,
  };
}

/** Lists `{ vehicle, status }`: those that need attention first, then by call sign. */
export function listVehicleOverviews({ vehicles, logs }, today) {
  const logsByVehicleId = groupByKey(logs, ({ vehicleId }) => vehicleId);
  return vehicles
    .map((vehicle) => ({
      vehicle,
      status: getVehicleStatus(logsByVehicleId.get(vehicle.id) ?? [], today),
    }))
    .sort(
      (first, second) =>
        Number(second.status.needsAttention) - Number(first.status.needsAttention) ||
        compareNaturally(first.vehicle.callSign, second.vehicle.callSign),
    );
}

/** Maps each list filter to a vehicle's contribution to its total. */
const FILTER_COUNTS = {
  inService: ({ isOutOfService }) => (isOutOfService ? 0 : 1),
  openFaults: ({ openFaultCount }) => openFaultCount,
  inspectionsDue: ({ dueInspectionCount }) => dueInspectionCount,
};

export function getFilterTotal(overviews, filterName) {
  return sumDecimals(overviews.map(({ status }) => FILTER_COUNTS[filterName](status)));
}

/** Returns the overviews that contribute to the total of `filterName`, or all if it is null. */
export function filterOverviews(overviews, filterName) {
  return filterName === null
    ? overviews
    : overviews.filter(({ status }) => FILTER_COUNTS[filterName](status) > 0);
}
