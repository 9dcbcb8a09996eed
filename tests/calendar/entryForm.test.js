import { fireEvent, screen } from '@testing-library/react-native';

import { openEntryForm } from '../support/calendarSteps';
import { createSchedule } from '../support/factories';
import {
  advanceTime,
  fillField,
  getButton,
  getField,
  pickDate,
  pressButton,
  selectRadio,
  toggleSwitch,
} from '../support/interactions';
import { readStoredState, renderApp } from '../support/renderApp';

function listStoredEntries(services) {
  const entries = readStoredState(services, 'schedule')?.entries ?? [];
  return entries.map(({ date, type }) => `${date} ${type}`).sort();
}

describe('hours', () => {
  test('parses a decimal comma', async () => {
    await renderApp();
    await openEntryForm('14 March', 'Overtime');

    await fillField('Hours', '6,5');
    await pressButton('Save');

    expect(getButton('Overtime, 6.5 h')).toBeOnTheScreen();
  });

  test.each([
    ['6,5x', /Use digits only/],
    ['0.4', 'Enter a number from 0.5 to 24.'],
    ['24.5', 'Enter a number from 0.5 to 24.'],
  ])('rejects overtime of "%s"', async (text, expectedMessage) => {
    await renderApp();
    await openEntryForm('14 March', 'Overtime');

    await fillField('Hours', text);
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('prefills 8 for a day duty', async () => {
    await renderApp();

    await openEntryForm('14 March', 'Day duty');

    expect(getField('Hours')).toHaveDisplayValue('8');
  });

  test('keeps entered hours when the type changes', async () => {
    await renderApp();
    await openEntryForm('14 March', 'Overtime');
    await fillField('Hours', '5');

    await selectRadio('Day duty');

    expect(getField('Hours')).toHaveDisplayValue('5');
  });

  test('has no hours field for leave', async () => {
    await renderApp();

    await openEntryForm('14 March', 'Leave');

    expect(screen.queryByLabelText(/^Hours/)).not.toBeOnTheScreen();
  });

  test('says that a drill does not count', async () => {
    await renderApp();

    await openEntryForm('14 March', 'Drill');

    expect(screen.getByText('Does not count towards your hours.')).toBeOnTheScreen();
  });
});

describe('date range', () => {
  const leaveSchedule = createSchedule([
    { type: 'leave', date: '2025-03-24' },
    { type: 'leave', date: '2025-03-25' },
  ]);

  async function enterSickLeaveOverLeave(endDate) {
    const services = await renderApp({ schedule: leaveSchedule });
    await openEntryForm('24 March', 'Sick leave');
    await pickDate('Until', endDate);
    return services;
  }

  test('says what the range will count', async () => {
    await renderApp();
    await openEntryForm('24 March', 'Leave');

    await pickDate('Until', '2025-03-28');

    expect(screen.getByText('5 days, 2 on your shift. Counts as 48 h.')).toBeOnTheScreen();
  });

  test.each([
    ['2025-03-23', 'Pick 24 Mar 2025 or a later date.'],
    ['2026-03-25', 'Add at most 366 days at a time.'],
  ])('rejects the end date %s', async (endDate, expectedMessage) => {
    await enterSickLeaveOverLeave(endDate);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('clears the end date error when the start date is corrected', async () => {
    await enterSickLeaveOverLeave('2025-03-23');
    await pressButton('Save');

    await pickDate('From', '2025-03-20');

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  test('says how many hours days off remove', async () => {
    await renderApp();
    await openEntryForm('24 March', 'Day off');

    await pickDate('Until', '2025-03-28');

    expect(screen.getByText('Takes 48 h off your hours.')).toBeOnTheScreen();
  });

  test('says how many dates conflict', async () => {
    await enterSickLeaveOverLeave('2025-03-26');

    expect(screen.getByText(/^2 days already have a duty or an absence/)).toBeOnTheScreen();
  });

  test('replaces conflicting entries when the switch is on', async () => {
    const services = await enterSickLeaveOverLeave('2025-03-25');

    await toggleSwitch('Replace what is there');
    await pressButton('Save');

    expect(listStoredEntries(services)).toEqual(['2025-03-24 sickLeave', '2025-03-25 sickLeave']);
  });

  test('blocks Save when every date conflicts', async () => {
    const services = await enterSickLeaveOverLeave('2025-03-25');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Every one of these days/);
    expect(readStoredState(services, 'schedule')).toEqual(leaveSchedule);
  });
});

describe('day duty on an own-shift day', () => {
  test('says that the day already counts 24 h', async () => {
    await renderApp();

    await openEntryForm('13 March', 'Day duty');

    expect(screen.getByText(/^1 day already counts 24 h/)).toBeOnTheScreen();
  });

  test('adds a day off when the switch is on', async () => {
    const services = await renderApp();
    await openEntryForm('13 March', 'Day duty');

    await toggleSwitch('Mark that shift as a day off');
    await pressButton('Save');

    expect(listStoredEntries(services)).toEqual(['2025-03-13 dayDuty', '2025-03-13 dayOff']);
  });
});

test('saves once when Save is pressed twice', async () => {
  const services = await renderApp();
  await openEntryForm('14 March', 'Drill');

  fireEvent.press(getButton('Save'));
  await advanceTime(100);
  await pressButton('Save');

  expect(listStoredEntries(services)).toEqual(['2025-03-14 drill']);
});
