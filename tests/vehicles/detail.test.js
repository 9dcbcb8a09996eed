import { screen } from '@testing-library/react-native';

import { createFault, createFleet, createInspection, createVehicle } from '../support/factories';
import { selectMenuItem } from '../support/fileSteps';
import {
  fillField,
  getButton,
  listButtonLabels,
  pickDate,
  pressButton,
} from '../support/interactions';
import { readStoredState } from '../support/renderApp';
import { renderVehicleDetail, renderVehicleList } from '../support/vehicleSteps';

const LOG_ROW_LABEL = /, (Open|Resolved|Passed)$/;

const logs = [
  createInspection({ date: '2025-02-04', nextDueOn: '2026-02-04', odometerKm: 47655 }),
  createFault({ odometerKm: 48210 }),
  createFault({
    text: 'Beacon out',
    date: '2025-02-17',
    resolved: true,
    resolvedOn: '2025-02-20',
    resolutionNote: 'New bulb',
  }),
];

describe('log', () => {
  test('lists the records newest first', async () => {
    await renderVehicleDetail(logs);

    expect(listButtonLabels(LOG_ROW_LABEL)).toEqual([
      'Pump leaks, 11 Mar · 48,210 km, Open',
      'Beacon out, 17 Feb · fixed 20 Feb, Resolved',
      'Service, 4 Feb · 47,655 km, Passed',
    ]);
  });

  test('shows the latest odometer reading', async () => {
    await renderVehicleDetail(logs);

    expect(screen.getByLabelText('Odometer, 48,210 km')).toBeOnTheScreen();
  });

  test('filters by kind', async () => {
    await renderVehicleDetail(logs);

    await pressButton('Inspections');

    expect(listButtonLabels(LOG_ROW_LABEL)).toEqual([expect.stringMatching(/^Service/)]);
  });

  test('searches resolution notes', async () => {
    await renderVehicleDetail(logs);

    await fillField('Search the log', 'bulb');

    expect(listButtonLabels(LOG_ROW_LABEL)).toEqual([expect.stringMatching(/^Beacon out/)]);
  });

  test('deletes a record with Undo', async () => {
    await renderVehicleDetail(logs);
    await pressButton(/^Beacon out/);

    await pressButton('Delete record');
    expect(listButtonLabels(LOG_ROW_LABEL)).toHaveLength(2);
    await pressButton('Undo');

    expect(listButtonLabels(LOG_ROW_LABEL)).toHaveLength(3);
  });
});

describe('faults', () => {
  test('pins an open fault with its age', async () => {
    await renderVehicleDetail(logs);

    expect(getButton('Pump leaks, Open for 2 days')).toBeOnTheScreen();
  });

  test('stores the resolution date and note', async () => {
    const services = await renderVehicleDetail([createFault()]);
    await pressButton('Resolve, Pump leaks');

    await fillField('What was done (optional)', 'New seal');
    await pressButton('Resolve');

    expect(readStoredState(services, 'vehicles').logs).toMatchObject([
      { resolved: true, resolvedOn: '2025-03-13', resolutionNote: 'New seal' },
    ]);
  });

  test('rejects a resolution before the fault', async () => {
    await renderVehicleDetail(logs);
    await pressButton('Resolve, Pump leaks');

    await pickDate('Resolved on', '2025-03-10');
    await pressButton('Resolve');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Pick the day of the fault, 11 Mar 2025/);
  });

  test('shows how long a resolved fault was open', async () => {
    await renderVehicleDetail(logs);

    await pressButton(/^Beacon out/);

    expect(screen.getByText('Was open for 3 days')).toBeOnTheScreen();
  });

  test('reopens a resolved fault', async () => {
    await renderVehicleDetail(logs);
    await pressButton(/^Beacon out/);

    await pressButton('Reopen');

    expect(getButton('Beacon out, Open for 24 days')).toBeOnTheScreen();
  });
});

describe('logbook', () => {
  test('is shared under a file name derived from the call sign', async () => {
    const { files } = await renderVehicleList(
      createFleet([], [createVehicle({ callSign: '561[S]21' })]),
    );
    await pressButton(/^561/);

    await selectMenuItem('Share logbook');

    expect(files.sharePdf.mock.lastCall[0].fileName).toBe(
      'watchroom-logbook-561-S-21-2025-03-13.pdf',
    );
  });

  test('escapes every text that a user entered', async () => {
    const text = '<i>&';
    const fleet = createFleet(
      [
        createInspection({ title: text, text, author: text, nextDueOn: '2026-01-01' }),
        createFault({ text, resolutionNote: text }),
      ],
      [createVehicle({ callSign: text, type: text, plate: text, notes: text })],
    );
    const { files } = await renderVehicleList(fleet);
    await pressButton(/^<i>/);

    await selectMenuItem('Share logbook');

    const [{ html }] = files.sharePdf.mock.lastCall;
    expect(html).toContain('&lt;i&gt;&amp;');
    expect(html).not.toContain('<i>');
  });
});

describe('deleting a vehicle', () => {
  async function openDeleteDialog() {
    const services = await renderVehicleDetail(logs);
    await selectMenuItem('Delete vehicle');
    return services;
  }

  test('gives the number of log records', async () => {
    await openDeleteDialog();

    expect(screen.getByText('Its 3 log records go with it.')).toBeOnTheScreen();
  });

  test('shares the logbook and then asks again', async () => {
    const { files } = await openDeleteDialog();

    await pressButton('Share the logbook first');

    expect(files.sharePdf).toHaveBeenCalledTimes(1);
    expect(screen.getByRole('heading', { name: 'Delete 301-21?' })).toBeOnTheScreen();
  });

  test('removes the vehicle and its log', async () => {
    const services = await openDeleteDialog();

    await pressButton('Delete');

    expect(readStoredState(services, 'vehicles')).toEqual({ vehicles: [], logs: [] });
  });
});
