import { screen } from '@testing-library/react-native';
import { StatusBar } from 'expo-status-bar';

import { createDemoStates } from '../../dev/sampleData/createDemoStates';
import { lightPalette } from '../../src/theme/tokens';
import { createSettings, TODAY } from '../support/factories';
import { fillField, getButton, openTab, pressButton, selectRadio } from '../support/interactions';
import { deleteAllData, renderSettings } from '../support/profileSteps';

const sampleStates = createDemoStates({ today: TODAY, theme: 'dark', ownShift: 'II' });

test('applies the light theme to the screen, the status bar and native UI', async () => {
  const { appearance } = await renderSettings();

  await selectRadio('Light');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: lightPalette.onSurface,
  });
  expect(screen.UNSAFE_getByType(StatusBar).props.style).toBe('dark');
  expect(appearance.setThemeName).toHaveBeenLastCalledWith('light');
});

test('shows the version', async () => {
  await renderSettings();

  expect(screen.getByText('Version 1.2.3')).toBeOnTheScreen();
});

describe('default norm', () => {
  async function saveHoursPerWeekday(text) {
    await pressButton('Default norm');
    await fillField('Hours per weekday', text);
    await pressButton('Save');
  }

  test("shows this half-year's result", async () => {
    await renderSettings();

    await saveHoursPerWeekday('7,58');

    expect(getButton('7.58 h a weekday · 977.82 h in H1 2025')).toBeOnTheScreen();
  });

  test("does not replace a half-year's override", async () => {
    await renderSettings({ settings: createSettings({ normOverrides: { '2025-H1': 1400 } }) });

    await saveHoursPerWeekday('7');
    await openTab('Calendar');

    expect(screen.getByText('+40 h')).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  test('leaves the storage empty', async () => {
    const { storage } = await renderSettings(sampleStates);

    await deleteAllData();

    expect(storage.getValues()).toEqual({});
  });

  test('clears the cached files', async () => {
    const { files } = await renderSettings();

    await deleteAllData();

    expect(files.clearCache).toHaveBeenCalledTimes(1);
  });

  test('returns to the first run', async () => {
    await renderSettings();

    await deleteAllData();

    expect(screen.getByText('Step 1 of 2')).toBeOnTheScreen();
  });

  test('deletes nothing when the second question is cancelled', async () => {
    const { storage } = await renderSettings(sampleStates);
    const expectedValues = storage.getValues();

    await pressButton('Delete all data');
    await pressButton('Continue');
    await pressButton('Cancel');

    expect(storage.getValues()).toEqual(expectedValues);
  });

  test('stays in Settings and reports a store that cannot be removed', async () => {
    const { storage } = await renderSettings(sampleStates);
    storage.failWrites(/schedule/);

    await deleteAllData();

    expect(screen.getByText(/^Could not delete everything/)).toBeOnTheScreen();
    expect(getButton('Delete all data')).toBeOnTheScreen();
  });
});
