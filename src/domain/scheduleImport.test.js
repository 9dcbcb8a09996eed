import * as fc from 'fast-check';

import { assertProperty, entriesArbitrary, notesArbitrary } from '../../tests/support/arbitraries';
import {
  createSchedule,
  createScheduleFileContent,
  createSettings,
  TODAY,
} from '../../tests/support/factories';
import { scheduleSchema } from './schedule';
import { parseScheduleFile } from './scheduleFile';
import { getAdoptableSettings, mergeSchedule } from './scheduleImport';

function parseContent(overrides) {
  return parseScheduleFile(JSON.stringify(createScheduleFileContent(overrides)));
}

function mergeEntries(currentEntries, importedEntries) {
  return mergeSchedule(
    createSchedule(currentEntries),
    parseContent(createSchedule(importedEntries)),
  );
}

function mergeNote(currentText, importedText) {
  return mergeSchedule(
    createSchedule([], [{ date: TODAY, text: currentText }]),
    parseContent({ notes: [{ date: TODAY, text: importedText }] }),
  );
}

describe('entries', () => {
  const createLeave = (id, day) => ({ id, type: 'leave', date: `2025-03-0${day}` });

  test('replaces matching ids and adds the others', () => {
    const result = mergeEntries(
      [{ id: 'a' }, { id: 'b' }],
      [{ id: 'a' }, { id: 'b', hours: 9 }, { id: 'c' }],
    );

    expect(result).toMatchObject({
      addedCount: 1,
      updatedCount: 1,
      schedule: { entries: [{ id: 'a' }, { id: 'b', hours: 9 }, { id: 'c' }] },
    });
  });

  test('skips a second exclusive entry for a date', () => {
    expect(mergeEntries([createLeave('a', 1)], [createLeave('b', 1)]).skippedRows).toMatchObject([
      { rowNumber: 1, cause: 'dateConflict' },
    ]);
  });

  test('accepts two entries that exchange dates', () => {
    expect(
      mergeEntries(
        [createLeave('a', 1), createLeave('b', 2)],
        [createLeave('a', 2), createLeave('b', 1)],
      ).skippedRows,
    ).toEqual([]);
  });

  test('skips a row whose date remains occupied because another row is skipped', () => {
    expect(
      mergeEntries(
        [createLeave('a', 1), createLeave('b', 2)],
        [createLeave('c', 1), createLeave('a', 2)],
      ).skippedRows,
    ).toHaveLength(2);
  });
});

describe('notes', () => {
  test.each([
    ['Pump leaks badly', 'Pump leaks', 'Pump leaks badly'],
    ['Pump leaks', 'Pump leaks badly', 'Pump leaks badly'],
    ['Pump leaks', 'Dentist', 'Pump leaks\nDentist'],
  ])('merges %j and %j into %j', (currentText, importedText, text) => {
    expect(mergeNote(currentText, importedText).schedule.notes).toEqual([{ date: TODAY, text }]);
  });

  test('keeps the current note and skips the row if the joined text is too long', () => {
    const text = 'a'.repeat(1000);

    expect(mergeNote(text, 'b'.repeat(1000))).toMatchObject({
      schedule: { notes: [{ text }] },
      skippedRows: [{ cause: 'noteTooLong' }],
    });
  });
});

describe('properties', () => {
  // Index ids make the two schedules share ids.
  const scheduleArbitrary = fc.record({
    entries: entriesArbitrary.map((entries) =>
      entries.map((entry, index) => ({ ...entry, id: String(index) })),
    ),
    notes: notesArbitrary,
  });

  test('a merged schedule is valid', () => {
    assertProperty(
      fc.property(scheduleArbitrary, scheduleArbitrary.map(parseContent), (schedule, file) => {
        expect(
          scheduleSchema.safeParse(mergeSchedule(schedule, file).schedule).error,
        ).toBeUndefined();
      }),
    );
  });

  test('merging a file again changes nothing', () => {
    assertProperty(
      fc.property(scheduleArbitrary, scheduleArbitrary.map(parseContent), (schedule, file) => {
        const mergedSchedule = mergeSchedule(schedule, file).schedule;

        expect(mergeSchedule(mergedSchedule, file).schedule).toEqual(mergedSchedule);
      }),
    );
  });
});

describe('getAdoptableSettings', () => {
  const rotation = { rotationRefDate: '2025-03-02', rotationRefShift: 'I' };

  test('ignores another reference date for the same rotation', () => {
    const file = parseContent({
      settings: { ...rotation, rotationRefShift: 'III', ownShift: 'II' },
    });

    expect(getAdoptableSettings(createSettings(), file)).toEqual({});
  });

  test('returns only the rotation of a crew file', () => {
    const file = parseContent({ scope: 'crew', settings: { ...rotation, ownShift: 'III' } });

    expect(getAdoptableSettings(createSettings(), file)).toEqual(rotation);
  });

  test('returns the own shift when only the transfers differ', () => {
    const settings = createSettings({ previousShifts: [{ shift: 'I', endDate: '2024-12-31' }] });

    expect(getAdoptableSettings(settings, parseContent())).toEqual({
      ownShift: 'II',
      previousShifts: [],
    });
  });
});
