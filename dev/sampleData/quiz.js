import { addCalendarDays } from '../../src/domain/dates';
import { assignIds, generateRecords, getCyclicItem } from './records';

const QUESTIONS_PER_YEAR = 200;
const RESULTS_PER_YEAR = 50;

// Each row is [prompt, options, correctIndex, explanation].
const SAMPLE_ROWS_BY_CATEGORY = {
  'First aid': [
    [
      'What is the ratio of compressions to breaths in adult CPR?',
      ['15 : 2', '30 : 2', '5 : 1', '30 : 5'],
      1,
      'Two breaths follow every 30 compressions.',
    ],
    [
      'How deep should chest compressions be in an adult?',
      ['2 to 3 cm', '5 to 6 cm', '8 to 9 cm'],
      1,
    ],
    [
      'How many chest compressions do you give a minute?',
      ['60 to 80', '80 to 100', '100 to 120'],
      2,
    ],
    [
      'What do you cool a fresh burn with?',
      ['Running water', 'Ice', 'Grease'],
      0,
      'Ice damages the tissue further.',
    ],
    ['What must you note when you apply a tourniquet?', ['The time', 'The air temperature'], 0],
  ],
  'Hazardous materials': [
    [
      'What does the lower number on an orange plate give?',
      ['The hazard', 'The UN number', 'The load in tonnes'],
      1,
    ],
    [
      'Which of these gases are heavier than air?',
      ['Propane', 'Methane', 'Chlorine', 'A and C are right'],
      3,
    ],
  ],
  'Technical rescue': [
    ['What comes before cutting into a crashed car?', ['Stabilising it', 'Removing the roof'], 0],
  ],
};
const CATEGORIES = Object.keys(SAMPLE_ROWS_BY_CATEGORY);

const SAMPLE_QUESTIONS = Object.entries(SAMPLE_ROWS_BY_CATEGORY).flatMap(([category, rows]) =>
  rows.map(([prompt, options, correctIndex, explanation = null]) => ({
    category,
    prompt,
    options,
    correctIndex,
    explanation,
  })),
);

export function createSampleQuestions() {
  return assignIds('question', SAMPLE_QUESTIONS);
}

export function generateQuestions(yearCount) {
  const questions = generateRecords(yearCount * QUESTIONS_PER_YEAR, (index) => {
    const question = getCyclicItem(SAMPLE_QUESTIONS, index);
    return { ...question, prompt: `${index + 1}. ${question.prompt}` };
  });
  return assignIds('question', questions);
}

/** Creates weekly results that end on `today` and improve over time. */
export function createSampleResults(today, resultCount = 7) {
  const results = generateRecords(resultCount, (index) => ({
    takenAt: `${addCalendarDays(today, (index + 1 - resultCount) * 7)}T07:00:00.000Z`,
    category: getCyclicItem(CATEGORIES, index),
    total: 20,
    correct: 10 + Math.round((4 * index) / resultCount) + getCyclicItem([3, 0, 2], index),
    durationSec: 240 + ((index * 37) % 120),
  }));
  return assignIds('result', results);
}

export function generateResults(today, yearCount) {
  return createSampleResults(today, yearCount * RESULTS_PER_YEAR);
}
