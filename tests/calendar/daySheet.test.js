import { screen } from '@testing-library/react-native';

import { openDay } from '../support/calendarSteps';
import { createSchedule, TODAY } from '../support/factories';
import {
  advanceTime,
  fillField,
  getButton,
  getField,
  pressButton,
  pressSystemBack,
  queryButton,
  selectRadio,
} from '../support/interactions';
import { readStoredState, renderApp } from '../support/renderApp';

const schedule = createSchedule(
  [
    { type: 'overtime', date: TODAY, hours: 2 },
    { type: 'leave', date: '2025-03-24', seriesId: 'series' },
    { type: 'leave', date: '2025-03-25', seriesId: 'series' },
  ],
  [{ date: TODAY, text: 'Check cylinder 4' }],
);

async function openDayItem(dayAndMonth, itemName) {
  const services = await renderApp({ schedule });
  await openDay(dayAndMonth);
  await pressButton(itemName);
  return services;
}

test('shows the computed shift and the implied duty', async () => {
  await renderApp();

  await openDay('13 March');

  expect(screen.getByText('Shift II · your shift')).toBeOnTheScreen();
  expect(screen.getByText('From your rotation')).toBeOnTheScreen();
});

test('closes on the system back button', async () => {
  await renderApp();
  await openDay('13 March');

  await pressSystemBack();

  expect(queryButton('Add entry')).not.toBeOnTheScreen();
});

test('changes the type of an absence without a conflict with itself', async () => {
  await openDayItem('25 March', /^Leave/);

  await selectRadio('Sick leave');
  await pressButton('Save');

  expect(getButton('Sick leave')).toBeOnTheScreen();
});

test('deletes the note', async () => {
  const services = await openDayItem('13 March', /^Note/);

  await pressButton('Delete note');

  expect(readStoredState(services, 'schedule').notes).toEqual([]);
});

test.each([
  ['Delete this day', [TODAY, '2025-03-24']],
  ['Delete all 2', [TODAY]],
  ['Cancel', [TODAY, '2025-03-24', '2025-03-25']],
])('"%s" on an entry of a series leaves entries on %j', async (choice, expectedDates) => {
  const services = await openDayItem('25 March', /^Leave/);

  await pressButton('Delete entry');
  await pressButton(choice);

  const { entries } = readStoredState(services, 'schedule');
  expect(entries.map(({ date }) => date)).toEqual(expectedDates);
});

describe('Undo', () => {
  async function deleteOvertime() {
    const services = await openDayItem('13 March', /^Overtime/);
    await pressButton('Delete entry');
    return services;
  }

  test('restores a deleted entry', async () => {
    const services = await deleteOvertime();

    await pressButton('Undo');

    expect(readStoredState(services, 'schedule')).toEqual(schedule);
  });

  test('is offered for 8 seconds', async () => {
    await deleteOvertime();

    await advanceTime(7000);
    expect(getButton('Undo')).toBeOnTheScreen();
    await advanceTime(1000);
    expect(queryButton('Undo')).not.toBeOnTheScreen();
  });
});

describe('unsaved changes', () => {
  async function closeChangedNote() {
    await openDayItem('13 March', /^Note/);
    await fillField('Note', 'Changed text');
    await pressButton('Close');
  }

  test('Keep editing returns to the input', async () => {
    await closeChangedNote();

    await pressButton('Keep editing');

    expect(getField('Note')).toHaveDisplayValue('Changed text');
  });

  test('Discard returns to the saved note', async () => {
    await closeChangedNote();

    await pressButton('Discard');

    expect(getButton('Note, Check cylinder 4')).toBeOnTheScreen();
  });
});
