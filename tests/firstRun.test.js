import { screen } from '@testing-library/react-native';

import { completeFirstRun, completeIdentityStep } from './support/calendarSteps';
import {
  getField,
  pickDate,
  pressButton,
  pressSystemBack,
  selectRadio,
} from './support/interactions';
import { renderNewInstall, restartApp } from './support/renderApp';

test('preselects no own shift', async () => {
  await renderNewInstall();

  expect(screen.getAllByRole('radio', { name: /^Shift I/, checked: false })).toHaveLength(3);
});

test('requires a name and an own shift in step 1', async () => {
  await renderNewInstall();

  await pressButton('Next');

  expect(screen.getByText('Enter the name your crew knows you by.')).toBeOnTheScreen();
  expect(screen.getByText('Pick the shift you serve on.')).toBeOnTheScreen();
});

test('requires the reference shift in step 2', async () => {
  await renderNewInstall();
  await completeIdentityStep();

  await pressButton('Open my calendar');

  expect(screen.getByRole('alert')).toHaveTextContent('Pick the shift on duty that day.');
});

test('previews the duties in the seven days from the reference date', async () => {
  await renderNewInstall();
  await completeIdentityStep();

  await pickDate('Reference date', '2025-03-01');
  await selectRadio('Shift I');

  expect(screen.getByText('You are on duty on 2 Mar and 5 Mar.')).toBeOnTheScreen();
});

test('keeps the input of step 1 after going back', async () => {
  await renderNewInstall();
  await completeIdentityStep();

  await pressSystemBack();

  expect(getField('Your name')).toHaveDisplayValue('Nowak');
});

test('stores only the settings', async () => {
  const { storage } = await renderNewInstall();

  await completeFirstRun();

  expect(Object.keys(storage.getValues())).toEqual(['watchroom.settings']);
});

test('opens the calendar after a restart', async () => {
  const services = await renderNewInstall();
  await completeFirstRun();

  await restartApp(services);

  expect(screen.getByRole('heading', { name: 'Calendar' })).toBeOnTheScreen();
});

test('applies the dark theme by default', async () => {
  const { appearance } = await renderNewInstall();

  expect(appearance.setThemeName).toHaveBeenLastCalledWith('dark');
});
