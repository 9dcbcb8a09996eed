import { screen } from '@testing-library/react-native';

import { createFleet, createVehicle } from '../support/factories';
import {
  fillField,
  getField,
  pressButton,
  pressSystemBack,
  selectRadio,
} from '../support/interactions';
import { readStoredState } from '../support/renderApp';
import { renderVehicleDetail, renderVehicleList } from '../support/vehicleSteps';

async function openNewVehicleForm(fleet = createFleet()) {
  const services = await renderVehicleList(fleet);
  await pressButton('Add vehicle');
  return services;
}

test('adds a vehicle from the empty state', async () => {
  const services = await openNewVehicleForm(createFleet([], []));

  await fillField('Call sign', ' 561[S]21 ');
  await fillField('Type', 'GBA 2,5/24');
  await fillField('Year (optional)', '2019');
  await selectRadio('Tanker');
  await pressButton('Save vehicle');

  expect(readStoredState(services, 'vehicles').vehicles).toMatchObject([
    { callSign: '561[S]21', type: 'GBA 2,5/24', year: 2019, seats: null, icon: 'tanker' },
  ]);
});

test('requires a call sign and a type', async () => {
  await openNewVehicleForm();

  await pressButton('Save vehicle');

  expect(screen.getByText(/^Enter the call sign/)).toBeOnTheScreen();
  expect(screen.getByText(/^Enter the type/)).toBeOnTheScreen();
});

test('rejects a call sign that differs from an existing one only in case', async () => {
  await openNewVehicleForm(createFleet([], [createVehicle({ callSign: '561[S]21' })]));

  await fillField('Call sign', '561[s]21');
  await pressButton('Save vehicle');

  expect(screen.getByText(/^Another vehicle has this call sign/)).toBeOnTheScreen();
});

test('fills the type from a suggestion', async () => {
  await openNewVehicleForm();

  await pressButton('Rescue pumper');

  expect(getField('Type')).toHaveDisplayValue('Rescue pumper');
});

test('edits a vehicle without changing its call sign', async () => {
  await renderVehicleDetail();
  await pressButton('Edit vehicle');

  await fillField('Seats (optional)', '6');
  await pressButton('Save vehicle');

  expect(screen.getByLabelText('Seats, 6')).toBeOnTheScreen();
});

test('asks before leaving a changed form', async () => {
  await openNewVehicleForm();
  await fillField('Call sign', '301-22');

  await pressSystemBack();

  expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
});
