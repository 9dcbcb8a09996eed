import { createQuestions } from '../../tests/support/factories';
import { test } from '../support/fixtures';
import { createLongText, LONGEST_NAME } from '../support/longTexts';

async function answerRemainingQuestions(app) {
  for (let questionNumber = 2; questionNumber <= 5; questionNumber += 1) {
    await app.pressButton('Next question');
    await app.selectRadio(/^A,/);
  }
  await app.pressButton('See result');
}

test('question bank', async ({ app }) => {
  await app.openDemo();
  await app.openTab('Tests');
  await app.saveScreenshot('tests-bank');
  await app.pressButton(/^What is the ratio/);
  await app.saveScreenshot('tests-question-form');
  await app.pressButton('Close');
  await app.pressButton('First aid 5');
  await app.searchList('ladder');
  await app.saveScreenshot('tests-no-match');
  await app.pressButton('Delete category');
  await app.saveScreenshot('tests-delete-category');
});

test('quiz', async ({ app }) => {
  await app.openDemo();
  await app.openTab('Tests');
  await app.selectRadio('Statistics');
  await app.saveScreenshot('tests-statistics');
  await app.pressButton('Start');
  await app.selectRadio(/^First aid/);
  await app.saveScreenshot('tests-setup');
  await app.pressButton('Start test');
  await app.selectRadio(/^B,/);
  await app.saveScreenshot('tests-feedback');
  await answerRemainingQuestions(app);
  await app.saveScreenshot('tests-result');
});

test('longest question and first result', async ({ app }) => {
  const questions = createQuestions(5, {
    category: LONGEST_NAME,
    options: [createLongText(1000), createLongText(350)],
    explanation: createLongText(2000),
  }).map((question, index) => ({ ...question, prompt: createLongText(2000 - index * 10) }));
  await app.openDemo({ demo: 'empty' });
  await app.openTab('Tests');
  await app.saveScreenshot('tests-empty');
  await app.pickFile('Import questions', {
    format: 'question-bank',
    version: 1,
    questions: [...questions, {}],
  });
  await app.saveScreenshot('tests-import');
  await app.pressButton('Import');
  await app.pressButton('Start');
  await app.pressButton('Start test');
  await app.saveScreenshot('tests-longest');
  await app.selectRadio(/^A,/);
  await app.saveScreenshot('tests-longest-feedback');
  await answerRemainingQuestions(app);
  await app.saveScreenshot('tests-result-perfect');
  await app.pressButton('Done');
  await app.selectRadio('Statistics');
  await app.saveScreenshot('tests-statistics-one');
});

test('500 results', async ({ app }) => {
  await app.openDemo({ demo: 'large' });
  await app.openTab('Tests');
  await app.selectRadio('Statistics');
  await app.saveScreenshot('tests-statistics-500');
});
