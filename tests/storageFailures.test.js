import { screen } from '@testing-library/react-native';

import { createMemoryStorage, serializeStates } from '../dev/memoryStorage';
import { openDay, openEntryForm } from './support/calendarSteps';
import { createSchedule, createSettings } from './support/factories';
import { fillField, getButton, getField, pressButton } from './support/interactions';
import { readStoredState, renderApp } from './support/renderApp';

const SCHEDULE_KEY = 'watchroom.schedule';
const CORRUPT_VALUE = '{"version":1,"state":{"entr';
const schedule = createSchedule([{ type: 'overtime', hours: 2 }]);
const validValues = serializeStates({ settings: createSettings(), schedule });

function renderWithScheduleValue(value) {
  const storage = createMemoryStorage({ ...validValues, [SCHEDULE_KEY]: value });
  return renderApp({ services: { storage } });
}

function renderWithFailingRead() {
  const storage = createMemoryStorage(validValues);
  storage.failReads(/schedule/);
  return renderApp({ services: { storage } });
}

describe('loading', () => {
  test.each([
    ['corrupt JSON', CORRUPT_VALUE, /The saved data is damaged/],
    ['an invalid state', '{"version":1,"state":{"entries":7}}', /The saved data is damaged/],
    ['a newer version', '{"version":99,"state":{}}', /A newer version of Watchroom/],
  ])('reports %s and leaves the stored value unchanged', async (title, value, expectedMessage) => {
    const { storage } = await renderWithScheduleValue(value);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(storage.getValues()[SCHEDULE_KEY]).toBe(value);
  });

  test('reports a failed read and leaves the stored values unchanged', async () => {
    const { storage } = await renderWithFailingRead();

    expect(screen.getByText(/The phone's storage did not answer/)).toBeOnTheScreen();
    expect(storage.getValues()).toEqual(validValues);
  });

  test('opens the data when Try again succeeds', async () => {
    const { storage } = await renderWithFailingRead();
    storage.recover();

    await pressButton('Try again');

    expect(getButton(/13 March 2025.*overtime 2 hours/)).toBeOnTheScreen();
  });

  test('reports when Try again fails', async () => {
    await renderWithFailingRead();

    await pressButton('Try again');

    expect(screen.getByText('The data still does not open.')).toBeOnTheScreen();
  });

  test('shares the unmodified stored value as a copy', async () => {
    const { files } = await renderWithScheduleValue(CORRUPT_VALUE);

    await pressButton('Save a copy of the data');

    expect(files.shareJson).toHaveBeenCalledWith({
      fileName: 'watchroom-recovered-schedule-2025-03-13.json',
      text: CORRUPT_VALUE,
    });
  });

  test('removes only the failed store on a confirmed reset', async () => {
    const { storage } = await renderWithScheduleValue(CORRUPT_VALUE);

    await pressButton('Reset this part');
    await pressButton('Reset');

    expect(Object.keys(storage.getValues())).toEqual(['watchroom.settings']);
  });

  test('keeps the stored value when the reset is cancelled', async () => {
    const { storage } = await renderWithScheduleValue(CORRUPT_VALUE);

    await pressButton('Reset this part');
    await pressButton('Cancel');

    expect(storage.getValues()[SCHEDULE_KEY]).toBe(CORRUPT_VALUE);
  });
});

describe('saving', () => {
  async function submitEntryWithFailingWrite() {
    const services = await renderApp({ schedule });
    await openEntryForm('14 March', 'Overtime');
    await fillField('Hours', '6');
    services.storage.failWrites();
    await pressButton('Save');
    return services;
  }

  test('reports a failed write and leaves the stored values unchanged', async () => {
    const { storage } = await submitEntryWithFailingWrite();

    expect(screen.getByRole('alert')).toHaveTextContent(/Could not save/);
    expect(storage.getValues()).toEqual(validValues);
  });

  test('keeps the form input after a failed write', async () => {
    await submitEntryWithFailingWrite();

    expect(getField('Hours')).toHaveDisplayValue('6');
  });

  test('saves the form on Retry', async () => {
    const services = await submitEntryWithFailingWrite();
    services.storage.recover();

    await pressButton('Retry');

    expect(readStoredState(services, 'schedule').entries).toHaveLength(2);
  });

  test('repeats a failed deletion on Retry', async () => {
    const services = await renderApp({ schedule });
    await openDay('13 March');
    await pressButton(/^Overtime/);
    services.storage.failWrites();
    await pressButton('Delete entry');
    services.storage.recover();

    await pressButton('Retry');

    expect(readStoredState(services, 'schedule').entries).toEqual([]);
  });
});
