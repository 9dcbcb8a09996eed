import * as fc from 'fast-check';

import {
  assertProperty,
  entriesArbitrary,
  notesArbitrary,
  settingsArbitrary,
} from '../../tests/support/arbitraries';
import {
  createEntry,
  createSchedule,
  createScheduleFileContent,
  createSettings,
  TIMESTAMP,
} from '../../tests/support/factories';
import { createCorruptionArbitrary, getParseOutcome } from '../../tests/support/fileArbitraries';
import { ENTRY_TYPES } from './entryTypes';
import { scheduleSchema } from './schedule';
import { createScheduleFile, parseScheduleFile } from './scheduleFile';

const entry = createEntry({ hours: 6.5, createdAt: '2025-03-13T08:00:00Z' });

function createText(overrides) {
  return JSON.stringify(createScheduleFileContent({ entries: [entry], ...overrides }), null, 2);
}

function parseEntry(overrides) {
  return parseScheduleFile(createText({ entries: [{ ...entry, ...overrides }] }));
}

describe('createScheduleFile', () => {
  const previousShifts = [{ shift: 'I', endDate: '2024-12-31' }];
  const input = {
    settings: createSettings({ previousShifts, chatRoomCode: 'K7M2QX9A' }),
    ...createSchedule(
      ENTRY_TYPES.map((type) => ({ type })),
      [{ date: '2025-03-13', text: 'Private' }],
    ),
    exportedAt: TIMESTAMP,
  };
  const expectedSettings = createScheduleFileContent().settings;

  test('a crew file has only the three settings and training, drill and trip entries', () => {
    const { settings, entries, notes } = createScheduleFile({ ...input, scope: 'crew' });

    expect(settings).toEqual(expectedSettings);
    expect(entries.map(({ type }) => type)).toEqual(['training', 'drill', 'trip']);
    expect(notes).toEqual([]);
  });

  test('a complete file adds previousShifts and no other setting', () => {
    expect(createScheduleFile({ ...input, scope: 'all' }).settings).toEqual({
      ...expectedSettings,
      previousShifts,
    });
  });

  test('parsing an exported file returns the same data', () => {
    assertProperty(
      fc.property(
        settingsArbitrary,
        entriesArbitrary,
        notesArbitrary,
        (settings, entries, notes) => {
          const file = createScheduleFile({
            settings,
            entries,
            notes,
            scope: 'all',
            exportedAt: TIMESTAMP,
          });

          expect(parseScheduleFile(JSON.stringify(file))).toEqual(
            expect.objectContaining({ settings: file.settings, entries, notes, skippedRows: [] }),
          );
        },
      ),
    );
  });
});

describe('parseScheduleFile', () => {
  test.each([
    ['empty', ' \n'],
    ['notJson', createText().slice(0, -1)],
    ['wrongFormat', '[]'],
    ['wrongFormat', createText({ format: 'other' })],
    ['newerVersion', createText({ version: 2 })],
    ['invalidDate', createText().replace('2025-03-01', '01.03.2025')],
    ['invalidContent', createText({ entries: undefined })],
  ])('throws an ImportError with the code %s', (code, text) => {
    expect(() => parseScheduleFile(text)).toThrow(
      expect.objectContaining({ name: 'ImportError', code }),
    );
  });

  test.each([
    ['a byte order mark', `\ufeff${createText()}`],
    ['CRLF line ends', createText().replaceAll('\n', '\r\n')],
    ['the version as text', createText({ version: '1' })],
    [
      'null previousShifts',
      createText().replace('"ownShift"', '"previousShifts": null, "ownShift"'),
    ],
    ['no notes', createText({ notes: undefined })],
  ])('parses a file with %s like a clean one', (description, text) => {
    expect(parseScheduleFile(text)).toEqual(parseScheduleFile(createText()));
  });

  test.each([
    { colour: 'red' },
    { type: ' OVERTIME ' },
    { hours: '6,5' },
    { date: ' 2025-03-13 ' },
    { createdAt: '2025-03-13T09:00:00+01:00' },
    { createdAt: '2025-03-13 09:00:00+0100' },
    { label: undefined },
    { label: '' },
  ])('parses an entry with %p like a clean one', (overrides) => {
    expect(parseEntry(overrides).entries).toEqual([entry]);
  });

  test.each([
    ['a\r\nb', ['a\nb']],
    [998, ['998']],
    [' ', []],
  ])('parses the note text %j as %j', (text, expectedTexts) => {
    const { notes } = parseScheduleFile(createText({ notes: [{ date: '2025-03-13', text }] }));

    expect(notes.map((note) => note.text)).toEqual(expectedTexts);
  });

  test('parses an absence that has only an id, a date and a type', () => {
    const text = createText({ entries: [{ id: 7, date: '2025-03-13', type: 'Sick leave' }] });

    expect(parseScheduleFile(text).entries).toMatchObject([
      { id: '7', type: 'sickLeave', hours: 0, label: null },
    ]);
  });

  test.each([
    [{ date: '13.03.2025' }, 'date'],
    [{ date: '2025-02-30' }, 'date'],
    [{ date: '9999-12-31' }, 'date'],
    [{ type: 'holiday' }, 'type'],
    [{ type: 'drill', hours: '' }, 'hours'],
    [{ hours: undefined }, 'hours'],
    [{ hours: 0.25 }, 'hours'],
    [{ hours: 1.032 }, 'hours'],
    [{ id: undefined }, 'id'],
  ])('skips an entry with %p for the cause "%s"', (overrides, cause) => {
    expect(parseEntry(overrides)).toMatchObject({
      entries: [],
      skippedRows: [{ rowNumber: 1, cause }],
    });
  });

  test.each([
    ['duplicateId', [entry, entry]],
    ['dateConflict', createSchedule([{ type: 'leave' }, { type: 'duty24' }]).entries],
  ])('skips the second row of a %s', (cause, entries) => {
    expect(parseScheduleFile(createText({ entries })).skippedRows).toMatchObject([
      { rowNumber: 2, date: '2025-03-13', cause },
    ]);
  });

  test('returns a storable schedule or throws an ImportError for any JSON', () => {
    const content = createScheduleFileContent({
      entries: [entry],
      notes: [{ date: '2025-03-13', text: 'Note' }],
    });
    assertProperty(
      fc.property(createCorruptionArbitrary(content), (text) => {
        expect(getParseOutcome(() => scheduleSchema.parse(parseScheduleFile(text)))).toMatch(
          /^(parsed|ImportError)$/,
        );
      }),
      1000,
    );
  });
});
