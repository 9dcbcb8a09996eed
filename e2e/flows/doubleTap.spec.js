import { expect, test } from '../support/fixtures';

test.use({ hasTouch: true });

test('a double tap on Mark checked does not also mark the next item', async ({ app, page }) => {
  await app.openDemo();
  await app.openTab('Equipment');
  const { x, y, width, height } = await app
    .getByRole('button', /^Mark checked, Breathing/)
    .boundingBox();
  const devToolsSession = await page.context().newCDPSession(page);
  const firstTapSeconds = Date.now() / 1000;

  // Explicit timestamps keep the interval between the taps independent of the machine's speed.
  for (const timestamp of [firstTapSeconds, firstTapSeconds + 0.2]) {
    const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
    await devToolsSession.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints,
      timestamp,
    });
    await devToolsSession.send('Input.dispatchTouchEvent', {
      type: 'touchEnd',
      touchPoints: [],
      timestamp,
    });
    await app.getByRole('button', 'Undo').waitFor();
  }

  await app.pressButton('Undo');
  await expect(app.getByRole('button', 'Due soon 3')).toBeVisible();
});
