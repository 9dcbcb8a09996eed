import { test } from '../support/fixtures';

test('hours summary', async ({ app }) => {
  await app.openDemo();
  await app.pressButton('Half-year');
  await app.saveScreenshot('hours-summary');
  await app.pressButton(/^Shift hours/);
  await app.saveScreenshot('hours-line-days');
  await app.pressButton('Close');
  await app.pressButton('Edit norm');
  await app.fillField('Norm in hours', '1,032');
  await app.pressButton('Save');
  await app.saveScreenshot('hours-norm-invalid');
  await app.fillField('Norm in hours', '1200');
  await app.pressButton('Save');
  await app.scrollToEnd();
  await app.saveScreenshot('hours-norm-saved');
});
