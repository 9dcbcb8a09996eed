import * as fc from 'fast-check';
import { randomUUID } from 'node:crypto';

import { assertProperty } from '../../tests/support/arbitraries';
import { createQuestion, TIMESTAMP } from '../../tests/support/factories';
import { createCorruptionArbitrary, getParseOutcome } from '../../tests/support/fileArbitraries';
import { createQuestionBankFile, mergeQuestions, parseQuestionBankFile } from './questionBankFile';
import { questionsSchema } from './questions';

const question = createQuestion({ options: ['12', '24'], correctIndex: 1 });

function createFile(overrides) {
  return createQuestionBankFile({
    questions: [{ ...question, ...overrides }],
    exportedAt: TIMESTAMP,
  });
}

function parseQuestion(overrides) {
  return parseQuestionBankFile(JSON.stringify(createFile(overrides)));
}

describe('parseQuestionBankFile', () => {
  test.each([
    {},
    { correctIndex: ' 1 ' },
    { options: [12, 24] },
    { explanation: undefined },
    { category: ' First aid ' },
  ])('parses a question with %p like the exported one', (overrides) => {
    expect(parseQuestion(overrides)).toEqual({ questions: [question], skippedRows: [] });
  });

  test.each([
    { correctIndex: '' },
    { correctIndex: null },
    { correctIndex: 2 },
    { correctIndex: -1 },
    { options: ['12'] },
    { options: ['12', ' '] },
    { options: [1, 2, 3, 4, 5, 6, 7] },
    { options: ['12', 'a'.repeat(1001)] },
    { prompt: '' },
  ])('skips invalid question %# and names its field', (overrides) => {
    expect(parseQuestion(overrides)).toMatchObject({
      questions: [],
      skippedRows: [{ rowNumber: 1, cause: Object.keys(overrides)[0] }],
    });
  });

  test('returns storable questions or throws an ImportError for any JSON', () => {
    const importText = (text) =>
      questionsSchema.parse(
        mergeQuestions([], parseQuestionBankFile(text).questions, randomUUID).questions,
      );
    assertProperty(
      fc.property(createCorruptionArbitrary(createFile()), (text) => {
        expect(getParseOutcome(() => importText(text))).toMatch(/^(parsed|ImportError)$/);
      }),
      1000,
    );
  });
});

describe('mergeQuestions', () => {
  const mergeQuestion = (overrides) =>
    mergeQuestions([question], parseQuestion(overrides).questions, randomUUID).questions;

  test('updates a question with a known id', () => {
    expect(mergeQuestion({ prompt: 'Changed' })).toEqual([{ ...question, prompt: 'Changed' }]);
  });

  test('does not add the same content twice, ignoring the case of the category', () => {
    expect(mergeQuestion({ id: undefined, category: 'FIRST AID' })).toEqual([question]);
  });

  test('adds the same prompt with other options under a new id', () => {
    expect(mergeQuestion({ id: undefined, options: ['8', '24'] })).toMatchObject([
      question,
      { id: expect.any(String), options: ['8', '24'] },
    ]);
  });
});
