import { test } from '../support/fixtures';
import { LONGEST_NAME } from '../support/longTexts';

test('qualifications', async ({ app }) => {
  await app.openDemo();
  await app.openTab('My profile');
  await app.saveScreenshot('profile');
  await app.pressButton(/^Renew,/);
  await app.saveScreenshot('profile-renew');
  await app.pressButton('Cancel');
  await app.pressButton(/^Plan renewal/);
  await app.pressButton('Save');
  await app.saveScreenshot('profile-plan-invalid');
  await app.pressButton('Cancel');
  await app.pressButton(/^Qualified first aid/);
  await app.saveScreenshot('profile-qualification-form');
});

test('new profile', async ({ app }) => {
  await app.openDemo({ demo: 'empty' });
  await app.openTab('My profile');
  await app.saveScreenshot('profile-empty');
  await app.pressButton('Edit profile');
  await app.fillField('Your name', 'Małgorzata Brzęczyszczykiewicz-Zielińska');
  await app.saveScreenshot('profile-form');
  await app.pressButton('Save profile');
  await app.pressButton('Add qualification');
  await app.fillField('Name', LONGEST_NAME);
  await app.pickDate('Expires on', '2025-03-13');
  await app.pressButton('Save qualification');
  await app.saveScreenshot('profile-longest');
});

test('settings', async ({ app }) => {
  await app.openDemo();
  await app.openTab('My profile');
  await app.pressButton('Settings');
  await app.saveScreenshot('settings');
  await app.pressButton(/^Default norm/);
  await app.saveScreenshot('settings-default-norm');
  await app.pressButton('Close');
  await app.pressButton(/^Delete all data/);
  await app.saveScreenshot('settings-delete-1');
  await app.pressButton('Continue');
  await app.saveScreenshot('settings-delete-2');
});
