import { screen } from '@testing-library/react-native';

import { createFault, createInspection, createLog, TODAY } from '../support/factories';
import {
  fillField,
  getButton,
  getField,
  pickDate,
  pressButton,
  selectRadio,
  toggleSwitch,
} from '../support/interactions';
import { readStoredState } from '../support/renderApp';
import { renderVehicleDetail } from '../support/vehicleSteps';

async function enterFault(logs) {
  const services = await renderVehicleDetail(logs);
  await pressButton('Add to log');
  await fillField('What is wrong?', 'Flat tyre');
  return services;
}

async function enterService(logs) {
  const services = await renderVehicleDetail(logs);
  await pressButton('Add to log');
  await selectRadio('Inspection');
  await pressButton('Service');
  return services;
}

describe('every record', () => {
  test("has today's date and the profile's name by default", async () => {
    const services = await enterFault();

    await pressButton('Save fault');

    expect(readStoredState(services, 'vehicles').logs).toMatchObject([
      { date: TODAY, author: 'Nowak' },
    ]);
  });

  test('rejects a future date', async () => {
    await enterFault();

    await pickDate('Date', '2025-03-14');
    await pressButton('Save fault');

    expect(screen.getByRole('alert')).toHaveTextContent('Pick today or an earlier date.');
  });

  test('rejects an odometer reading that is not a whole number', async () => {
    await enterFault();

    await fillField('Odometer (km)', '482.5');
    await pressButton('Save fault');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Enter a whole number/);
  });

  test.each([
    ['Keep editing', 1],
    ['Save anyway', 2],
  ])('"%s" after a lower odometer reading leaves %d records', async (choice, expectedCount) => {
    const services = await enterFault([createFault({ odometerKm: 48210 })]);
    await fillField('Odometer (km)', '4824');

    await pressButton('Save fault');
    await pressButton(choice);

    expect(readStoredState(services, 'vehicles').logs).toHaveLength(expectedCount);
  });

  test.each([
    ['inspection', 'Notes (optional)'],
    ['fault', 'What is wrong?'],
    ['addedEquipment', 'Name'],
    ['removedEquipment', 'Name'],
  ])('of kind %s can be opened and edited', async (kind, fieldLabel) => {
    const log = kind === 'inspection' ? createInspection() : createLog({ kind, text: 'Original' });
    const services = await renderVehicleDetail([log]);
    await pressButton('11 Mar');
    await pressButton('Edit');

    await fillField(fieldLabel, 'Edited');
    await pressButton(/^Save/);

    expect(readStoredState(services, 'vehicles').logs).toMatchObject([{ kind, text: 'Edited' }]);
  });

  test('keeps its author and resolution when edited', async () => {
    const fault = createFault({ author: 'Zielińska', resolved: true, resolvedOn: '2025-03-12' });
    const services = await renderVehicleDetail([fault]);
    await pressButton(/^Pump leaks/);
    await pressButton('Edit');

    await fillField('What is wrong?', 'Valve leaks');
    await pressButton('Save fault');

    expect(readStoredState(services, 'vehicles').logs).toMatchObject([
      { ...fault, text: 'Valve leaks' },
    ]);
  });
});

test('a fault can take the vehicle out of service', async () => {
  await enterFault();

  await toggleSwitch('Takes the vehicle out of service');
  await pressButton('Save fault');

  expect(screen.getByText('Out of service')).toBeOnTheScreen();
});

test('added equipment is listed with its compartment', async () => {
  await renderVehicleDetail();
  await pressButton('Add to log');
  await selectRadio('Equipment');

  await fillField('What was added?', 'Chainsaw');
  await fillField('Compartment (optional)', 'Locker 2');
  await pressButton('Save equipment');

  expect(getButton('Chainsaw, 13 Mar · Locker 2, Added')).toBeOnTheScreen();
});

describe('an inspection', () => {
  const previousPass = createInspection({ date: '2024-09-20', nextDueOn: '2025-03-20' });

  test("counts a shortcut from the inspection's date", async () => {
    await enterService();

    await pressButton('In 1 year');
    await pickDate('Date', '2025-02-04');
    await pressButton('Save inspection');

    expect(getButton('Service, Due 4 Feb 2026')).toBeOnTheScreen();
  });

  test('prefills the interval used last time', async () => {
    await enterService([previousPass]);

    expect(getButton('Next due (optional), 13 Sep 2025')).toBeOnTheScreen();
  });

  test('opens from a deadline with its title', async () => {
    await renderVehicleDetail([previousPass]);

    await pressButton(/^Service, Due in 7 days/);

    expect(getField('Inspection name')).toHaveDisplayValue('Service');
  });

  test('rejects a due date that is not after its date', async () => {
    await enterService();

    await pickDate('Next due', TODAY);
    await pressButton('Save inspection');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Pick a date after the inspection, 13 Mar 2025.',
    );
  });

  test('asks before a pass clears the deadline', async () => {
    await enterService([previousPass]);

    await pressButton('Clear Next due (optional)');
    await pressButton('Save inspection');

    expect(screen.getByText(/^Service is due on 20 Mar 2025/)).toBeOnTheScreen();
  });

  test('stores no due date when it failed', async () => {
    const services = await enterService([previousPass]);

    await selectRadio('Failed');
    await pressButton('Save inspection');

    expect(readStoredState(services, 'vehicles').logs[1]).toMatchObject({
      result: 'failed',
      nextDueOn: null,
    });
  });

  test('reports a fault from the notes of a failure', async () => {
    await renderVehicleDetail([createInspection({ result: 'failed', text: 'Worn brakes' })]);

    await pressButton('Report fault');
    await pressButton('Save fault');

    expect(getButton('Resolve, Service failed. Worn brakes')).toBeOnTheScreen();
  });

  test('offers a retest once its fault is reported', async () => {
    const failure = createInspection({ result: 'failed' });

    await renderVehicleDetail([failure, createFault({ inspectionId: failure.id })]);

    expect(getButton('Log retest')).toBeOnTheScreen();
  });
});
