import { createQuestion, createQuestions } from '../../tests/support/factories';
import { createTestResult, drawQuestions } from './quiz';

test('draws in the order of the random numbers', () => {
  const randomNumbers = [0.9, 0.1, 0.5];

  expect(drawQuestions(['a', 'b', 'c'], 2, () => randomNumbers.shift())).toEqual(['b', 'c']);
});

test('draws each question once when the count exceeds the bank', () => {
  const questions = createQuestions(7);

  const prompts = drawQuestions(questions, 50, Math.random).map(({ prompt }) => prompt);

  expect(prompts.sort()).toEqual(questions.map(({ prompt }) => prompt));
});

test('a mixed result stores its counts per category', () => {
  const answers = [
    { question: createQuestion(), selectedIndex: 0 },
    { question: createQuestion({ category: 'Pumps' }), selectedIndex: 1 },
  ];

  const result = createTestResult({
    id: 'result',
    category: null,
    answers,
    startedAt: new Date(0),
    finishedAt: new Date(1000),
  });

  expect(result.categoryCounts).toEqual([
    { category: 'First aid', total: 1, correct: 1 },
    { category: 'Pumps', total: 1, correct: 0 },
  ]);
});
