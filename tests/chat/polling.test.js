import { screen } from '@testing-library/react-native';

import { createFakeChatServer } from '../../dev/chat/createFakeChatServer';
import { renderRoom, ROOM_CODE, sendMessage } from '../support/chatSteps';
import { createMessage } from '../support/factories';
import { advanceTime, changeAppState, openTab } from '../support/interactions';
import { readStoredState } from '../support/renderApp';

function renderRoomWithBodies(bodies) {
  jest.useFakeTimers({ now: new Date('2025-03-12T18:00') });
  const server = createFakeChatServer();
  bodies.forEach((body) => server.rooms.postMessage(ROOM_CODE, createMessage({ body })));
  return renderRoom({ server });
}

async function countPolls(requestCounts, durationMs) {
  const initialCount = requestCounts.get;
  await advanceTime(durationMs);
  return requestCounts.get - initialCount;
}

test('polls every 3 s', async () => {
  const { requestCounts } = await renderRoom();

  expect(await countPolls(requestCounts, 30_000)).toBe(10);
});

test('does not poll while another tab is focused', async () => {
  const { requestCounts } = await renderRoom();

  await openTab('Calendar');

  expect(await countPolls(requestCounts, 30_000)).toBe(0);
});

test('pauses in the background and resumes in the foreground', async () => {
  const { requestCounts } = await renderRoom();

  await changeAppState('background');
  expect(await countPolls(requestCounts, 30_000)).toBe(0);
  await changeAppState('active');
  expect(await countPolls(requestCounts, 3500)).toBe(1);
});

test('starts no poll while one is in flight, even after refocusing', async () => {
  const server = createFakeChatServer();
  server.switches.replyDelayMs = 9000;
  await renderRoom({ server });

  await openTab('Calendar');
  await openTab('Shift chat');
  await advanceTime(6000);

  expect(server.requestCounts.get).toBe(1);
});

test('doubles the interval after each failure', async () => {
  const { requestCounts, switches } = await renderRoom();

  switches.dropsRequests = true;

  // Polls start 3, 9 and 21 s after the last success.
  expect(await countPolls(requestCounts, 30_000)).toBe(3);
});

test.each([{ dropsRequests: true }, { returnsLoginPage: true }])(
  'shows Offline and the cached messages with %p',
  async (faults) => {
    const { switches } = await renderRoomWithBodies(['Cached']);

    Object.assign(switches, faults);
    await advanceTime(3000);

    expect(screen.getByRole('alert')).toHaveTextContent(/^Offline/);
    expect(screen.getByText('Cached')).toBeOnTheScreen();
  },
);

test('fetches the next page at once after a full page', async () => {
  await renderRoomWithBodies([...Array(200).fill('Earlier'), 'Newest']);

  expect(screen.getByText('Newest')).toBeOnTheScreen();
});

test('keeps receiving when 400 messages would exceed the size limit', async () => {
  const { services } = await renderRoomWithBodies([
    ...Array(399).fill('\u0001'.repeat(1000)),
    'Newest',
  ]);

  expect(readStoredState(services, 'chat').messages.at(-1).body).toBe('Newest');
});

test('receives a message that arrived just before an own one', async () => {
  const { rooms } = await renderRoom();
  rooms.postMessage(ROOM_CODE, createMessage({ body: 'Incoming' }));

  await sendMessage('Own');
  await advanceTime(3000);

  expect(screen.getByText('Incoming')).toBeOnTheScreen();
});

describe('a late message', () => {
  async function receiveLateMessage() {
    const { rooms } = await renderRoom();
    await sendMessage('Message on time');
    const sentAt = new Date('2025-03-12T06:41').toISOString();
    rooms.postMessage(ROOM_CODE, createMessage({ body: 'Message delayed', sentAt }));
    await advanceTime(3000);
  }

  test('is listed as the newest', async () => {
    await receiveLateMessage();

    // The list is inverted, so the first element is at the bottom.
    expect(screen.getAllByText(/^Message/)[0]).toHaveTextContent('Message delayed');
  });

  test('shows when it was written', async () => {
    await receiveLateMessage();

    expect(screen.getByText('Zielińska · 12 Mar, 06:41')).toBeOnTheScreen();
  });
});

test('fetches from the start when the cache is empty but has a cursor', async () => {
  const server = createFakeChatServer({ getNow: () => new Date('2025-03-12T18:00') });
  const { data } = server.rooms.postMessage(ROOM_CODE, createMessage({ body: 'Refetched' }));

  await renderRoom({ server, chat: { cursor: data.receivedAt, messages: [] } });

  expect(screen.getByText('Refetched')).toBeOnTheScreen();
});

test('separates messages by day', async () => {
  await renderRoomWithBodies(['Earlier']);

  await sendMessage('Later');

  expect(screen.getAllByRole('heading', { name: /^(Today|Yesterday)$/ })).toHaveLength(2);
});

test('removes cached messages older than 30 days while offline', async () => {
  const { switches } = await renderRoomWithBodies(['Expired']);
  switches.dropsRequests = true;

  jest.setSystemTime(new Date('2025-04-13T09:00'));
  await advanceTime(3000);

  expect(screen.queryByText('Expired')).not.toBeOnTheScreen();
});
