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

test('norm deductions', async ({ app }) => {
  await app.openDemo({ today: '2025-05-01' });
  await app.pressButton('Half-year');
  await app.pressButton('Edit norm');
  await app.pressButton(/^Default norm/);
  await app.toggleSwitch('Deduct Polish public holidays');
  await app.toggleSwitch('Deduct shifts missed on sick leave');
  await app.saveScreenshot('hours-deductions-form');
  await app.pressButton('Save');
  await app.scrollToEnd();
  await app.saveScreenshot('hours-deductions');
  await app.pressButton('Back');
  await app.saveScreenshot('hours-holiday-month');
  await app.pressButton(/^Thursday 1 May/);
  await app.saveScreenshot('hours-holiday-day');
});

test('transfer', async ({ app }) => {
  await app.openDemo();
  await app.openTab('My profile');
  await app.pressButton('Edit profile');
  await app.getByRole('radio', 'Shift III').first().click();
  await app.pickDate('Reference date', '2025-03-02');
  await app.saveScreenshot('hours-transfer-form');
  await app.pressButton('Save profile');
  await app.saveScreenshot('hours-transfer');
});
