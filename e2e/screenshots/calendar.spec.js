import { test } from '../support/fixtures';

test('calendar views', async ({ app }) => {
  for (const shift of ['I', 'III', 'II']) {
    await app.openDemo({ shift });
    await app.saveScreenshot(`calendar-month-shift-${shift}`);
  }
  await app.selectRadio('Week');
  await app.saveScreenshot('calendar-week');
  await app.selectRadio('List');
  await app.saveScreenshot('calendar-list');
  await app.pressButton('March 2025');
  await app.saveScreenshot('calendar-jump');
});

test('day sheet', async ({ app }) => {
  await app.openDemo();
  await app.pressButton(/^Thursday 13 March/);
  await app.saveScreenshot('day-sheet');
  await app.pressButton(/^Overtime/);
  await app.saveScreenshot('day-edit-entry');
  await app.pressButton('Delete entry');
  await app.saveScreenshot('day-entry-deleted');
  await app.pressButton(/^Note/);
  await app.fillField('Note', 'Cylinder 4 was low at handover. '.repeat(70));
  await app.pressButton('Save');
  await app.saveScreenshot('day-note-too-long');
  await app.pressButton('Cancel');
  await app.saveScreenshot('day-note-unsaved');
});

test('entry form', async ({ app }) => {
  await app.openDemo();
  await app.pressButton(/^Tuesday 25 March/);
  await app.pressButton('Add entry');
  await app.fillField('Hours', '6,5x');
  await app.pressButton('Save');
  await app.saveScreenshot('entry-invalid');
  await app.fillField('Hours', '8');
  await app.selectRadio('Sick leave');
  await app.saveScreenshot('entry-conflict');
  await app.pickDate('Until', '2025-04-04');
  await app.saveScreenshot('entry-range');
  await app.selectRadio('Day duty');
  await app.toggleSwitch('Mark those shifts as days off');
  await app.saveScreenshot('entry-day-duty');
  await app.failWrites();
  await app.pressButton('Save');
  await app.saveScreenshot('entry-save-failed');
});

test('entry series', async ({ app }) => {
  await app.openDemo();
  await app.pressButton(/^Tuesday 25 March/);
  await app.pressButton(/^Leave/);
  await app.pressButton('Delete entry');
  await app.saveScreenshot('entry-series-delete');
});
