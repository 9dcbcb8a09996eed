import { z } from 'zod';

import { ENTRY_TYPES, isExclusiveType, MAX_ENTRY_HOURS } from './entryTypes';
import {
  calendarDateSchema,
  createRecordsSchema,
  idSchema,
  longTextSchema,
  nameSchema,
  timestampSchema,
} from './schemas';

export const entrySchema = z.object({
  id: idSchema,
  date: calendarDateSchema,
  type: z.enum(ENTRY_TYPES),
  hours: z.number().min(0).max(MAX_ENTRY_HOURS),
  label: nameSchema.nullable(),
  seriesId: idSchema.optional(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const noteSchema = z.object({
  date: calendarDateSchema,
  text: longTextSchema.min(1),
});

function hasUniqueExclusiveDates(entries) {
  const dates = entries.filter(({ type }) => isExclusiveType(type)).map(({ date }) => date);
  return new Set(dates).size === dates.length;
}

export const scheduleSchema = z.object({
  entries: createRecordsSchema(entrySchema).refine(
    hasUniqueExclusiveDates,
    'A date has more than one entry of an exclusive type',
  ),
  notes: z.array(noteSchema),
});

export function removeEntries(schedule, removedEntries) {
  const removedIds = new Set(removedEntries.map(({ id }) => id));
  return { ...schedule, entries: schedule.entries.filter(({ id }) => !removedIds.has(id)) };
}

/** Lists the entries that were added together with `entry`, including `entry`. */
export function listSeriesEntries(entries, entry) {
  return entry.seriesId ? entries.filter(({ seriesId }) => seriesId === entry.seriesId) : [entry];
}

/** Sets the note of `date`. Empty `text` removes the note. */
export function setNote(schedule, date, text) {
  const otherNotes = schedule.notes.filter((note) => note.date !== date);
  return { ...schedule, notes: text === '' ? otherNotes : [...otherNotes, { date, text }] };
}
