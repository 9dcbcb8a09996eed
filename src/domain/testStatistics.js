// `results` are in the order in which the tests were taken.
import { groupByKey } from './collections';
import { sumDecimals } from './numbers';

/** Returns all correct answers in `counts` as a fraction of all questions. */
export function calculateScore(counts) {
  return (
    sumDecimals(counts.map(({ correct }) => correct)) /
    sumDecimals(counts.map(({ total }) => total))
  );
}

/** Replaces each mixed result with one result per category. */
function splitByCategory(results) {
  return results.flatMap(({ takenAt, category, total, correct, categoryCounts = [] }) =>
    category === null
      ? categoryCounts.map((counts) => ({ takenAt, ...counts }))
      : [{ takenAt, category, total, correct }],
  );
}

/** Lists `{ category, score }`, lowest score first. */
export function listCategoryScores(results) {
  return [...groupByKey(splitByCategory(results), ({ category }) => category)]
    .map(([category, counts]) => ({ category, score: calculateScore(counts) }))
    .sort((first, second) => first.score - second.score);
}

/**
 * Returns at most `maxPointCount` `scores` over time for `category`, or for all tests if it is null.
 * Each score combines up to `bucketSize` consecutive tests.
 */
export function createScoreSeries(results, category, maxPointCount) {
  const tests =
    category === null
      ? results
      : splitByCategory(results).filter((test) => test.category === category);
  const pointCount = Math.min(tests.length, maxPointCount);
  const getBucketStart = (index) => Math.floor((index * tests.length) / pointCount);
  return {
    scores: Array.from({ length: pointCount }, (_, index) =>
      calculateScore(tests.slice(getBucketStart(index), getBucketStart(index + 1))),
    ),
    bucketSize: Math.ceil(tests.length / pointCount),
    firstTakenAt: tests[0].takenAt,
    lastTakenAt: tests.at(-1).takenAt,
  };
}
