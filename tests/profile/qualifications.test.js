import { screen } from '@testing-library/react-native';

import { createQualification } from '../support/factories';
import { fillField, getButton, pickDate, pressButton, selectOption } from '../support/interactions';
import { renderProfile } from '../support/profileSteps';
import { readStoredState } from '../support/renderApp';

const expiredQualification = createQualification({
  completedOn: '2022-02-20',
  expiresOn: '2025-02-20',
});

function renderQualification(overrides) {
  return renderProfile({ qualifications: [{ ...expiredQualification, ...overrides }] });
}

test('requires at least one date', async () => {
  await renderProfile();
  await pressButton('Add qualification');

  await fillField('Name', 'First aid');
  await pressButton('Save qualification');

  expect(screen.getByRole('alert')).toHaveTextContent('Pick at least one of the three dates.');
});

test.each([
  ['Completed on', '2025-03-14', 'Pick today or an earlier date.'],
  ['Expires on', '2022-02-19', 'Pick the completion date, 20 Feb 2022, or a later one.'],
])('rejects %s %s', async (label, date, expectedMessage) => {
  await renderQualification();
  await pressButton(/^First aid/);

  await pickDate(label, date);
  await pressButton('Save qualification');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('saves a changed category', async () => {
  const services = await renderQualification();
  await pressButton(/^First aid/);

  await selectOption('Category', 'Command');
  await pressButton('Save qualification');

  expect(readStoredState(services, 'qualifications')).toEqual([
    { ...expiredQualification, category: 'command' },
  ]);
});

test('deletes with Undo', async () => {
  await renderQualification();
  await pressButton(/^First aid/);
  await pressButton('Delete qualification');
  expect(screen.getByText('No qualifications yet')).toBeOnTheScreen();

  await pressButton('Undo');

  expect(getButton(/^First aid/)).toBeOnTheScreen();
});

test('a planned renewal stays in its group and shows its date', async () => {
  await renderQualification();

  await pressButton('Plan renewal');
  await pickDate('Planned for', '2025-05-05');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Expired · 1' })).toBeOnTheScreen();
  expect(getButton(/Renewal planned for 5 May 2025/)).toBeOnTheScreen();
});

test('Renew applies the previous validity and clears the planned date', async () => {
  const services = await renderQualification({ plannedOn: '2025-03-10' });

  await pressButton('Renew');
  await pickDate('Completed on', '2025-03-10');
  await pressButton('Save');

  expect(readStoredState(services, 'qualifications')).toMatchObject([
    { completedOn: '2025-03-10', expiresOn: '2028-03-10', plannedOn: null },
  ]);
});

test('Renew keeps an expiry that the user picked', async () => {
  await renderQualification();
  await pressButton('Renew');

  await pickDate('Expires on', '2026-12-31');
  await pickDate('Completed on', '2025-03-10');

  expect(getButton('Expires on, 31 Dec 2026')).toBeOnTheScreen();
});

test('Mark completed moves a planned qualification to Valid', async () => {
  await renderQualification({ completedOn: null, expiresOn: null, plannedOn: '2025-03-10' });

  await pressButton('Mark completed');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Valid · 1' })).toBeOnTheScreen();
});
