// The parts of file parsing that the schedule, backup and question bank formats share.
import { z } from 'zod';

import { createKeywordSchema, createNumericSchema } from './importSchemas';

const MAX_IMPORT_BYTES = 10_000_000;

/** Maps each file format to its current version. */
const FORMAT_VERSIONS = { 'shift-schedule': 1, 'watchroom-backup': 1, 'question-bank': 1 };

const formatSchema = z.object({ format: createKeywordSchema(Object.keys(FORMAT_VERSIONS)) });
const versionSchema = z.object({ version: createNumericSchema(z.int().positive()) });

/**
 * `code` is one of tooLarge, notUtf8, empty, notJson, wrongFormat, newerVersion, invalidDate and
 * invalidContent. `details` holds the known `format` of a wrong file, or an invalid value's `path`.
 */
export class ImportError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'ImportError';
    this.code = code;
    this.details = details;
  }
}

export function createFileHeader(format, exportedAt) {
  return { format, version: FORMAT_VERSIONS[format], exportedAt };
}

export function assertImportSize(byteCount) {
  if (byteCount > MAX_IMPORT_BYTES) {
    throw new ImportError(
      'tooLarge',
      `The file has ${byteCount} bytes; the limit is ${MAX_IMPORT_BYTES}`,
    );
  }
}

export function decodeFile(bytes) {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch (error) {
    throw new ImportError('notUtf8', `The file is not UTF-8: ${error.message}`);
  }
}

function parseJson(text) {
  // String.prototype.trim also removes a byte order mark.
  const trimmedText = text.trim();
  if (trimmedText === '') {
    throw new ImportError('empty', 'The file is empty');
  }
  try {
    return JSON.parse(trimmedText);
  } catch (error) {
    throw new ImportError('notJson', `The file is not JSON: ${error.message}`);
  }
}

/** Converts the first issue of a ZodError, whose path is relative to `parentPath`. */
export function createContentError({ issues: [issue] }, parentPath = []) {
  const path = [...parentPath, ...issue.path].join('.');
  const code = issue.format === 'date' ? 'invalidDate' : 'invalidContent';
  return new ImportError(code, `The value at "${path}" is invalid: ${issue.message}`, { path });
}

function parseContent(schema, content) {
  const { success, data, error } = schema.safeParse(content);
  if (!success) {
    throw createContentError(error);
  }
  return data;
}

/** Checks the format and version of the JSON `text` and parses it with `schema`. */
export function parseFile(text, expectedFormat, schema) {
  const content = parseJson(text);
  const format = formatSchema.safeParse(content).data?.format;
  if (format !== expectedFormat) {
    throw new ImportError('wrongFormat', `The file's format is not "${expectedFormat}"`, {
      format,
    });
  }
  const { version } = parseContent(versionSchema, content);
  if (version > FORMAT_VERSIONS[format]) {
    throw new ImportError(
      'newerVersion',
      `The file has version ${version}; the latest supported version is ${FORMAT_VERSIONS[format]}`,
    );
  }
  return parseContent(schema, content);
}

/**
 * Parses each of `values` with `schema`. Returns `rows` (`{ section, rowNumber, record }`) and
 * `skippedRows`, whose `cause` is the name of the first invalid field, or "row". Both carry the
 * row's `labelField` as written, by which the user can find the row.
 */
export function parseRows(values, { section, schema, labelField }) {
  const rows = [];
  const skippedRows = [];
  values.forEach((value, index) => {
    const label = value?.[labelField];
    const row = {
      section,
      rowNumber: index + 1,
      [labelField]: typeof label === 'string' ? label : null,
    };
    const { success, data, error } = schema.safeParse(value);
    if (success) {
      rows.push({ ...row, record: data });
    } else {
      skippedRows.push({ ...row, cause: error.issues[0].path[0] ?? 'row' });
    }
  });
  return { rows, skippedRows };
}

export function skipRow({ record, ...row }, cause) {
  return { ...row, cause };
}

/** Moves each row that repeats an earlier `getKey(record)` to `skippedRows`. Null keys never repeat. */
export function skipDuplicateRows(parsedRows, getKey, cause) {
  const keys = new Set();
  const rows = [];
  const skippedRows = [...parsedRows.skippedRows];
  for (const row of parsedRows.rows) {
    const key = getKey(row.record);
    if (key !== null && keys.has(key)) {
      skippedRows.push(skipRow(row, cause));
    } else {
      keys.add(key);
      rows.push(row);
    }
  }
  return { rows, skippedRows };
}
