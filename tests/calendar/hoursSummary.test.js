import { screen } from '@testing-library/react-native';

import { createSchedule, createSettings } from '../support/factories';
import {
  fillField,
  getButton,
  openTab,
  pressButton,
  queryButton,
  selectOption,
  selectRadio,
} from '../support/interactions';
import { readStoredState, renderApp } from '../support/renderApp';

async function openSummary(states) {
  const services = await renderApp(states);
  await pressButton('Half-year');
  return services;
}

function openSummaryWithNorm(hours) {
  return openSummary({ settings: createSettings({ normOverrides: { '2025-H1': hours } }) });
}

async function saveNorm(text) {
  await pressButton('Edit norm');
  await fillField('Norm in hours', text);
  await pressButton('Save');
}

test('shows the hours through today', async () => {
  await openSummary();

  expect(screen.getByLabelText('So far, 576 h')).toBeOnTheScreen();
});

test('charts each month against its norm', async () => {
  await openSummary();

  expect(
    screen.getByRole('img', { name: 'March 2025, worked 264 h, norm 168 h' }),
  ).toBeOnTheScreen();
});

test('shows the half-year selected in the picker', async () => {
  await openSummary();

  await selectOption('Half-year', 'H2 2025');

  expect(getButton('Shift hours, 61 shifts, 1,464 h')).toBeOnTheScreen();
});

test('lists the days behind a line', async () => {
  await openSummary({ schedule: createSchedule([{ type: 'overtime', date: '2025-02-12' }]) });

  await pressButton(/^Overtime/);

  expect(screen.getByText('Wednesday 12 February')).toBeOnTheScreen();
});

test('says how many shifts off would even the balance', async () => {
  await openSummary();

  expect(screen.getByText('17 shifts off would even it.')).toBeOnTheScreen();
});

test('suggests no shift off for a balance below 24 h', async () => {
  await openSummaryWithNorm(1417);

  expect(screen.queryByText(/would even it/)).not.toBeOnTheScreen();
});

test('accepts a norm of 0', async () => {
  await openSummary();

  await saveNorm('0');

  expect(screen.getByLabelText(/\+1,440 h, over the norm/)).toBeOnTheScreen();
});

test.each([
  ['1,032', /no thousands separator/],
  ['2001', 'Enter a number from 0 to 2000.'],
  ['', 'Enter a number from 0 to 2000.'],
])('rejects a norm of "%s"', async (text, expectedMessage) => {
  await openSummary();

  await saveNorm(text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('stores no override when the default norm is saved unchanged', async () => {
  const services = await openSummary();

  await saveNorm('1032');

  expect(readStoredState(services, 'settings').normOverrides).toEqual({});
});

test('Reset restores the default norm', async () => {
  await openSummaryWithNorm(900);

  await pressButton('Reset to 1,032 h');

  expect(screen.getByLabelText('Norm, 1,032 h')).toBeOnTheScreen();
});

test('withdraws Undo of Reset at the next update', async () => {
  await openSummaryWithNorm(900);
  await pressButton('Reset to 1,032 h');
  await openTab('My profile');
  await pressButton('Settings');
  expect(getButton('Undo')).toBeOnTheScreen();

  await selectRadio('Light');

  expect(queryButton('Undo')).not.toBeOnTheScreen();
});
