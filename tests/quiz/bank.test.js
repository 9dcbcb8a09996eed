import { screen } from '@testing-library/react-native';

import { createQuestion, createResult } from '../support/factories';
import { getSharedJson, selectMenuItem, stubPickedFile } from '../support/fileSteps';
import {
  fillField,
  getButton,
  listButtonLabels,
  pressButton,
  queryButton,
  selectRadio,
} from '../support/interactions';
import { renderTests } from '../support/quizSteps';
import { readStoredState } from '../support/renderApp';

const questions = [
  createQuestion({ correctIndex: 2 }),
  createQuestion({ category: 'Pumps', prompt: 'Which valve?' }),
];

async function editFirstQuestion() {
  const services = await renderTests({ questions });
  await pressButton('How many?');
  return services;
}

test('disables Start and says how many questions are missing', async () => {
  await renderTests({ questions });

  expect(getButton('Start')).toBeDisabled();
  expect(screen.getByText('Add 3 more questions to start.')).toBeOnTheScreen();
});

test('searches the prompts', async () => {
  await renderTests({ questions });

  await fillField('Search questions', 'valve');

  expect(listButtonLabels(/\?/)).toEqual(['Which valve?, A. One']);
});

test('adds a question', async () => {
  const services = await renderTests();
  await pressButton('Add question');

  await fillField('Category', 'Pumps');
  await fillField('Question', 'Prime first?');
  await fillField('Answer A', 'No');
  await fillField('Answer B', 'Yes');
  await selectRadio('Answer B is right');
  await pressButton('Save question');

  expect(readStoredState(services, 'questions')).toMatchObject([
    {
      category: 'Pumps',
      prompt: 'Prime first?',
      options: ['No', 'Yes'],
      correctIndex: 1,
      explanation: null,
    },
  ]);
});

test('keeps the correct option when an earlier one is removed', async () => {
  await editFirstQuestion();

  await pressButton('Remove answer A');
  await pressButton('Save question');

  expect(getButton('How many?, B. Three')).toBeOnTheScreen();
});

test('requires a new choice when the correct option is removed', async () => {
  await editFirstQuestion();

  await pressButton('Remove answer C');
  await pressButton('Save question');

  expect(screen.getByRole('alert')).toHaveTextContent('Tick the right answer.');
});

test('offers no seventh option', async () => {
  await renderTests({ questions: [createQuestion({ options: [...'12345'] })] });
  await pressButton('How many?');

  await pressButton('Add an answer');

  expect(queryButton('Add an answer')).not.toBeOnTheScreen();
});

test('deletes a question with Undo', async () => {
  await editFirstQuestion();
  await pressButton('Delete question');
  expect(queryButton('How many?')).not.toBeOnTheScreen();

  await pressButton('Undo');

  expect(getButton('How many?')).toBeOnTheScreen();
});

describe('deleting a category', () => {
  const testResults = [createResult()];

  async function deleteFirstAid() {
    const services = await renderTests({ questions, testResults });
    await pressButton('First aid 1');
    await pressButton('Delete category');
    await pressButton('Delete');
    return services;
  }

  test('removes its questions', async () => {
    expect(readStoredState(await deleteFirstAid(), 'questions')).toEqual([questions[1]]);
  });

  test('keeps its results', async () => {
    expect(readStoredState(await deleteFirstAid(), 'testResults')).toEqual(testResults);
  });
});

test('exports the bank', async () => {
  const services = await renderTests({ questions });

  await selectMenuItem('Export questions');

  expect(getSharedJson(services)).toMatchObject({ format: 'question-bank', version: 1, questions });
});

test('imports the valid rows of a bank from the empty state', async () => {
  const services = await renderTests();
  stubPickedFile(services, {
    format: 'question-bank',
    version: 1,
    questions: [...questions, createQuestion({ correctIndex: '' })],
  });
  await pressButton('Import questions');
  expect(screen.getByText('1 row will be skipped')).toBeOnTheScreen();

  await pressButton('Import');

  expect(readStoredState(services, 'questions')).toEqual(questions);
});
