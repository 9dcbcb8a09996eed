import { getRandomValues } from 'node:crypto';

import { createFakeChatServer } from '../../dev/chat/createFakeChatServer';
import { spawnServer } from '../../server/test/support/serverProcess';
import { createRoomCode } from '../../src/domain/roomCodes';
import { createChatApi } from '../../src/services/chatApi';
import { createMessage } from '../support/factories';

async function startRealServer() {
  const { url, stop } = await spawnServer(['server/dev/start.js', '_test'], {
    WRITE_LIMIT_PER_MINUTE: '1000',
  });
  return { chatApi: createChatApi({ baseURL: url }), stop };
}

describe.each([
  ['fake', createFakeChatServer],
  ['real', startRealServer],
])('the %s chat server', (name, startServer) => {
  let server;
  let roomCode;
  const postMessage = (overrides) => server.chatApi.postMessage(roomCode, createMessage(overrides));
  const listMessages = (since = null) => server.chatApi.listMessages(roomCode, since);

  beforeAll(async () => {
    server = await startServer();
  });
  beforeEach(() => {
    roomCode = createRoomCode(getRandomValues);
  });
  afterAll(() => server?.stop?.());

  test('returns the stored message', async () => {
    const message = createMessage({ body: '🚒'.repeat(1000) });

    expect(await postMessage(message)).toEqual({
      ...message,
      roomCode,
      receivedAt: expect.any(String),
    });
  });

  test('stores a repeated message once', async () => {
    const storedMessage = await postMessage({ id: 'a' });

    expect(await postMessage({ id: 'a' })).toEqual(storedMessage);
    expect(await listMessages()).toEqual([storedMessage]);
  });

  test('returns 409 for a repeated id with another body', async () => {
    await postMessage({ id: 'a' });

    await expect(postMessage({ id: 'a', body: 'Other' })).rejects.toHaveProperty('status', 409);
  });

  test.each([
    ['blank', ' '],
    ['too long', 'a'.repeat(1001)],
    ['NUL', '\0'],
  ])('returns 400 for a body that is %s', async (description, body) => {
    await expect(postMessage({ body })).rejects.toHaveProperty('status', 400);
  });

  test('returns 400 for an invalid room code', async () => {
    await expect(server.chatApi.listMessages('short', null)).rejects.toHaveProperty('status', 400);
  });

  test('clamps a future sentAt to receivedAt', async () => {
    const { sentAt, receivedAt } = await postMessage({ sentAt: '2999-01-01T00:00:00.000Z' });

    expect(sentAt).toBe(receivedAt);
  });

  test('returns a message that was written before the cursor and received after it', async () => {
    const { receivedAt } = await postMessage({ sentAt: '2025-03-02T07:00:00.000Z' });
    const lateMessage = await postMessage({ sentAt: '2025-03-02T06:41:00.000Z' });

    expect(await listMessages(receivedAt)).toEqual([lateMessage]);
  });

  test('returns the 200 earliest-received messages, ordered by sentAt', async () => {
    const messages = [];
    for (let index = 0; index < 201; index += 1) {
      messages.push(
        await postMessage({ sentAt: new Date(Date.UTC(2025, 0, -index)).toISOString() }),
      );
    }

    expect(await listMessages()).toEqual(messages.slice(0, 200).reverse());
  });
});
