import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';

import { backdateRoom } from './support/database.js';
import { createMessage, createRoomClient } from './support/roomClient.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer({ after });

async function listIds(room, since) {
  const { body } = await room.listMessages(since);
  return body.map(({ id }) => id);
}

describe('POST /rooms/{code}/messages', () => {
  test('returns 201 with the stored message', async () => {
    const room = createRoomClient(server);
    const message = createMessage({ body: " '); DROP TABLE rooms; -- <b>żółć</b> 🚒" });

    const { status, body } = await room.postMessage(message);

    assert.equal(status, 201);
    assert.deepEqual(body, { ...message, roomCode: room.code, receivedAt: body.receivedAt });
  });

  test('returns 200 with the original message for a repeated id', async () => {
    const room = createRoomClient(server);
    const original = await room.postMessage({ id: 'a' });

    const { status, body } = await room.postMessage({ id: 'a' });

    assert.equal(status, 200);
    assert.deepEqual(body, original.body);
  });

  test('stores one message for concurrent requests with the same id', async () => {
    const room = createRoomClient(server);

    const responses = await Promise.all(
      Array.from({ length: 4 }, () => room.postMessage({ id: 'a' })),
    );

    assert.deepEqual(responses.map(({ status }) => status).sort(), [200, 200, 200, 201]);
  });

  for (const overrides of [{ body: 'Other' }, { deviceId: crypto.randomUUID() }]) {
    test(`returns 409 for a repeated id with another ${Object.keys(overrides)}`, async () => {
      const room = createRoomClient(server);
      await room.postMessage({ id: 'a' });

      const { status } = await room.postMessage({ id: 'a', ...overrides });

      assert.equal(status, 409);
    });
  }

  test('accepts an id that another room has', async () => {
    await createRoomClient(server).postMessage({ id: 'a' });

    const { status } = await createRoomClient(server).postMessage({ id: 'a' });

    assert.equal(status, 201);
  });

  test('clamps a future sentAt to receivedAt', async () => {
    const { body } = await createRoomClient(server).postMessage({
      sentAt: '9999-12-31T23:59:59-23:00',
    });

    assert.equal(body.sentAt, body.receivedAt);
  });

  test("increments receivedAt by 1 ms when the clock is behind the room's latest message", async () => {
    const room = createRoomClient(server);
    const first = await room.postMessage();
    await backdateRoom(room.code, '-1 hour');

    const second = await room.postMessage();

    assert.equal(new Date(second.body.receivedAt) - new Date(first.body.receivedAt), 3_600_001);
  });

  test('replaces an expired message that has the same id', async () => {
    const room = createRoomClient(server);
    await room.postMessage({ id: 'a' });
    await backdateRoom(room.code, '31 days');

    const { status } = await room.postMessage({ id: 'a' });

    assert.equal(status, 201);
  });
});

describe('GET /rooms/{code}/messages', () => {
  test("does not return another room's messages", async () => {
    await createRoomClient(server).postMessage();

    assert.deepEqual(await listIds(createRoomClient(server)), []);
  });

  test('compares since exclusively with receivedAt', async () => {
    const room = createRoomClient(server);
    const { body } = await room.postMessage({ id: 'first', sentAt: '2025-03-02T07:00:00Z' });
    await room.postMessage({ id: 'late', sentAt: '2025-03-02T06:41:00Z' });

    assert.deepEqual(await listIds(room, body.receivedAt), ['late']);
  });

  test('returns the 200 earliest-received messages, ordered by sentAt', async () => {
    const room = createRoomClient(server);
    const ids = Array.from({ length: 201 }, (_, index) => String(index));
    for (const id of ids) {
      await room.postMessage({ id, sentAt: new Date(Date.UTC(2025, 0, -id)).toISOString() });
    }

    assert.deepEqual(await listIds(room), ids.slice(0, 200).reverse());
  });

  for (const [age, expectedIds] of [
    ['29 days 22 hours', ['a']],
    ['30 days 1 second', []],
  ]) {
    test(`returns ${expectedIds.length} messages of age ${age}`, async () => {
      const room = createRoomClient(server);
      await room.postMessage({ id: 'a' });
      await backdateRoom(room.code, age);

      assert.deepEqual(await listIds(room), expectedIds);
    });
  }
});
