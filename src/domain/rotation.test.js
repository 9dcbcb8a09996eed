import * as fc from 'fast-check';

import { assertProperty, dateArbitrary, settingsArbitrary } from '../../tests/support/arbitraries';
import { createSettings } from '../../tests/support/factories';
import { addCalendarDays } from './dates';
import { getShiftForDate, isOwnShiftDay, SHIFTS } from './rotation';

test.each([
  ['2025-03-01', 'II'],
  ['2025-02-28', 'I'],
  ['2024-02-29', 'II'],
  ['2025-03-29', 'III'],
  ['2025-03-30', 'I'],
  ['2025-03-31', 'II'],
])('returns the shift of %s as %s when 1 March 2025 is II', (date, expectedShift) => {
  expect(getShiftForDate(createSettings(), date)).toBe(expectedShift);
});

test('assigns each date to exactly one shift', () => {
  assertProperty(
    fc.property(settingsArbitrary, dateArbitrary, (settings, date) => {
      const shiftsOnDuty = SHIFTS.filter((ownShift) =>
        isOwnShiftDay({ ...settings, ownShift }, date),
      );

      expect(shiftsOnDuty).toHaveLength(1);
    }),
  );
});

test('assigns consecutive dates to consecutive shifts', () => {
  const nextShifts = { I: 'II', II: 'III', III: 'I' };
  assertProperty(
    fc.property(settingsArbitrary, dateArbitrary, (settings, date) => {
      const expectedShift = nextShifts[getShiftForDate(settings, date)];

      expect(getShiftForDate(settings, addCalendarDays(date, 1))).toBe(expectedShift);
    }),
  );
});
