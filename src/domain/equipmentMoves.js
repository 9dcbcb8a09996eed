// These updates span two stores. Each returns `equipment` before `vehicles`, the order in which they
// are written, so that an interruption never leaves an item on a deleted vehicle.
import { findRecord, removeRecord, upsertRecord } from './collections';
import { DEFAULT_ITEM_FIELDS } from './equipment';
import { removeVehicle } from './fleet';

/**
 * Returns the vehicles state with the log records of a move, or no state if the vehicle is
 * unchanged. `previousItem` is undefined for a new item, and `item` for a deleted one.
 */
function appendMoveLogs(fleet, { previousItem, item, createLog }) {
  if (previousItem?.vehicleId === item?.vehicleId) {
    return {};
  }
  const logs = [
    { kind: 'removedEquipment', ...previousItem },
    { kind: 'addedEquipment', ...item },
  ]
    .filter(({ vehicleId }) => findRecord(fleet.vehicles, vehicleId))
    .map(({ kind, vehicleId, name, location }) =>
      createLog({ kind, vehicleId, text: name, compartment: location }),
    );
  return logs.length > 0 ? { vehicles: { ...fleet, logs: [...fleet.logs, ...logs] } } : {};
}

/** Adds or replaces `item` and logs a change of vehicle. `createLog(fields)` completes a record. */
export function saveItem({ equipment, vehicles }, item, createLog) {
  return {
    equipment: upsertRecord(equipment, item),
    ...appendMoveLogs(vehicles, { previousItem: findRecord(equipment, item.id), item, createLog }),
  };
}

/** Puts the register's item `itemId`, or `newItem` if `itemId` is null, on a vehicle on `date`. */
export function putItemOnVehicle(
  states,
  { itemId, newItem, vehicleId, compartment, date, odometerKm },
  createLog,
) {
  const item = findRecord(states.equipment, itemId) ?? { ...DEFAULT_ITEM_FIELDS, ...newItem };
  return saveItem(states, { ...item, vehicleId, location: compartment }, (fields) =>
    createLog({ ...fields, date, odometerKm: fields.vehicleId === vehicleId ? odometerKm : null }),
  );
}

export function deleteItem({ equipment, vehicles }, itemId, createLog) {
  return {
    equipment: removeRecord(equipment, itemId),
    ...appendMoveLogs(vehicles, { previousItem: findRecord(equipment, itemId), createLog }),
  };
}

/** Deletes a vehicle and its log. Its items remain, with the call sign as their location. */
export function deleteVehicle({ equipment, vehicles }, { id, callSign }) {
  return {
    equipment: equipment.map((item) =>
      item.vehicleId === id ? { ...item, vehicleId: null, location: callSign } : item,
    ),
    vehicles: removeVehicle(vehicles, id),
  };
}
