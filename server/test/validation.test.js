import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { createMessage, createRoomClient, sendRequest } from './support/roomClient.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer({ after });
const room = createRoomClient(server);

const INVALID_FIELDS = {
  'a blank body': { body: ' \n' },
  'a body with NUL': { body: 'a\0b' },
  'a body with a lone surrogate': { body: 'a\ud83d' },
  'a body of 1,001 code points': { body: 'a'.repeat(1001) },
  'a missing author': { author: undefined },
  'an author of 41 code points': { author: 'a'.repeat(41) },
  'an id of 65 code points': { id: 'a'.repeat(65) },
  'an id with NUL': { id: '\0' },
  'a deviceId that is not a UUID': { deviceId: 'phone' },
  'a sentAt on 30 February': { sentAt: '2025-02-30T00:00:00Z' },
  'a sentAt in year 0': { sentAt: '0000-01-01T00:00:00+01:00' },
};

for (const [description, overrides] of Object.entries(INVALID_FIELDS)) {
  test(`returns 400 and names the field for ${description}`, async () => {
    const { status, body } = await room.postMessage(overrides);

    assert.equal(status, 400);
    assert.match(body.error.message, new RegExp(`^${Object.keys(overrides)}: `));
  });
}

const INVALID_REQUESTS = {
  'a lower-case room code': () => createRoomClient(server, 'abcd1234').postMessage(),
  'a room code of 7 characters': () => createRoomClient(server, 'ABCD123').listMessages(),
  'an invalid since': () => room.listMessages('yesterday'),
  'malformed JSON': () => room.postText('{'),
  'JSON that is not an object': () => room.postText('null'),
  'another content type': () => sendRequest(room.url, { method: 'POST', body: 'text' }),
};

for (const [description, sendInvalidRequest] of Object.entries(INVALID_REQUESTS)) {
  test(`returns 400 for ${description}`, async () => {
    const { status, body } = await sendInvalidRequest();

    assert.deepEqual([status, body.error.code], [400, 'invalid_request']);
  });
}

test('accepts the maximum lengths in code points', async () => {
  const { status } = await room.postMessage({
    id: '🚒'.repeat(64),
    author: '🚒'.repeat(40),
    body: '🚒'.repeat(1000),
  });

  assert.equal(status, 201);
});

test('accepts a since in year 0', async () => {
  assert.equal((await room.listMessages('0000-01-01T00:00:00+23:00')).status, 200);
});

for (const [byteCount, expectedStatus] of [
  [16_384, 201],
  [16_385, 413],
]) {
  test(`returns ${expectedStatus} for a request of ${byteCount} bytes`, async () => {
    const { status } = await room.postText(JSON.stringify(createMessage()).padEnd(byteCount));

    assert.equal(status, expectedStatus);
  });
}

test('returns a JSON error for an unknown path', async () => {
  const { status, body } = await sendRequest(`${server.url}/rooms`);

  assert.deepEqual([status, body.error.code], [404, 'not_found']);
});
