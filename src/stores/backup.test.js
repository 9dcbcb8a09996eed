import * as fc from 'fast-check';

import backupV1 from '../../tests/fixtures/backup-v1.json';
import {
  assertProperty,
  entriesArbitrary,
  notesArbitrary,
  settingsArbitrary,
} from '../../tests/support/arbitraries';
import { TIMESTAMP, TODAY } from '../../tests/support/factories';
import { createCorruptionArbitrary, getParseOutcome } from '../../tests/support/fileArbitraries';
import { mapValues } from '../domain/collections';
import { calculateHoursSummary } from '../domain/hours';
import { createBackup, parseBackup } from './backup';

const DEVICE = { chatRoomCode: 'K7M2QX9A', deviceId: 'this-device' };
const states = parseBackup(JSON.stringify(backupV1), DEVICE);

function parseWithStores(stores) {
  return parseBackup(
    JSON.stringify({ ...backupV1, stores: { ...backupV1.stores, ...stores } }),
    DEVICE,
  );
}

describe('the version 1 fixture', () => {
  test('restores with the same half-year totals', () => {
    const summary = calculateHoursSummary({
      settings: states.settings,
      ...states.schedule,
      halfYearKey: '2025-H1',
      today: TODAY,
    });

    expect(summary).toMatchObject({
      shiftCount: 43,
      leaveHours: 48,
      overtimeHours: 10,
      workedHours: 1098,
      balanceHours: 66,
    });
  });

  test('restores every stored field', () => {
    expect(states).toMatchObject(mapValues(backupV1.stores, ({ state }) => state));
  });
});

test('a backup contains neither the room code nor the device id', () => {
  expect(JSON.stringify(createBackup(states, TIMESTAMP))).not.toMatch(/K7M2QX9A|this-device/);
});

test('parsing a backup returns the same states', () => {
  assertProperty(
    fc.property(settingsArbitrary, entriesArbitrary, notesArbitrary, (settings, entries, notes) => {
      const expectedStates = { ...states, settings, schedule: { entries, notes } };

      expect(
        parseBackup(JSON.stringify(createBackup(expectedStates, TIMESTAMP)), settings),
      ).toEqual(expectedStates);
    }),
  );
});

test('rejects a store with a newer version', () => {
  expect(() => parseWithStores({ equipment: { version: 99, state: [] } })).toThrow(
    expect.objectContaining({ name: 'ImportError', code: 'newerVersion' }),
  );
});

test('rejects a backup that lacks a store', () => {
  expect(() => parseWithStores({ equipment: undefined })).toThrow('"stores.equipment"');
});

test('names the path of an invalid value', () => {
  expect(() => parseWithStores({ equipment: { version: 1, state: [{}] } })).toThrow(
    '"stores.equipment.state.0.id"',
  );
});

test('returns states or throws an ImportError for any JSON', () => {
  assertProperty(
    fc.property(createCorruptionArbitrary(backupV1), (text) => {
      expect(getParseOutcome(() => parseBackup(text, DEVICE))).toMatch(/^(parsed|ImportError)$/);
    }),
    1000,
  );
});
