import { screen } from '@testing-library/react-native';

import { renderChat, renderRoom, ROOM_CODE, sendMessage } from '../support/chatSteps';
import { createMessage } from '../support/factories';
import { advanceTime, fillField, openTab, pressButton } from '../support/interactions';
import { deleteAllData } from '../support/profileSteps';
import { readStoredState } from '../support/renderApp';

/** Leaves one poll and one POST waiting for their replies. */
async function renderRoomWithRequestsInFlight() {
  const { rooms, switches, services } = await renderRoom();
  switches.replyDelayMs = 9000;
  rooms.postMessage(ROOM_CODE, createMessage());
  await advanceTime(2300);
  await sendMessage('Delayed');
  return services;
}

test('says that chat is not set up without a server address', async () => {
  await renderChat({ server: { chatApi: null } });

  expect(screen.getByText('Chat is not set up')).toBeOnTheScreen();
});

test('joins by a code in any case with spaces and dashes', async () => {
  await renderChat();

  await fillField('Room code', ' test-24 48');
  await pressButton('Join room');

  expect(screen.getByText('Room TEST 2448')).toBeOnTheScreen();
});

test('rejects a code of seven characters', async () => {
  await renderChat();

  await fillField('Room code', 'TEST244');
  await pressButton('Join room');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter the 8 letters and digits of the code.',
  );
});

test('creates and joins a room', async () => {
  const { services } = await renderChat();

  await pressButton('Create a new room');

  expect(readStoredState(services, 'settings').chatRoomCode).toMatch(/^[A-Z0-9]{8}$/);
});

test('shares the room code', async () => {
  const { services } = await renderRoom();

  await pressButton('Share room code');

  expect(services.files.shareText).toHaveBeenCalledWith(expect.stringContaining('TEST 2448'));
});

test('Leave warns about unsent messages', async () => {
  await renderRoomWithRequestsInFlight();

  await pressButton('Leave');

  expect(screen.getByText(/^1 unsent message will be lost/)).toBeOnTheScreen();
});

test('leaving clears the cache and drops later replies', async () => {
  const services = await renderRoomWithRequestsInFlight();

  await pressButton('Leave');
  await pressButton('Leave room');
  await advanceTime(10_000);

  expect(readStoredState(services, 'chat')).toEqual({ cursor: null, messages: [] });
});

test('replies that arrive after Delete all data write nothing', async () => {
  const { storage } = await renderRoomWithRequestsInFlight();
  await openTab('My profile');
  await pressButton('Settings');

  await deleteAllData();
  await advanceTime(10_000);

  expect(storage.getValues()).toEqual({});
});
