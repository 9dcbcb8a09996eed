import { screen } from '@testing-library/react-native';

import { createItem } from './support/factories';
import { advanceTime, changeAppState, openTab, pressButton } from './support/interactions';
import { readStoredState, renderApp } from './support/renderApp';

function getTodayCell() {
  return screen.getByHintText('Today');
}

test.each(['00:30', '23:30'])('marks the local date as today at %s', async (time) => {
  await renderApp({ now: `2025-03-13T${time}` });

  expect(getTodayCell()).toHaveAccessibleName(/^Thursday 13 March 2025/);
});

test('advances today at midnight', async () => {
  await renderApp({ now: '2025-03-13T23:59' });

  await advanceTime(60_000);

  expect(getTodayCell()).toHaveAccessibleName(/^Friday 14 March 2025/);
});

test('updates today on return to the foreground', async () => {
  await renderApp();
  jest.setSystemTime(new Date('2025-05-02T07:00'));

  await changeAppState('active');

  expect(getTodayCell()).toHaveAccessibleName(/^Friday 2 May 2025/);
});

test('Mark checked at 00:30 stores the local date', async () => {
  const services = await renderApp({ now: '2025-03-13T00:30', equipment: [createItem()] });
  await openTab('Equipment');

  await pressButton('Mark checked, Chainsaw');

  expect(readStoredState(services, 'equipment')[0].lastCheck).toBe('2025-03-13');
});
