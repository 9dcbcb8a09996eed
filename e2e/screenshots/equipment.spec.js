import { test } from '../support/fixtures';
import { LONGEST_NAME } from '../support/longTexts';

test('equipment list', async ({ app }) => {
  await app.openDemo();
  await app.openTab('Equipment');
  await app.saveScreenshot('equipment-list');
  await app.pressButton('Mark checked, Breathing apparatus 4');
  await app.scrollToEnd();
  await app.saveScreenshot('equipment-checked');
  await app.selectOption('Condition', 'Faulty');
  await app.pressButton(/^Due soon/);
  await app.saveScreenshot('equipment-no-match');
  await app.pressButton('Clear');
  await app.pressButton(/^Hydraulic cutter/);
  await app.saveScreenshot('equipment-form');
});

test('first item', async ({ app }) => {
  await app.openDemo({ demo: 'empty' });
  await app.openTab('Equipment');
  await app.saveScreenshot('equipment-empty');
  await app.pressButton('Add item');
  await app.fillField(/^Check interval/, '0');
  await app.pressButton('Save item');
  await app.saveScreenshot('equipment-form-invalid');
  await app.fillField('Name', LONGEST_NAME);
  await app.fillField('Location (optional)', LONGEST_NAME);
  await app.fillField(/^Check interval/, '30');
  await app.pressButton('Save item');
  await app.failWrites();
  await app.pressButton(/^Mark checked/);
  await app.saveScreenshot('equipment-longest-save-failed');
});

test('equipment on board', async ({ app }) => {
  await app.openDemo();
  await app.openTab('Vehicles');
  await app.pressButton(/^301-21/);
  await app.selectRadio(/^On board/);
  await app.saveScreenshot('equipment-on-board');
  await app.pressButton('Add equipment');
  await app.saveScreenshot('equipment-log-form');
  await app.pressButton(/^Gas detector/);
  await app.saveScreenshot('equipment-log-form-picked');
});
