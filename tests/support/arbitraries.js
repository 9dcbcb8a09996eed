import * as fc from 'fast-check';

import { addCalendarDays } from '../../src/domain/dates';
import { ENTRY_TYPES, getDefaultHours, isExclusiveType } from '../../src/domain/entryTypes';
import { SHIFTS } from '../../src/domain/rotation';
import { createEntry, createSettings } from './factories';

/** Checks `property` with a fixed seed, so that every run tests the same inputs. */
export function assertProperty(property, numRuns = 100) {
  return fc.assert(property, { seed: 2448, numRuns });
}

function createDateArbitrary(firstDate, dayCount) {
  return fc.nat(dayCount - 1).map((dayOffset) => addCalendarDays(firstDate, dayOffset));
}

export const dateArbitrary = createDateArbitrary('2000-01-01', 365 * 50);

export const settingsArbitrary = fc
  .record({
    ownShift: fc.constantFrom(...SHIFTS),
    rotationRefDate: dateArbitrary,
    rotationRefShift: fc.constantFrom(...SHIFTS),
  })
  .map(createSettings);

const entryArbitrary = fc
  .record({
    date: createDateArbitrary('2025-01-01', 365),
    type: fc.constantFrom(...ENTRY_TYPES),
    hundredths: fc.integer({ min: 50, max: 2400 }),
  })
  .map(({ date, type, hundredths }) =>
    createEntry({
      date,
      type,
      hours: isExclusiveType(type) ? getDefaultHours(type) : hundredths / 100,
    }),
  );

/** Entries in 2025 with at most one exclusive entry per date. */
export const entriesArbitrary = fc.uniqueArray(entryArbitrary, {
  size: 'medium',
  selector: ({ id, type, date }) => (isExclusiveType(type) ? date : id),
});

/** Text as the note form saves it: trimmed, not empty, with LF line ends. */
const noteTextArbitrary = fc
  .string({ unit: 'grapheme' })
  .map((text) => text.replaceAll('\r', '\n').trim())
  .filter(Boolean);

export const notesArbitrary = fc.uniqueArray(
  fc.record({ date: dateArbitrary, text: noteTextArbitrary }),
  { selector: ({ date }) => date },
);
