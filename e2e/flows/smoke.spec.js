import { expect, test } from '../support/fixtures';

test('keeps the first run and an entry across a reload', async ({ app, page }) => {
  await page.clock.setSystemTime('2025-03-13T09:00:00+01:00');
  await page.goto('/');
  await app.completeFirstRun('Nowak');
  await app.pressButton(/^Friday 14 March 2025/);
  await app.pressButton('Add entry');
  await app.fillField('Hours', '6,5');
  await app.pressButton('Save');
  await expect(page.getByText('Entry saved')).toBeVisible();

  await page.reload();

  await expect(page.getByText('+414.5 h')).toBeVisible();
});
