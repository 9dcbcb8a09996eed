import { z } from 'zod';

import { mergeRecords } from './collections';
import { createFileHeader, parseFile, parseRows, skipDuplicateRows } from './importFile';
import {
  createNumericSchema,
  createOptionalSchema,
  importedIdSchema,
  importedTextSchema,
} from './importSchemas';
import { hasCorrectOption, optionsSchema, unifyCategories } from './questions';
import { longTextSchema, nameSchema } from './schemas';

export { ImportError } from './importFile';

const FORMAT = 'question-bank';

const fileSchema = z.object({ questions: z.array(z.unknown()) });

const questionRowSchema = z
  .object({
    id: createOptionalSchema(importedIdSchema),
    category: importedTextSchema.pipe(nameSchema.min(1)),
    prompt: importedTextSchema.pipe(longTextSchema.min(1)),
    options: z.array(importedTextSchema).pipe(optionsSchema),
    correctIndex: createNumericSchema(z.int()),
    explanation: createOptionalSchema(importedTextSchema.pipe(longTextSchema)),
  })
  .refine(hasCorrectOption, { path: ['correctIndex'] });

export function createQuestionBankFile({ questions, exportedAt }) {
  return { ...createFileHeader(FORMAT, exportedAt), questions };
}

/** Parses a question bank file or throws an ImportError. A question without an id has `id: null`. */
export function parseQuestionBankFile(text) {
  const file = parseFile(text, FORMAT, fileSchema);
  const validRows = parseRows(file.questions, {
    section: 'questions',
    schema: questionRowSchema,
    labelField: 'prompt',
  });
  const { rows, skippedRows } = skipDuplicateRows(validRows, ({ id }) => id, 'duplicateId');
  return { questions: rows.map(({ record }) => record), skippedRows };
}

function getContentKey({ category, prompt, options }) {
  return JSON.stringify([category, prompt, options]);
}

/** Updates questions with a known id, and adds those whose category, prompt and options are new. */
export function mergeQuestions(questions, importedQuestions, createId) {
  const knownIds = new Set(questions.map(({ id }) => id));
  const unifiedQuestions = unifyCategories(questions, importedQuestions);
  const { records, updatedCount } = mergeRecords(
    questions,
    unifiedQuestions.filter(({ id }) => knownIds.has(id)),
  );
  const candidates = unifiedQuestions.filter(({ id }) => !knownIds.has(id));

  const contentKeys = new Set(records.map(getContentKey));
  const addedQuestions = [];
  for (const question of candidates) {
    const contentKey = getContentKey(question);
    if (!contentKeys.has(contentKey)) {
      contentKeys.add(contentKey);
      addedQuestions.push({ ...question, id: question.id ?? createId() });
    }
  }
  return {
    questions: [...records, ...addedQuestions],
    addedCount: addedQuestions.length,
    updatedCount,
    duplicateCount: candidates.length - addedQuestions.length,
  };
}
