import { test as baseTest, expect } from '@playwright/test';

import { PreviewApp } from './PreviewApp';

export { expect };

export const test = baseTest.extend({
  themeName: ['dark', { option: true }],
  safeAreaInsets: [{}, { option: true }],

  /** The app in the test's page. The test fails if the page throws an error. */
  async app({ page, themeName, safeAreaInsets }, runTest, testInfo) {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    const devToolsSession = await page.context().newCDPSession(page);
    await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    const outputDirectory = testInfo.project.name.replace('screenshots-', 'screenshots/');

    await runTest(new PreviewApp(page, { themeName, outputDirectory }));

    expect(pageErrors).toEqual([]);
  },
});
