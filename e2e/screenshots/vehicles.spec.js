import { readFile } from 'node:fs/promises';

import { test } from '../support/fixtures';
import { LONGEST_NAME } from '../support/longTexts';

test('vehicle list', async ({ app }) => {
  await app.openDemo();
  await app.openTab('Vehicles');
  await app.saveScreenshot('vehicles-list');
  await app.pressButton(/^Open faults/);
  await app.searchList('boat');
  await app.saveScreenshot('vehicles-no-match');
  await app.pressButton('Clear');
  await app.pressButton(/^301-90/);
  await app.saveScreenshot('vehicles-detail-failed');
});

test('first vehicle', async ({ app }) => {
  await app.openDemo({ demo: 'empty' });
  await app.openTab('Vehicles');
  await app.saveScreenshot('vehicles-empty');
  await app.pressButton('Add vehicle');
  await app.pressButton('Save vehicle');
  await app.saveScreenshot('vehicles-form-invalid');
  await app.fillField('Call sign', 'WWW 561[S]21 RESERVE 002');
  await app.fillField('Type', LONGEST_NAME);
  await app.fillField('Plate (optional)', 'WWL 12345678');
  await app.pressButton('Save vehicle');
  await app.saveScreenshot('vehicles-list-longest');
  await app.pressButton(/^WWW/);
  await app.saveScreenshot('vehicles-detail-longest');
});

test('vehicle detail', async ({ app }) => {
  await app.openDemo();
  await app.openTab('Vehicles');
  await app.pressButton(/^301-21/);
  await app.saveScreenshot('vehicles-detail');
  await app.pressButton(/^Resolve,/);
  await app.saveScreenshot('vehicles-resolve');
  await app.pressButton('Cancel');
  await app.scrollToEnd();
  await app.saveScreenshot('vehicles-detail-log');
  await app.pressButton(/^Left beacon out/);
  await app.saveScreenshot('vehicles-record');
  await app.pressButton('Close');
  await app.pressButton('More options');
  await app.saveScreenshot('vehicles-menu');
  await app.pressButton('Delete vehicle');
  await app.saveScreenshot('vehicles-delete');
  await app.pressButton('Delete');
  await app.saveScreenshot('vehicles-deleted');
});

test('log form', async ({ app }) => {
  await app.openDemo();
  await app.openTab('Vehicles');
  await app.pressButton(/^301-21/);
  await app.pressButton('Add to log');
  await app.saveScreenshot('log-form-fault');
  await app.selectRadio('Equipment');
  await app.saveScreenshot('log-form-equipment');
  await app.selectRadio('Inspection');
  await app.pressButton('Roadworthiness test');
  await app.fillField('Odometer (km)', '4824');
  await app.pickDate('Next due', '2025-03-01');
  await app.pressButton('Save inspection');
  await app.saveScreenshot('log-form-invalid');
  await app.pressButton('In 1 year');
  await app.pressButton('Save inspection');
  await app.saveScreenshot('log-form-odometer');
  await app.failWrites();
  await app.pressButton('Save anyway');
  await app.saveScreenshot('log-form-save-failed');
});

test('logbook', async ({ app, page }) => {
  await app.openDemo();
  await app.openTab('Vehicles');
  await app.pressButton(/^301-21/);
  await app.pressButton('More options');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressButton(/^Share logbook/),
  ]);
  const printPage = await page.context().newPage();
  await printPage.setContent(await readFile(await download.path(), 'utf8'));
  await printPage.pdf({ path: `${app.outputDirectory}/logbook.pdf`, preferCSSPageSize: true });
});
