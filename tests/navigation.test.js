import { screen } from '@testing-library/react-native';

import { renderApp } from './support/renderApp';

test('shows the six tabs in order', async () => {
  await renderApp();

  expect(screen.getAllByRole('tab').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Tests',
    'Calendar',
    'My profile',
    'Vehicles',
    'Equipment',
    'Shift chat',
  ]);
});

test('opens on Calendar', async () => {
  await renderApp();

  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('Calendar');
});
