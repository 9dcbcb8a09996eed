// The fleet is the state of the vehicles store: `{ vehicles, logs }`.
import { z } from 'zod';

import { removeRecord, upsertRecord } from './collections';
import {
  calendarDateSchema,
  createRecordsSchema,
  idSchema,
  longTextSchema,
  nameSchema,
  timestampSchema,
} from './schemas';
import { getCaselessKey } from './text';

export const VEHICLE_ICON_NAMES = [
  'pumper',
  'tanker',
  'ladder',
  'truck',
  'van',
  'car',
  'ambulance',
  'boat',
];
export const EQUIPMENT_LOG_KINDS = ['addedEquipment', 'removedEquipment'];
export const INSPECTION_RESULTS = ['passed', 'failed'];
export const MAX_CALL_SIGN_LENGTH = 24;
export const MAX_PLATE_LENGTH = 12;
export const MIN_VEHICLE_YEAR = 1900;
export const MAX_SEAT_COUNT = 99;
export const MAX_ODOMETER_KM = 9_999_999;

const vehicleSchema = z.object({
  id: idSchema,
  callSign: z.string().min(1).max(MAX_CALL_SIGN_LENGTH),
  type: nameSchema.min(1),
  plate: z.string().max(MAX_PLATE_LENGTH),
  year: z.int().min(MIN_VEHICLE_YEAR).nullable(),
  seats: z.int().min(0).max(MAX_SEAT_COUNT).nullable(),
  notes: longTextSchema,
  icon: z.enum(VEHICLE_ICON_NAMES).optional(),
});

const baseLogSchema = z.object({
  id: idSchema,
  vehicleId: idSchema,
  date: calendarDateSchema,
  text: longTextSchema,
  resolved: z.boolean(),
  author: z.string().optional(),
  odometerKm: z.int().min(0).max(MAX_ODOMETER_KM).nullish(),
  createdAt: timestampSchema.optional(),
});

const logSchema = z.discriminatedUnion('kind', [
  baseLogSchema.extend({
    kind: z.literal('inspection'),
    title: nameSchema.optional(),
    result: z.enum(INSPECTION_RESULTS).optional(),
    nextDueOn: calendarDateSchema.nullish(),
  }),
  baseLogSchema.extend({
    kind: z.literal('fault'),
    isOutOfService: z.boolean().optional(),
    resolvedOn: calendarDateSchema.optional(),
    resolutionNote: longTextSchema.optional(),
    // The failed inspection from which the fault was reported.
    inspectionId: idSchema.optional(),
  }),
  baseLogSchema.extend({
    kind: z.enum(EQUIPMENT_LOG_KINDS),
    compartment: nameSchema.optional(),
  }),
]);

export const fleetSchema = z.object({
  vehicles: createRecordsSchema(vehicleSchema),
  logs: createRecordsSchema(logSchema),
});

export function findVehicleByCallSign(vehicles, callSign) {
  return vehicles.find((vehicle) => getCaselessKey(vehicle.callSign) === getCaselessKey(callSign));
}

export function listVehicleLogs({ logs }, vehicleId) {
  return logs.filter((log) => log.vehicleId === vehicleId);
}

export function saveVehicle(fleet, vehicle) {
  return { ...fleet, vehicles: upsertRecord(fleet.vehicles, vehicle) };
}

/** Removes a vehicle together with its log. */
export function removeVehicle({ vehicles, logs }, vehicleId) {
  return {
    vehicles: removeRecord(vehicles, vehicleId),
    logs: logs.filter((log) => log.vehicleId !== vehicleId),
  };
}

export function saveLog(fleet, log) {
  return { ...fleet, logs: upsertRecord(fleet.logs, log) };
}

export function removeLog(fleet, logId) {
  return { ...fleet, logs: removeRecord(fleet.logs, logId) };
}
