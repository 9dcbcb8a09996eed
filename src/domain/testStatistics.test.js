import { createResult } from '../../tests/support/factories';
import { calculateScore, createScoreSeries, listCategoryScores } from './testStatistics';

const results = [
  createResult({ total: 5, correct: 5 }),
  createResult({
    category: null,
    total: 15,
    correct: 3,
    categoryCounts: [
      { category: 'First aid', total: 5, correct: 1 },
      { category: 'Pumps', total: 10, correct: 2 },
    ],
  }),
];

test('the average is correct answers over all questions', () => {
  expect(calculateScore(results)).toBe(0.4);
});

test('lists the weakest category first and includes mixed tests', () => {
  expect(listCategoryScores(results)).toEqual([
    { category: 'Pumps', score: 0.2 },
    { category: 'First aid', score: 0.6 },
  ]);
});

test("a category's series includes its part of a mixed test", () => {
  expect(createScoreSeries(results, 'First aid', 30).scores).toEqual([1, 0.2]);
});

test('averages 500 results into the maximum number of points', () => {
  const manyResults = Array.from({ length: 500 }, (_, index) =>
    createResult({ correct: index < 250 ? 1 : 5 }),
  );

  expect(createScoreSeries(manyResults, null, 4).scores).toEqual([0.2, 0.2, 1, 1]);
});
