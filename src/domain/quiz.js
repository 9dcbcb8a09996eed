import { z } from 'zod';

import { groupByKey } from './collections';
import { createRecordsSchema, idSchema, nameSchema, timestampSchema } from './schemas';

export const MIN_QUIZ_LENGTH = 5;
export const MAX_QUIZ_LENGTH = 50;

const countsSchema = z
  .object({ total: z.int().positive(), correct: z.int().min(0) })
  .refine(({ correct, total }) => correct <= total, { path: ['correct'] });

export const testResultsSchema = createRecordsSchema(
  countsSchema.safeExtend({
    id: idSchema,
    takenAt: timestampSchema,
    category: nameSchema.nullable(),
    durationSec: z.int().min(0),
    // The counts per category of a test whose `category` is null.
    categoryCounts: z.array(countsSchema.safeExtend({ category: nameSchema })).optional(),
  }),
);

/** Draws up to `count` questions without repeats. `getRandom` returns a number in [0, 1). */
export function drawQuestions(questions, count, getRandom) {
  return questions
    .map((question) => ({ question, sortKey: getRandom() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .slice(0, count)
    .map(({ question }) => question);
}

export function isCorrectAnswer({ question, selectedIndex }) {
  return selectedIndex === question.correctIndex;
}

function countAnswers(answers) {
  return { total: answers.length, correct: answers.filter(isCorrectAnswer).length };
}

/** `answers` is an array of `{ question, selectedIndex }`. The result refers to no question. */
export function createTestResult({ id, category, answers, startedAt, finishedAt }) {
  const categoryCounts = [...groupByKey(answers, ({ question }) => question.category)].map(
    ([name, group]) => ({ category: name, ...countAnswers(group) }),
  );
  return {
    id,
    takenAt: finishedAt.toISOString(),
    category,
    ...countAnswers(answers),
    // The device clock can be set back during a test.
    durationSec: Math.max(0, Math.round((finishedAt - startedAt) / 1000)),
    ...(category === null && { categoryCounts }),
  };
}
