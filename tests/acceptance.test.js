import { screen } from '@testing-library/react-native';

import { completeFirstRun, openDay, openEntryForm } from './support/calendarSteps';
import { renderRoom, sendMessage } from './support/chatSteps';
import {
  createFleet,
  createQuestions,
  createSchedule,
  createScheduleFileContent,
} from './support/factories';
import { getSharedJson, selectMenuItem, stubPickedFile } from './support/fileSteps';
import {
  fillField,
  getButton,
  listButtonLabels,
  openTab,
  pickDate,
  pressButton,
  selectRadio,
} from './support/interactions';
import { deleteAllData } from './support/profileSteps';
import { answerQuestions, renderTests, startQuiz } from './support/quizSteps';
import { readStoredState, renderApp, renderNewInstall, restartApp } from './support/renderApp';

test('check 1, rotation: marks 1 and 4 March as own shift II and 2 March as III', async () => {
  await renderNewInstall();

  await completeFirstRun();

  expect(getButton('Saturday 1 March 2025, shift II, your shift')).toBeOnTheScreen();
  expect(getButton('Tuesday 4 March 2025, shift II, your shift')).toBeOnTheScreen();
  expect(getButton('Sunday 2 March 2025, shift III')).toBeOnTheScreen();
});

test('check 2, day sheet: shows the saved overtime and note after a restart', async () => {
  const services = await renderApp();
  await openEntryForm('14 March', 'Overtime');
  await fillField('Hours', '6');
  await pressButton('Save');
  await pressButton('Add a note');
  await fillField('Note', 'engine fire');
  await pressButton('Save');

  await restartApp(services);
  await openDay('14 March');

  expect(getButton('Overtime, 6 h')).toBeOnTheScreen();
  expect(getButton('Note, engine fire')).toBeOnTheScreen();
});

test('check 3, hours summary: 60 shifts with 2 on leave and 10 h overtime give 1,450 h', async () => {
  await renderApp();
  await openEntryForm('4 March', 'Leave');
  await pickDate('Until', '2025-03-07');
  await pressButton('Save');
  await pressButton('Close');
  await openEntryForm('14 March', 'Overtime');
  await fillField('Hours', '10');
  await pressButton('Save');
  await pressButton('Close');

  await pressButton('Half-year');

  expect(getButton('Leave on shift days, 2 days, 48 h')).toBeOnTheScreen();
  expect(screen.getByLabelText('Worked, 1,450 h')).toBeOnTheScreen();
  expect(screen.getByLabelText('Norm, 1,032 h')).toBeOnTheScreen();
  expect(screen.getByLabelText(/\+418 h, over the norm/)).toBeOnTheScreen();
});

test('check 4, sick leave: removes 24 shift hours and shows 1 sick day', async () => {
  await renderApp();
  await openEntryForm('4 March', 'Sick leave');
  await pressButton('Save');
  await pressButton('Close');

  await pressButton('Half-year');

  expect(getButton('Shift hours, 59 shifts, 1,416 h')).toBeOnTheScreen();
  expect(getButton('Sick leave, 1 day, 1 on your shift, 0 h')).toBeOnTheScreen();
});

test('check 5, validation: blocks a day off on a date that has leave', async () => {
  const services = await renderApp();
  await openEntryForm('4 March', 'Leave');
  await pressButton('Save');

  await pressButton('Add entry');
  await selectRadio('Day off');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(/This day already has leave/);
  expect(readStoredState(services, 'schedule').entries).toMatchObject([{ type: 'leave' }]);
});

test('check 6, export and import: 20 entries return after deleting all data', async () => {
  const services = await renderApp();
  await openEntryForm('1 March', 'Training');
  await pickDate('Until', '2025-03-20');
  await pressButton('Save');
  await pressButton('Close');
  await selectMenuItem('Export schedule');
  await selectRadio('My other phone');
  await pressButton('Share file');
  await openTab('My profile');
  await pressButton('Settings');
  await deleteAllData();
  await completeFirstRun();

  stubPickedFile(services, getSharedJson(services));
  await selectMenuItem('Import schedule');
  await selectRadio('Replace');
  await pressButton('Import');

  expect(listButtonLabels(/, training$/)).toHaveLength(20);
});

test('check 7, bad import: a file with the format "other" is rejected and changes nothing', async () => {
  const services = await renderApp({ schedule: createSchedule([{ type: 'leave' }]) });
  const expectedValues = services.storage.getValues();
  stubPickedFile(services, createScheduleFileContent({ format: 'other' }));

  await selectMenuItem('Import schedule');

  expect(
    screen.getByText('It is not in a Watchroom format. Nothing was changed.'),
  ).toBeOnTheScreen();
  expect(services.storage.getValues()).toEqual(expectedValues);
});

test('check 8, qualification status: an expiry in 30 days is listed under Expiring', async () => {
  await renderApp();
  await openTab('My profile');
  await pressButton('Add qualification');
  await fillField('Name', 'First aid');
  await pickDate('Expires on', '2025-04-12');

  await pressButton('Save qualification');

  expect(screen.getByRole('heading', { name: 'Expiring · 1' })).toBeOnTheScreen();
  expect(getButton('First aid, Expires 12 Apr 2025, 30 days left')).toBeOnTheScreen();
});

test('check 9, equipment due: a 30-day interval last checked 20 days ago is due soon', async () => {
  await renderApp();
  await openTab('Equipment');
  await pressButton('Add item');
  await fillField('Name', 'Hydraulic cutter');
  await pickDate('Last check', '2025-02-21');
  await pressButton('30 days');
  await pressButton('Save item');

  await pressButton('Due soon 1');

  expect(getButton('Hydraulic cutter, OK')).toBeOnTheScreen();
  expect(screen.getByText('Due in 10 days')).toBeOnTheScreen();
});

test('check 10, vehicle fault: the list shows a badge until the fault is resolved', async () => {
  await renderApp({ vehicles: createFleet() });
  await openTab('Vehicles');
  await pressButton(/^301-21/);
  await pressButton('Add to log');
  await fillField('What is wrong?', 'Pump leaks');
  await pressButton('Save fault');
  await pressButton('Back');
  expect(getButton('301-21, Rescue pumper, 1 open fault')).toBeOnTheScreen();

  await pressButton(/^301-21/);
  await pressButton('Resolve, Pump leaks');
  await pressButton('Resolve');
  await pressButton('Back');

  expect(getButton('301-21, Rescue pumper, Ready')).toBeOnTheScreen();
});

test('check 11, test statistics: 4 correct answers of 5 show as 80%', async () => {
  await renderTests({ questions: createQuestions(5) });
  await startQuiz();
  await answerQuestions(['One', 'One', 'Two', 'One', 'One']);
  await pressButton('Done');

  await selectRadio('Statistics');

  expect(screen.getByLabelText('Last test, 80%')).toBeOnTheScreen();
  expect(screen.getByLabelText('Average, 80%')).toBeOnTheScreen();
});

test('check 12, offline chat: a message is pending offline and sent after Retry', async () => {
  const { switches } = await renderRoom();
  switches.dropsRequests = true;
  await sendMessage('Engine 2 back in service');
  expect(screen.getByText('09:00 · Pending')).toBeOnTheScreen();

  switches.dropsRequests = false;
  await pressButton('Retry');

  expect(screen.getByText('09:00 · Sent')).toBeOnTheScreen();
});
