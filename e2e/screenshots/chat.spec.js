import { test } from '../support/fixtures';
import { createLongText } from '../support/longTexts';

test('joining a room', async ({ app }) => {
  await app.openDemo({ api: '' });
  await app.openTab('Shift chat');
  await app.saveScreenshot('chat-not-set-up');
  await app.openDemo({ demo: 'empty' });
  await app.openTab('Shift chat');
  await app.saveScreenshot('chat-join');
  await app.pressButton('Join room');
  await app.saveScreenshot('chat-join-invalid');
  await app.pressButton('Create a new room');
  await app.saveScreenshot('chat-empty');
  await app.sendMessage(createLongText(1000));
  await app.fillField('Message your shift', createLongText(1010));
  await app.saveScreenshot('chat-longest');
});

test('chat room', async ({ app, page }) => {
  await app.openDemo();
  await app.openTab('Shift chat');
  await app.saveScreenshot('chat-room');
  await app.setChatSwitches({ refusalStatus: 429 });
  await app.sendMessage('Who has the tanker keys?');
  await page.getByText(/Not sent/).waitFor();
  await app.setChatSwitches({ refusalStatus: null, dropsRequests: true });
  await app.sendMessage('Found them.');
  await page.getByRole('alert').waitFor();
  await app.saveScreenshot('chat-offline');
  await app.pressButton('Leave');
  await app.saveScreenshot('chat-leave');
});
