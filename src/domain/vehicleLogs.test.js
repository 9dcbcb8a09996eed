import { createFault } from '../../tests/support/factories';
import { findHigherEarlierReading, findLatestReading } from './vehicleLogs';

const marchReading = createFault({ date: '2025-03-01', odometerKm: 500 });

test('takes the latest reading by date, even if an earlier one is higher', () => {
  const logs = [createFault(), marchReading, createFault({ date: '2025-01-01', odometerKm: 900 })];

  expect(findLatestReading(logs)).toBe(marchReading);
});

test('finds a higher reading on an earlier date', () => {
  expect(findHigherEarlierReading([marchReading], createFault({ odometerKm: 0 }))).toBe(
    marchReading,
  );
});

test.each([
  ['an equal reading', { odometerKm: 500 }],
  ['a lower reading with an earlier date', { date: '2025-02-01', odometerKm: 400 }],
  ['a correction of the same record', { id: marchReading.id, odometerKm: 400 }],
  ['a record without a reading', { odometerKm: null }],
])('finds no higher earlier reading for %s', (description, overrides) => {
  expect(findHigherEarlierReading([marchReading], createFault(overrides))).toBeUndefined();
});
