import { expect, test } from '../support/fixtures';
import { PreviewApp } from '../support/PreviewApp';

let server;

test.beforeEach(async ({ baseURL }) => {
  const { spawnServer } = await import('../../server/test/support/serverProcess.js');
  server = await spawnServer(['server/dev/start.js', '_test'], { CORS_ORIGINS: baseURL });
});

test.afterEach(() => server?.stop());

async function openChat(app, name) {
  await app.page.goto(`/?${new URLSearchParams({ api: server.url })}`);
  await app.completeFirstRun(name);
  await app.openTab('Shift chat');
}

test('two devices chat through the real server', async ({ app, browser }) => {
  const otherApp = new PreviewApp(await browser.newPage());
  await openChat(app, 'Nowak');
  await app.pressButton('Create a new room');
  const roomLabel = await app.page.getByText(/^Room \w{4} \w{4}$/).textContent();
  await openChat(otherApp, 'Zielińska');
  await otherApp.fillField('Room code', roomLabel.replace('Room', ''));
  await otherApp.pressButton('Join room');

  await app.sendMessage('Is the tanker back?');
  await expect(otherApp.page.getByText('Is the tanker back?')).toBeVisible({ timeout: 10_000 });
  await otherApp.sendMessage('In the bay 🚒');

  await expect(app.page.getByText('In the bay 🚒')).toBeVisible({ timeout: 10_000 });
});
