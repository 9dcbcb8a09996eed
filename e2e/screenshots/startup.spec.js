import { test } from '../support/fixtures';

test('first run', async ({ app }) => {
  await app.openDemo({ demo: 'new' });
  await app.saveScreenshot('first-run-1');
  await app.pressButton('Next');
  await app.saveScreenshot('first-run-1-invalid');
  await app.fillField('Your name', 'Kowalski');
  await app.selectRadio('Shift II');
  await app.pressButton('Next');
  await app.saveScreenshot('first-run-2');
  await app.pickDate('Reference date', '2025-03-01');
  await app.selectRadio('Shift II');
  await app.saveScreenshot('first-run-2-preview');
});

test('recovery', async ({ app }) => {
  await app.openDemo({ corrupt: 'schedule' });
  await app.saveScreenshot('recovery');
  await app.pressButton('Reset this part');
  await app.saveScreenshot('recovery-reset');
});

test('render error', async ({ app, page }) => {
  await app.openDemo();
  await page.evaluate(() => {
    Date.parse = () => {
      throw new Error('Simulated render error');
    };
  });
  await app.selectRadio('Week');
  await app.saveScreenshot('render-error');
});
