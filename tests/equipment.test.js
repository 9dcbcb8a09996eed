import { screen } from '@testing-library/react-native';

import { createFleet, createItem, createVehicle } from './support/factories';
import {
  fillField,
  getButton,
  listButtonLabels,
  openTab,
  pressButton,
  selectOption,
  selectRadio,
} from './support/interactions';
import { readStoredState, renderApp } from './support/renderApp';
import { renderVehicleList } from './support/vehicleSteps';

const vehicles = createFleet(
  [],
  [createVehicle(), createVehicle({ id: 'tanker', callSign: '301-25', type: 'Tanker' })],
);
const equipment = [
  createItem({ name: 'Chainsaw', serial: 'CS-55', vehicleId: 'pumper', location: 'Locker 2' }),
  createItem({
    name: 'Cutter',
    condition: 'worn',
    lastCheck: '2025-02-08',
    checkIntervalDays: 30,
    vehicleId: 'tanker',
  }),
  createItem({ name: 'Harness', checkIntervalDays: 365 }),
  createItem({ name: 'Axe', condition: 'worn', location: 'Workshop' }),
];

async function renderEquipmentList() {
  const services = await renderApp({ vehicles, equipment });
  await openTab('Equipment');
  return services;
}

function listItemNames() {
  return listButtonLabels(/^Mark checked, /).map((label) => label.replace('Mark checked, ', ''));
}

describe('register', () => {
  test('Due soon includes overdue and never checked items', async () => {
    await renderEquipmentList();

    await pressButton('Due soon 2');

    expect(listItemNames()).toEqual(['Cutter', 'Harness']);
  });

  test.each(['Overdue by 3 days', 'Needs a first check'])('labels an item "%s"', async (text) => {
    await renderEquipmentList();

    expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('combines the condition filter with Due soon', async () => {
    await renderEquipmentList();

    await pressButton('Due soon 2');
    await selectOption('Condition', 'Worn');

    expect(listItemNames()).toEqual(['Cutter']);
  });

  test.each([
    ['cs-55', 'Chainsaw'],
    ['workshop', 'Axe'],
    ['301-25', 'Cutter'],
  ])('the query "%s" finds %s', async (query, expectedName) => {
    await renderEquipmentList();

    await fillField('Search name, serial or location', query);

    expect(listItemNames()).toEqual([expectedName]);
  });

  test('Undo reverts Mark checked', async () => {
    await renderEquipmentList();
    await pressButton('Mark checked, Cutter');
    expect(getButton('Due soon 1')).toBeOnTheScreen();

    await pressButton('Undo');

    expect(getButton('Due soon 2')).toBeOnTheScreen();
  });

  test('confirms the check of a weekly item, which remains due soon', async () => {
    await renderApp({ equipment: [createItem({ checkIntervalDays: 7 })] });
    await openTab('Equipment');

    await pressButton('Mark checked, Chainsaw');

    expect(screen.getByText('Checked today')).toBeOnTheScreen();
  });

  test('moves the next check when the interval changes', async () => {
    await renderEquipmentList();
    await pressButton(/^Cutter/);

    await pressButton('90 days');
    await pressButton('Save item');

    expect(getButton(/^Cutter.*Next check 9 May 2025/)).toBeOnTheScreen();
  });

  test('rejects an interval above 3,650 days', async () => {
    await renderEquipmentList();
    await pressButton(/^Cutter/);

    await fillField('Check interval in days (optional)', '3651');
    await pressButton('Save item');

    expect(screen.getByRole('alert')).toHaveTextContent(/from 1 to 3650/);
  });

  test('Undo restores a deleted item and the log of its vehicle', async () => {
    const services = await renderEquipmentList();
    await pressButton(/^Chainsaw/);
    await pressButton('Delete item');
    expect(listItemNames()).not.toContain('Chainsaw');

    await pressButton('Undo');

    expect(readStoredState(services, 'equipment')).toEqual(equipment);
    expect(readStoredState(services, 'vehicles')).toEqual(vehicles);
  });
});

describe('with the vehicles', () => {
  const expectedMoveLogs = [
    { kind: 'removedEquipment', vehicleId: 'pumper', text: 'Chainsaw', author: 'Nowak' },
    { kind: 'addedEquipment', vehicleId: 'tanker', text: 'Chainsaw', author: 'Nowak' },
  ];

  async function renderOnBoard(callSign) {
    const services = await renderVehicleList(vehicles, { equipment });
    await pressButton(new RegExp(`^${callSign}`));
    await selectRadio('On board (1)');
    return services;
  }

  test('moving a saw to another engine in the register writes both logs', async () => {
    const services = await renderEquipmentList();
    await pressButton(/^Chainsaw/);

    await selectOption('Vehicle', '301-25 · Tanker');
    await pressButton('Save item');

    expect(readStoredState(services, 'vehicles').logs).toMatchObject(expectedMoveLogs);
  });

  test('moving a saw to another engine in the log form writes both logs', async () => {
    const services = await renderOnBoard('301-25');
    await pressButton('Add equipment');

    await pressButton(/^Chainsaw/);
    await pressButton('Save equipment');

    expect(readStoredState(services, 'vehicles').logs).toMatchObject(expectedMoveLogs);
  });

  test('the log form creates a new item in the register', async () => {
    const services = await renderOnBoard('301-25');
    await pressButton('Add equipment');

    await fillField('What was added?', 'Floating pump');
    await pressButton('180 days');
    await pressButton('Save equipment');

    expect(readStoredState(services, 'equipment').at(-1)).toMatchObject({
      name: 'Floating pump',
      vehicleId: 'tanker',
      checkIntervalDays: 180,
    });
  });

  test('On board lists items under their compartment', async () => {
    await renderOnBoard('301-21');

    expect(screen.getByRole('heading', { name: 'Locker 2' })).toBeOnTheScreen();
    expect(getButton('Chainsaw, No check interval, OK')).toBeOnTheScreen();
  });

  test('vehicle cards count the items, or those that are faulty or overdue', async () => {
    await renderVehicleList(vehicles, { equipment });

    expect(listButtonLabels(/^301-/)).toEqual([
      '301-21, Rescue pumper, Ready, 1 item on board',
      '301-25, Tanker, Ready, 1 item faulty or overdue',
    ]);
  });

  async function openDeleteDialog() {
    const services = await renderOnBoard('301-21');
    await pressButton('More options');
    await pressButton('Delete vehicle');
    return services;
  }

  test('deleting a vehicle gives the number of items on board', async () => {
    await openDeleteDialog();

    expect(screen.getByText(/The 1 item on board stays in the register/)).toBeOnTheScreen();
  });

  test('deleting a vehicle keeps its items at its call sign', async () => {
    const services = await openDeleteDialog();

    await pressButton('Delete');

    expect(readStoredState(services, 'equipment')[0]).toEqual({
      ...equipment[0],
      vehicleId: null,
      location: '301-21',
    });
  });
});
