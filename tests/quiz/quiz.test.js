import { screen } from '@testing-library/react-native';

import { createQuestion, createQuestions, createResult } from '../support/factories';
import { advanceTime, pressButton, selectOption, selectRadio } from '../support/interactions';
import { answerQuestions, renderTests, startQuiz } from '../support/quizSteps';
import { readStoredState } from '../support/renderApp';

const questions = createQuestions(5, { explanation: 'Count again.' });

async function renderQuiz() {
  const services = await renderTests({ questions });
  await startQuiz();
  return services;
}

describe('setup', () => {
  async function renderSetup() {
    await renderTests({ questions: [...questions, createQuestion({ category: 'Pumps' })] });
    await pressButton('Start');
  }

  test('says why a small category cannot be chosen', async () => {
    await renderSetup();

    expect(
      screen.getByRole('radio', { name: 'Pumps, Only 1 question. A test needs 5.' }),
    ).toBeDisabled();
  });

  test('caps the length at the size of the category', async () => {
    await renderSetup();

    await selectRadio('First aid');
    await pressButton('Start test');

    expect(screen.getByRole('heading', { name: 'Question 1 of 5' })).toBeOnTheScreen();
  });
});

test('letters the options in their stored order', async () => {
  await renderQuiz();

  expect(screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel)).toEqual([
    'A, One',
    'B, Two',
    'C, Three',
  ]);
});

test('shows the correct letter and the explanation after a wrong answer', async () => {
  await renderQuiz();

  await selectRadio('Two');

  expect(screen.getByRole('alert')).toHaveTextContent(/The answer is A\.Count again\./);
});

test('disables every option after an answer', async () => {
  await renderQuiz();

  await selectRadio('Two');

  expect(screen.getAllByRole('radio', { disabled: true })).toHaveLength(3);
});

test('leaving early asks first and records nothing', async () => {
  const services = await renderQuiz();
  await selectRadio('One');

  await pressButton('Close');
  await pressButton('Leave');

  expect(screen.getByRole('heading', { name: 'Tests' })).toBeOnTheScreen();
  expect(readStoredState(services, 'testResults')).toBeUndefined();
});

test('the result shows the score, the time and the correct option of a missed question', async () => {
  await renderQuiz();
  await advanceTime(60_000);

  await answerQuestions(['One', 'One', 'One', 'One', 'Three']);

  expect(screen.getByText(/^4 of 5 right, in 1 min/)).toBeOnTheScreen();
  expect(screen.getByLabelText('A. One, right answer')).toBeOnTheScreen();
});

test('charts the scores of the selected category', async () => {
  await renderTests({
    testResults: [
      createResult({ correct: 2 }),
      createResult({ category: 'Pumps' }),
      createResult({ correct: 5 }),
    ],
  });
  await selectRadio('Statistics');

  await selectOption('Category', 'First aid');

  expect(screen.getByLabelText('Score over time, 40%, 100%')).toBeOnTheScreen();
});
