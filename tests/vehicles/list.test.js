import { screen } from '@testing-library/react-native';

import { createFault, createFleet, createInspection, createVehicle } from '../support/factories';
import { fillField, listButtonLabels, pressButton } from '../support/interactions';
import { renderVehicleList } from '../support/vehicleSteps';

const SEARCH_LABEL = 'Search call sign, type or plate';

const fleet = createFleet(
  [
    createFault({ isOutOfService: true }),
    createInspection({ vehicleId: 'ladder', nextDueOn: '2025-03-22' }),
    createInspection({ vehicleId: 'car', date: '2024-03-01', nextDueOn: '2025-03-01' }),
    createInspection({ vehicleId: 'car', result: 'failed' }),
  ],
  [
    createVehicle(),
    createVehicle({ id: 'boat', callSign: '301-9', type: 'Łódź', plate: 'KR 123' }),
    createVehicle({ id: 'ladder', callSign: '301-51', type: 'Ladder' }),
    createVehicle({ id: 'car', callSign: '301-90', type: 'Car' }),
  ],
);

function listCallSigns() {
  return listButtonLabels(/^301-/).map((label) => label.split(',')[0]);
}

test('shows the status badges of each vehicle', async () => {
  await renderVehicleList(fleet);

  expect(listButtonLabels(/^301-/)).toEqual([
    '301-21, Rescue pumper, Out of service, 1 open fault',
    '301-51, Ladder, Inspection in 9 days',
    '301-90, Car, Inspection failed, Inspection overdue',
    '301-9, Łódź, KR 123, Ready',
  ]);
});

test.each([
  ['In service, 3 of 4', ['301-51', '301-90', '301-9']],
  ['Open fault, 1', ['301-21']],
  ['Inspections due, 2', ['301-51', '301-90']],
])('the tile "%s" filters the list', async (tileLabel, expectedCallSigns) => {
  await renderVehicleList(fleet);

  await pressButton(tileLabel);

  expect(listCallSigns()).toEqual(expectedCallSigns);
});

test.each(['lodz', 'kr123'])('finds a vehicle by "%s"', async (query) => {
  await renderVehicleList(fleet);

  await fillField(SEARCH_LABEL, query);

  expect(listCallSigns()).toEqual(['301-9']);
});

test('names a query that matches nothing', async () => {
  await renderVehicleList(fleet);

  await fillField(SEARCH_LABEL, 'crane');

  expect(screen.getByText('Nothing matches “crane”.')).toBeOnTheScreen();
});

test('Clear removes the query and the filter', async () => {
  await renderVehicleList(fleet);
  await pressButton('Open fault, 1');
  await fillField(SEARCH_LABEL, 'crane');

  await pressButton('Clear');

  expect(listCallSigns()).toHaveLength(4);
});

test('shares the handover summary as text', async () => {
  const { files } = await renderVehicleList(fleet);

  await pressButton('Share handover summary');

  const [text] = files.shareText.mock.lastCall;
  expect(text.replaceAll('\u00a0', ' ').split(/\n+/)).toEqual([
    'Vehicle handover, Thursday 13 March 2025',
    '3 of 4 in service',
    '301-21 (Rescue pumper): Out of service',
    '• Fault since 11 Mar 2025: Pump leaks',
    '301-51 (Ladder): In service',
    '• Service: Due in 9 days (22 Mar 2025)',
    '301-90 (Car): In service',
    '• Service: Failed on 11 Mar 2025',
    '• Service: Overdue by 12 days (1 Mar 2025)',
    '301-9 (Łódź): Ready',
  ]);
});

test('reports a failed share', async () => {
  const { files } = await renderVehicleList(fleet);
  files.shareText.mockRejectedValue(new Error('Simulated share failure'));

  await pressButton('Share handover summary');

  expect(screen.getByText('Could not share. Your data is unchanged.')).toBeOnTheScreen();
});
