import { screen } from '@testing-library/react-native';

import { openEntryForm } from './support/calendarSteps';
import { pressButton } from './support/interactions';
import { renderApp } from './support/renderApp';

function ThrowingPicker() {
  throw new Error('Simulated render error');
}

async function triggerRenderErrorInSheet() {
  await renderApp({ services: { datePicker: { hasOwnDialog: true, Picker: ThrowingPicker } } });
  await openEntryForm('14 March', 'Leave');
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await pressButton('Until');
  consoleError.mockRestore();
}

test('shows the error screen after a render error', async () => {
  await triggerRenderErrorInSheet();

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

test('returns to the calendar on Try again', async () => {
  await triggerRenderErrorInSheet();

  await pressButton('Try again');

  expect(screen.getByRole('heading', { name: 'Calendar' })).toBeOnTheScreen();
});
