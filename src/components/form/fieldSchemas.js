// Schemas for form input. Their error messages are shown under the field.
import { z } from 'zod';

import { parseDecimal } from '../../domain/numbers';
import { calendarDateSchema } from '../../domain/schemas';
import { t } from '../../i18n';

const DIGITS_PATTERN = /^\d+$/;

/** Trimmed text. It may be empty unless `requiredMessage` is given. */
export function createTextSchema({ maxLength, requiredMessage }) {
  const schema = z
    .string()
    .trim()
    .max(maxLength, {
      error: ({ input }) => t('validation.tooLong', { maxLength, length: [...input].length }),
    });
  return requiredMessage ? schema.min(1, requiredMessage) : schema;
}

/** A calendar date that is not after `today`. */
export function createPastDateSchema(today) {
  return calendarDateSchema.refine((date) => date <= today, t('validation.futureDate'));
}

/** Returns the message for invalid number input, or null if `text` is valid. */
export function getNumberError(text, { min, max, isInteger, isOptional }) {
  if (isOptional && text.trim() === '') {
    return null;
  }
  const value = parseDecimal(text);
  const isInRange = value !== null && value >= min && value <= max;
  if (isInteger) {
    return isInRange && DIGITS_PATTERN.test(text.trim())
      ? null
      : t('validation.integer', { min, max });
  }
  if (value === null && text.trim() !== '') {
    return t('validation.decimalFormat');
  }
  return isInRange ? null : t('validation.numberRange', { min, max });
}

/** Parses text to a number. Blank optional input becomes null. */
export function createNumberSchema(constraints) {
  return z
    .string()
    .refine((text) => getNumberError(text, constraints) === null, {
      error: ({ input }) => getNumberError(input, constraints),
    })
    .transform(parseDecimal);
}

/** Returns the initial text of a number field, without grouping. */
export function formatNumberInput(value) {
  return String(value ?? '');
}

/** Adds cross-field validation. `getErrors(values)` maps field names to a message or a falsy value. */
export function addFieldRules(schema, getErrors) {
  return schema.superRefine((values, context) => {
    for (const [fieldName, message] of Object.entries(getErrors(values))) {
      if (message) {
        context.addIssue({ code: 'custom', path: [fieldName], message });
      }
    }
  });
}
