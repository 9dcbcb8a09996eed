// Schemas that accept the spellings which editors and scripts produce for the same value.
import { z } from 'zod';

import { parseDecimal } from './numbers';
import { calendarDateSchema, idSchema } from './schemas';

function normalizeKeyword(text) {
  return text.toLowerCase().replace(/[\s_-]/g, '');
}

/** Accepts one of `keywords`, ignoring case, spaces, hyphens and underscores. */
export function createKeywordSchema(keywords) {
  const keywordsByKey = new Map(keywords.map((keyword) => [normalizeKeyword(keyword), keyword]));
  return z
    .string()
    .transform((text) => keywordsByKey.get(normalizeKeyword(text)))
    .pipe(z.enum(keywords));
}

/** Extends `numberSchema` to a number written as text. Blank text is invalid. */
export function createNumericSchema(numberSchema) {
  return z.union([z.number(), z.string().transform(parseDecimal)]).pipe(numberSchema);
}

function isBlank(text) {
  return text.trim() === '';
}

/** Parses an absent, null or blank value as null, and any other value with `schema`. */
export function createOptionalSchema(schema) {
  return z
    .preprocess(
      (value) => (typeof value === 'string' && isBlank(value) ? null : value),
      schema.nullable(),
    )
    .default(null);
}

/** Trimmed text with LF line ends. A spreadsheet writes text such as "24" as a number. */
export const importedTextSchema = z.union([
  z
    .string()
    .trim()
    .overwrite((text) => text.replace(/\r\n?/g, '\n')),
  z.number().transform(String),
]);

export const importedIdSchema = importedTextSchema.pipe(idSchema);

export const importedDateSchema = z.string().trim().pipe(calendarDateSchema);
