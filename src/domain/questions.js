import { z } from 'zod';

import { groupByKey } from './collections';
import { createRecordsSchema, idSchema, longTextSchema, nameSchema } from './schemas';
import { compareNaturally, getCaselessKey } from './text';

export const MIN_OPTION_COUNT = 2;
export const MAX_OPTION_COUNT = 6;
export const MAX_OPTION_LENGTH = 1000;

export const optionsSchema = z
  .array(z.string().min(1).max(MAX_OPTION_LENGTH))
  .min(MIN_OPTION_COUNT)
  .max(MAX_OPTION_COUNT);

export function hasCorrectOption({ options, correctIndex }) {
  return options[correctIndex] !== undefined;
}

export const questionsSchema = createRecordsSchema(
  z
    .object({
      id: idSchema,
      category: nameSchema.min(1),
      prompt: longTextSchema.min(1),
      options: optionsSchema,
      correctIndex: z.int(),
      explanation: longTextSchema.nullable(),
    })
    .refine(hasCorrectOption, { path: ['correctIndex'] }),
);

/** Lists `{ category, questionCount }` in natural order. */
export function listCategories(questions) {
  return [...groupByKey(questions, ({ category }) => category)]
    .map(([category, { length }]) => ({ category, questionCount: length }))
    .sort((first, second) => compareNaturally(first.category, second.category));
}

/** Returns the questions of `category`, or all of them if it is null. */
export function filterByCategory(questions, category) {
  return category === null
    ? questions
    : questions.filter((question) => question.category === category);
}

/** Returns `newQuestions` with each category spelled as it first appears in either list. */
export function unifyCategories(questions, newQuestions) {
  const groups = groupByKey([...questions, ...newQuestions], ({ category }) =>
    getCaselessKey(category),
  );
  return newQuestions.map((question) => ({
    ...question,
    category: groups.get(getCaselessKey(question.category))[0].category,
  }));
}

/** Returns the index of the correct option after a removal, or null if it is the removed one. */
export function getCorrectIndexAfterRemoval(correctIndex, removedIndex) {
  if (correctIndex === removedIndex) {
    return null;
  }
  return correctIndex > removedIndex ? correctIndex - 1 : correctIndex;
}
