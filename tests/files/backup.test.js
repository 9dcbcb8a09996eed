import { screen } from '@testing-library/react-native';

import { createDemoStates } from '../../dev/sampleData/createDemoStates';
import backupV1 from '../fixtures/backup-v1.json';
import { createSchedule, createSettings } from '../support/factories';
import { getSharedJson, stubPickedFile } from '../support/fileSteps';
import { getButton, pressButton } from '../support/interactions';
import { renderSettings } from '../support/profileSteps';
import { readStoredState, renderApp, renderNewInstall } from '../support/renderApp';

async function previewRestore(services) {
  stubPickedFile(services, backupV1);
  await pressButton('Restore a backup');
}

test('shares a backup', async () => {
  const services = await renderSettings();

  await pressButton('Back up everything');

  expect(getSharedJson(services).format).toBe('watchroom-backup');
});

test('shows the date of the last backup', async () => {
  await renderSettings();

  await pressButton('Back up everything');

  expect(getButton('Last backup 13 Mar 2025')).toBeOnTheScreen();
});

test('records no date when sharing fails', async () => {
  const { files } = await renderSettings();
  files.shareJson.mockRejectedValue(new Error('Simulated share failure'));

  await pressButton('Back up everything');

  expect(getButton('No backup yet')).toBeOnTheScreen();
});

test('previews the counts of a backup beside the current ones', async () => {
  await previewRestore(await renderSettings());

  expect(screen.getByLabelText('Vehicles, 4 (now 0)')).toBeOnTheScreen();
});

test('restores on the first run', async () => {
  await previewRestore(await renderNewInstall());

  await pressButton('Restore');

  expect(getButton(/H1 balance, \+66 h/)).toBeOnTheScreen();
});

test("keeps this device's room code and id", async () => {
  const device = { chatRoomCode: 'K7M2QX9A', deviceId: 'this-device' };
  const services = await renderSettings({ settings: createSettings(device) });
  await previewRestore(services);

  await pressButton('Restore');

  expect(readStoredState(services, 'settings')).toMatchObject({
    displayName: 'Kowalski',
    ...device,
  });
});

test('puts the old data back when a write is rejected', async () => {
  const services = await renderSettings(
    createDemoStates({ today: '2024-10-01', theme: 'dark', ownShift: 'I' }),
  );
  const expectedValues = services.storage.getValues();
  await previewRestore(services);
  services.storage.failWrites(/qualifications/);

  await pressButton('Restore');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Could not save/);
  expect(services.storage.getValues()).toEqual(expectedValues);
});

test('warns on the first run if records remain from before a settings reset', async () => {
  await previewRestore(await renderApp({ settings: null, schedule: createSchedule([{}]) }));

  expect(screen.getByText(/^This replaces everything/)).toBeOnTheScreen();
});
