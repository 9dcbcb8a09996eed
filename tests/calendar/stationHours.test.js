import { fireEvent, screen, within } from '@testing-library/react-native';

import { openDay, openEntryForm } from '../support/calendarSteps';
import { createSchedule, createSettings } from '../support/factories';
import {
  getButton,
  openTab,
  pickDate,
  pressButton,
  selectOption,
  selectRadio,
  toggleSwitch,
  waitForIdle,
} from '../support/interactions';
import { renderProfile } from '../support/profileSteps';
import { readStoredState, renderApp } from '../support/renderApp';

describe('rostered days off', () => {
  async function addEveryThirdShiftOff() {
    await renderApp({ now: '2025-01-02T09:00' });
    await openEntryForm('3 January', 'Day off');
    await pickDate('Until', '2025-06-30');
    await selectOption('Repeat', 'Every 3rd shift of mine');
    await pressButton('Save');
    await pressButton('Close');
  }

  test('20 days off lower the balance by 480 h', async () => {
    await addEveryThirdShiftOff();

    expect(screen.getByText('−72 h')).toBeOnTheScreen();
  });

  test('one Undo removes them all', async () => {
    await addEveryThirdShiftOff();

    await pressButton('Undo');

    expect(screen.getByText('+408 h')).toBeOnTheScreen();
  });
});

describe('changing the own shift', () => {
  const transferredSettings = createSettings({
    ownShift: 'III',
    previousShifts: [{ shift: 'II', endDate: '2025-04-01' }],
  });

  async function selectOwnShift(name, states) {
    const services = await renderProfile(states);
    await pressButton('Edit profile');
    fireEvent.press(within(screen.getByLabelText('Your shift')).getByRole('radio', { name }));
    await waitForIdle();
    return services;
  }

  test('a move changes own-shift days only from its date', async () => {
    await selectOwnShift('Shift III');
    await pickDate('First day on the new shift', '2025-04-02');
    await pressButton('Save profile');

    await openTab('Calendar');

    expect(getButton('Monday 31 March 2025, shift II, your shift')).toBeOnTheScreen();
    expect(getButton('Friday 4 April 2025, shift III, your shift')).toBeOnTheScreen();
  });

  test('a correction records no move', async () => {
    const services = await selectOwnShift('Shift III');

    await selectRadio('It was a mistake');
    await pressButton('Save profile');

    expect(readStoredState(services, 'settings')).toEqual(createSettings({ ownShift: 'III' }));
  });

  test('rejects a move that does not follow the previous one', async () => {
    await selectOwnShift('Shift I', { settings: transferredSettings });

    await pressButton('Save profile');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Pick a date after your last move, 2 Apr 2025.',
    );
  });

  test('takes back the last move', async () => {
    const services = await renderProfile({ settings: transferredSettings });

    await pressButton('Take back, Shift II to shift III');

    expect(readStoredState(services, 'settings')).toMatchObject({
      ownShift: 'II',
      previousShifts: [],
    });
  });
});

test('warns that a new rotation recalculates every half-year', async () => {
  await renderProfile();
  await pressButton('Edit profile');

  await pickDate('Reference date', '2025-03-02');

  expect(screen.getByText(/recalculates every half-year/)).toBeOnTheScreen();
});

describe('norm deductions', () => {
  test.each([
    ['Deduct Polish public holidays', '5 weekday holidays × 8 h, −40 h', 'Norm, 992 h'],
    ['Deduct shifts missed on sick leave', '1 sick shift × 24 h, −24 h', 'Norm, 1,008 h'],
  ])('"%s" adds its line to the summary', async (switchName, expectedLine, expectedNorm) => {
    await renderApp({ schedule: createSchedule([{ type: 'sickLeave' }]) });
    await pressButton('Half-year');
    await pressButton('Edit norm');
    await pressButton('Default norm');

    await toggleSwitch(switchName);
    await pressButton('Save');

    expect(screen.getByLabelText(expectedLine)).toBeOnTheScreen();
    expect(screen.getByLabelText(expectedNorm)).toBeOnTheScreen();
  });

  test('the day sheet names a holiday', async () => {
    await renderApp({
      now: '2025-06-01T09:00',
      settings: createSettings({ defaultNorm: { holidayCountry: 'PL' } }),
    });

    await openDay('19 June');

    expect(screen.getByText('Corpus Christi')).toBeOnTheScreen();
  });
});
