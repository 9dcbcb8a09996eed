import { screen } from '@testing-library/react-native';

import {
  createFault,
  createFleet,
  createItem,
  createQualification,
  createSettings,
} from '../support/factories';
import { fillField, pickDate, pressButton, selectRadio } from '../support/interactions';
import { renderProfile } from '../support/profileSteps';
import { readStoredState, renderApp } from '../support/renderApp';

test('saves the name, role and rotation and keeps the other settings', async () => {
  const services = await renderProfile();
  await pressButton('Edit profile');

  await fillField('Your name', 'Zielińska');
  await selectRadio('Shift commander');
  await pickDate('Reference date', '2025-03-02');
  await pressButton('Save profile');

  expect(readStoredState(services, 'settings')).toEqual(
    createSettings({ displayName: 'Zielińska', role: 'commander', rotationRefDate: '2025-03-02' }),
  );
});

test.each([
  ['firefighter', ['My profile']],
  ['commander', ['My profile', 'Vehicles', 'Equipment']],
])('a %s gets badges on %j', async (role, expectedTabNames) => {
  await renderApp({
    settings: createSettings({ role }),
    qualifications: [createQualification({ expiresOn: '2025-04-01' })],
    vehicles: createFleet([createFault()]),
    equipment: [createItem({ checkIntervalDays: 7 })],
  });

  const tabs = screen.getAllByRole('tab', { name: /, 1 needs attention$/ });

  expect(tabs.map(({ props }) => props.accessibilityLabel.split(',')[0])).toEqual(expectedTabNames);
});
