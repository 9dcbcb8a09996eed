import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

export const MIN_DATE = '1900-01-01';
export const MAX_DATE = '2100-12-31';
export const MAX_NAME_LENGTH = 120;
export const MAX_LONG_TEXT_LENGTH = 2000;

export const idSchema = z.string().min(1).max(64);
export const calendarDateSchema = z.iso
  .date()
  .refine((date) => date >= MIN_DATE && date <= MAX_DATE);
export const nameSchema = z.string().max(MAX_NAME_LENGTH);
export const longTextSchema = z.string().max(MAX_LONG_TEXT_LENGTH);

/** Keeps the precision of `text`. Returns null or undefined if `text` is not a valid time. */
function convertToUtc(text) {
  const timestamp = parseISO(text).toJSON();
  return text.includes('.') ? timestamp : timestamp?.replace('.000', '');
}

/** A UTC timestamp. Any other ISO 8601 spelling, such as one with an offset, is converted to one. */
export const timestampSchema = z.union([
  z.iso.datetime(),
  z
    .string()
    .trim()
    .regex(/^\d{4}-\d{2}-\d{2}/)
    .transform(convertToUtc)
    .pipe(z.iso.datetime()),
]);

/** An array of records with unique ids. */
export function createRecordsSchema(recordSchema) {
  return z
    .array(recordSchema)
    .refine(
      (records) => new Set(records.map(({ id }) => id)).size === records.length,
      'An id occurs more than once',
    );
}
