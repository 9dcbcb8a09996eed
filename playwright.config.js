const { defineConfig } = require('@playwright/test');
const which = require('which');

const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8090);
const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

const DEVICES = {
  390: { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 20 } },
  320: { viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } },
};

const screenshotProjects = Object.entries(DEVICES).flatMap(([width, device]) =>
  ['dark', 'light'].map((themeName) => ({
    name: `screenshots-${themeName}-${width}`,
    testDir: 'e2e/screenshots',
    use: { ...device, themeName, deviceScaleFactor: 2 },
  })),
);

module.exports = defineConfig({
  fullyParallel: true,
  timeout: 90_000,
  reporter: 'dot',
  use: {
    baseURL: PREVIEW_URL,
    locale: 'en-GB',
    timezoneId: 'Europe/Warsaw',
    actionTimeout: 15_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/flows', use: DEVICES[390] },
    { name: 'bench', testDir: 'e2e/bench', use: DEVICES[390], timeout: 1_200_000 },
    ...screenshotProjects,
  ],
  webServer: { command: `npx expo serve --port ${PREVIEW_PORT} dev/dist`, url: PREVIEW_URL },
});
