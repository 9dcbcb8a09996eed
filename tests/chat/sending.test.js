import { screen } from '@testing-library/react-native';

import { renderRoom, ROOM_CODE, sendMessage } from '../support/chatSteps';
import {
  advanceTime,
  fillField,
  getButton,
  getField,
  openTab,
  pressButton,
  queryButton,
} from '../support/interactions';
import { restartApp } from '../support/renderApp';

/** Sends "First" while `faults` are switched on, then switches them off. */
async function sendWithFaults(faults) {
  const chat = await renderRoom();
  const defaultSwitches = { ...chat.switches };
  Object.assign(chat.switches, faults);
  await sendMessage('First');
  Object.assign(chat.switches, defaultSwitches);
  return chat;
}

function listServerBodies(rooms) {
  return rooms.listMessages(ROOM_CODE).data.map(({ body }) => body);
}

test.each([{ refusalStatus: 503 }, { returnsLoginPage: true }])(
  'a message stays pending with %p',
  async (faults) => {
    await sendWithFaults(faults);

    expect(screen.getByText(/Pending$/)).toBeOnTheScreen();
  },
);

test('a message that was stored but whose reply was lost is shown once after Retry', async () => {
  const { rooms } = await sendWithFaults({ dropsReplies: true });

  await pressButton('Retry');
  await advanceTime(3000);

  expect(screen.getAllByText('First')).toHaveLength(1);
  expect(listServerBodies(rooms)).toEqual(['First']);
});

test('a request times out after 10 s', async () => {
  await sendWithFaults({ dropsRequests: true, replyDelayMs: 60_000 });
  const queryProgress = () => screen.queryByRole('progressbar');

  await advanceTime(7000);
  expect(queryProgress()).toBeOnTheScreen();
  await advanceTime(3000);
  expect(queryProgress()).not.toBeOnTheScreen();
});

test('a 429 response fails the message with the reason', async () => {
  await sendWithFaults({ refusalStatus: 429 });

  expect(screen.getByText(/^Too many messages at once/)).toBeOnTheScreen();
});

test('a failed message can be retried', async () => {
  await sendWithFaults({ refusalStatus: 403 });

  await pressButton('Retry');

  expect(screen.getByText(/Sent$/)).toBeOnTheScreen();
});

test('a failed message can be deleted', async () => {
  await sendWithFaults({ refusalStatus: 400 });

  await pressButton('Delete');

  expect(screen.queryByText('First')).not.toBeOnTheScreen();
});

test('a pending message survives a restart', async () => {
  const { services, rooms } = await sendWithFaults({ dropsRequests: true });

  await restartApp(services);
  await openTab('Shift chat');
  await pressButton('Retry');

  expect(listServerBodies(rooms)).toEqual(['First']);
});

test('a new message is sent only after the pending one is acknowledged', async () => {
  const { rooms, switches } = await sendWithFaults({ dropsRequests: true });
  switches.replyDelayMs = 2000;

  await sendMessage('Second');
  expect(listServerBodies(rooms)).toEqual(['First']);
  await advanceTime(2000);
  expect(listServerBodies(rooms)).toEqual(['First', 'Second']);
});

test('sends 1,000 code points outside the basic plane', async () => {
  const { rooms } = await renderRoom();

  await sendMessage('🚒'.repeat(1000));

  expect(listServerBodies(rooms)).toHaveLength(1);
});

test('withdraws the Retry of a failed save when the message is sent again', async () => {
  const { services } = await renderRoom();
  services.storage.failWrites();
  await sendMessage('First');
  services.storage.recover();

  await pressButton('Send');

  expect(queryButton('Retry')).not.toBeOnTheScreen();
});

test('rejects 1,001 code points', async () => {
  await renderRoom();

  await fillField('Message your shift', '🚒'.repeat(1001));

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Use at most 1,000 characters. This has 1,001.',
  );
  expect(getButton('Send')).toBeDisabled();
});

test('keeps the input and sends nothing when the message cannot be saved', async () => {
  const { services, requestCounts } = await renderRoom();
  services.storage.failWrites();

  await sendMessage('First');

  expect(getField('Message your shift')).toHaveDisplayValue('First');
  expect(requestCounts.post).toBe(0);
});
