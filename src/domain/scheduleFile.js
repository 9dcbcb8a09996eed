import { z } from 'zod';

import { compareStrings } from './collections';
import { ENTRY_TYPES, getDefaultHours, getHoursConstraints, isExclusiveType } from './entryTypes';
import { createFileHeader, parseFile, parseRows, skipDuplicateRows } from './importFile';
import {
  createKeywordSchema,
  createNumericSchema,
  createOptionalSchema,
  importedDateSchema,
  importedIdSchema,
  importedTextSchema,
} from './importSchemas';
import { roundToHundredths } from './numbers';
import { SHIFTS } from './rotation';
import { entrySchema, noteSchema } from './schedule';
import { nameSchema, timestampSchema } from './schemas';

export { ImportError } from './importFile';

export const EXPORT_SCOPES = ['all', 'crew'];

const FORMAT = 'shift-schedule';
const CREW_ENTRY_TYPES = ['training', 'drill', 'trip'];

const shiftSchema = createKeywordSchema(SHIFTS);

const fileSchema = z.object({
  scope: createOptionalSchema(createKeywordSchema(EXPORT_SCOPES)),
  settings: createOptionalSchema(
    z.object({
      ownShift: shiftSchema,
      rotationRefDate: importedDateSchema,
      rotationRefShift: shiftSchema,
      previousShifts: z
        .array(z.object({ shift: shiftSchema, endDate: importedDateSchema }))
        .nullable()
        .transform((shifts) =>
          shifts?.sort((first, second) => compareStrings(first.endDate, second.endDate)),
        )
        .optional(),
    }),
  ),
  entries: z.array(z.unknown()),
  notes: z.array(z.unknown()).nullish(),
});

function hasValidHours({ type, hours }) {
  const constraints = getHoursConstraints(type);
  if (hours === null) {
    return constraints === null || constraints.isOptional;
  }
  return hours >= (constraints?.min ?? 0) && hours === roundToHundredths(hours);
}

function applyEntryDefaults({ seriesId, ...entry }) {
  // The default is derived from the row, so that importing the row again changes nothing.
  const createdAt = entry.createdAt ?? `${entry.date}T00:00:00Z`;
  return {
    ...entry,
    ...(seriesId && { seriesId }),
    hours: entry.hours ?? getDefaultHours(entry.type),
    createdAt,
    updatedAt: entry.updatedAt ?? createdAt,
  };
}

const entryRowSchema = z
  .object({
    id: importedIdSchema,
    date: importedDateSchema,
    type: createKeywordSchema(ENTRY_TYPES),
    hours: createNumericSchema(entrySchema.shape.hours).nullable().default(null),
    label: createOptionalSchema(importedTextSchema.pipe(nameSchema)),
    seriesId: createOptionalSchema(importedIdSchema),
    createdAt: createOptionalSchema(timestampSchema),
    updatedAt: createOptionalSchema(timestampSchema),
  })
  .refine(hasValidHours, { path: ['hours'] })
  .transform(applyEntryDefaults);

const noteRowSchema = z.object({
  date: importedDateSchema,
  text: importedTextSchema.pipe(noteSchema.shape.text),
});

/** Returns the content of a schedule file. The scope "crew" omits everything personal. */
export function createScheduleFile({ settings, entries, notes, scope, exportedAt }) {
  const { ownShift, rotationRefDate, rotationRefShift, previousShifts = [] } = settings;
  const header = { ...createFileHeader(FORMAT, exportedAt), scope };
  const rotation = { ownShift, rotationRefDate, rotationRefShift };
  if (scope === 'crew') {
    const crewEntries = entries.filter(({ type }) => CREW_ENTRY_TYPES.includes(type));
    return { ...header, settings: rotation, entries: crewEntries, notes: [] };
  }
  return {
    ...header,
    settings: previousShifts.length > 0 ? { ...rotation, previousShifts } : rotation,
    entries,
    notes,
  };
}

/**
 * Parses a schedule file or throws an ImportError. `settings` is null if the file has none.
 * `entryRows` and `noteRows` pair the records with their row numbers.
 */
export function parseScheduleFile(text) {
  const file = parseFile(text, FORMAT, fileSchema);
  const validEntries = parseRows(file.entries, {
    section: 'entries',
    schema: entryRowSchema,
    labelField: 'date',
  });
  const uniqueEntries = skipDuplicateRows(validEntries, ({ id }) => id, 'duplicateId');
  const entries = skipDuplicateRows(
    uniqueEntries,
    ({ type, date }) => (isExclusiveType(type) ? date : null),
    'dateConflict',
  );
  const notes = parseRows(file.notes ?? [], {
    section: 'notes',
    schema: noteRowSchema,
    labelField: 'date',
  });
  return {
    scope: file.scope ?? 'all',
    settings: file.settings,
    entries: entries.rows.map(({ record }) => record),
    notes: notes.rows.map(({ record }) => record),
    entryRows: entries.rows,
    noteRows: notes.rows,
    skippedRows: [...entries.skippedRows, ...notes.skippedRows],
  };
}
