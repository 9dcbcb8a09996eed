import { randomUUID } from 'node:crypto';

import { getDefaultHours } from '../../src/domain/entryTypes';
import { DEFAULT_ITEM_FIELDS } from '../../src/domain/equipment';

export const TODAY = '2025-03-13';
export const TIMESTAMP = '2025-03-01T08:00:00.000Z';

/** By default shift II is the own shift and is on duty on 1 March 2025, and therefore on TODAY. */
export function createSettings(overrides) {
  return {
    displayName: 'Nowak',
    role: 'firefighter',
    ownShift: 'II',
    rotationRefDate: '2025-03-01',
    rotationRefShift: 'II',
    theme: 'dark',
    normOverrides: {},
    chatRoomCode: null,
    deviceId: '9d1c7e52-3b6a-4f08-8c41-2a7e5d90b613',
    ...overrides,
  };
}

export function createEntry({ type = 'overtime', ...overrides } = {}) {
  return {
    id: randomUUID(),
    date: TODAY,
    type,
    hours: type === 'overtime' ? 2 : getDefaultHours(type),
    label: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function createSchedule(entries = [], notes = []) {
  return { entries: entries.map(createEntry), notes };
}

export function createVehicle(overrides) {
  return {
    id: 'pumper',
    callSign: '301-21',
    type: 'Rescue pumper',
    plate: '',
    year: null,
    seats: null,
    notes: '',
    ...overrides,
  };
}

export function createLog(overrides) {
  return {
    id: randomUUID(),
    vehicleId: 'pumper',
    date: '2025-03-11',
    text: '',
    resolved: false,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function createFault(overrides) {
  return createLog({ kind: 'fault', text: 'Pump leaks', ...overrides });
}

export function createInspection(overrides) {
  return createLog({ kind: 'inspection', title: 'Service', result: 'passed', ...overrides });
}

export function createFleet(logs = [], vehicles = [createVehicle()]) {
  return { vehicles, logs };
}

export function createItem(overrides) {
  return { ...DEFAULT_ITEM_FIELDS, id: randomUUID(), name: 'Chainsaw', ...overrides };
}

export function createQualification(overrides) {
  return {
    id: randomUUID(),
    name: 'First aid',
    category: 'firstAid',
    completedOn: null,
    expiresOn: null,
    plannedOn: null,
    note: '',
    ...overrides,
  };
}

export function createScheduleFileContent(overrides) {
  return {
    format: 'shift-schedule',
    version: 1,
    settings: { ownShift: 'II', rotationRefDate: '2025-03-01', rotationRefShift: 'II' },
    entries: [],
    notes: [],
    ...overrides,
  };
}

/** Option A is correct unless `overrides` says otherwise. */
export function createQuestion(overrides) {
  return {
    id: randomUUID(),
    category: 'First aid',
    prompt: 'How many?',
    options: ['One', 'Two', 'Three'],
    correctIndex: 0,
    explanation: null,
    ...overrides,
  };
}

export function createQuestions(length, overrides) {
  return Array.from({ length }, (_, index) =>
    createQuestion({ prompt: `Prompt ${index + 1}`, ...overrides }),
  );
}

export function createResult(overrides) {
  return {
    id: randomUUID(),
    takenAt: TIMESTAMP,
    category: 'First aid',
    total: 5,
    correct: 4,
    durationSec: 60,
    ...overrides,
  };
}

export function createMessage(overrides) {
  return {
    id: randomUUID(),
    deviceId: '8b41d7a3-52c9-4e6f-b0d8-1c3a9e7f6502',
    author: 'Zielińska',
    body: 'Tanker is refuelled',
    sentAt: TIMESTAMP,
    ...overrides,
  };
}
