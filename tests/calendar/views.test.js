import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createSchedule } from '../support/factories';
import { getButton, listButtonLabels, pressButton, selectRadio } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const DAY_LABEL = /\d{4}, shift/;

describe('paging', () => {
  test.each([
    ['Next month', 'April 2025'],
    ['Previous month', 'February 2025'],
  ])('%s shows %s', async (buttonName, expectedTitle) => {
    await renderApp();

    await pressButton(buttonName);

    expect(getButton(expectedTitle)).toBeOnTheScreen();
  });

  test.each([
    [-120, 'April 2025'],
    [120, 'February 2025'],
    [20, 'March 2025'],
  ])('a swipe of %d points shows %s', async (translationX, expectedTitle) => {
    await renderApp();

    act(() =>
      fireGestureHandler(getByGestureTestId('calendar-swipe'), [
        { state: State.END, translationX },
      ]),
    );

    expect(getButton(expectedTitle)).toBeOnTheScreen();
  });

  test('Today returns to the current month', async () => {
    await renderApp();
    await pressButton('Next month');

    await pressButton('Today');

    expect(getButton('March 2025')).toBeOnTheScreen();
  });

  test('jumps to a month of another year', async () => {
    await renderApp();

    await pressButton('March 2025');
    await pressButton('Previous year');
    await pressButton('February 2024');

    expect(getButton('Thursday 29 February 2024, shift II, your shift')).toBeOnTheScreen();
  });

  test('pages by seven days in the week view', async () => {
    await renderApp();
    await selectRadio('Week');

    await pressButton('Next week');

    expect(getButton('17–23 Mar')).toBeOnTheScreen();
  });
});

describe('views', () => {
  test("starts the week on the device's first weekday", async () => {
    await renderApp({ services: { firstWeekday: 0 } });

    await selectRadio('Week');

    expect(listButtonLabels(DAY_LABEL)[0]).toBe('Sunday 9 March 2025, shift I');
  });

  test('lists only the days with a duty, an entry or a note', async () => {
    const notes = [{ date: '2025-03-05', text: 'Dentist' }];
    await renderApp({ schedule: createSchedule([{ type: 'drill', date: '2025-03-02' }], notes) });

    await selectRadio('List');

    const daysOfMonth = listButtonLabels(DAY_LABEL).map((label) => Number(label.match(/\d+/)[0]));
    expect(daysOfMonth).toEqual([1, 2, 4, 5, 7, 10, 13, 16, 19, 22, 25, 28, 31]);
  });

  test('labels a day with its date, shift and entries', async () => {
    await renderApp({ schedule: createSchedule([{ type: 'overtime', hours: 6 }]) });

    expect(
      getButton('Thursday 13 March 2025, shift II, your shift, overtime 6 hours'),
    ).toBeOnTheScreen();
  });

  test('shows a count as the second mark of a day with three entries', async () => {
    await renderApp({
      schedule: createSchedule([{ type: 'drill' }, { type: 'trip' }, { type: 'other' }]),
    });

    expect(getButton(/13 March 2025/)).toHaveTextContent(/\+2/);
  });

  test('totals only the visible month in the badges', async () => {
    const schedule = createSchedule([
      { type: 'overtime', date: '2025-02-28', hours: 3 },
      { type: 'overtime', date: '2025-03-02', hours: 6.5 },
    ]);

    await renderApp({ schedule });

    expect(screen.getByText('11 shifts')).toBeOnTheScreen();
    expect(screen.getByText('6.5 h overtime')).toBeOnTheScreen();
  });
});

describe('duty card', () => {
  test("shows today's duty, the next duty and the balance", async () => {
    await renderApp();

    expect(getButton('On duty today, Next: Sun 16 Mar, H1 balance, +408 h')).toBeOnTheScreen();
  });

  test('skips an absence when it shows the next duty', async () => {
    await renderApp({ schedule: createSchedule([{ type: 'leave', date: '2025-03-16' }]) });

    expect(screen.getByText('Next: Wed 19 Mar')).toBeOnTheScreen();
  });

  test("names today's absence", async () => {
    await renderApp({ schedule: createSchedule([{ type: 'dayOff' }]) });

    expect(screen.getByText('Day off today')).toBeOnTheScreen();
  });
});
