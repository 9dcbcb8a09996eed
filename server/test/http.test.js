import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { describe, test } from 'node:test';

import { runSql } from './support/database.js';
import { createRoomClient, sendRequest } from './support/roomClient.js';
import { startTestServer } from './support/testServer.js';

async function startRoom(context, environment) {
  return createRoomClient(await startTestServer(context, environment));
}

describe('rate limits', () => {
  async function listReadStatuses(room, forwardedForValues) {
    const statuses = [];
    for (const value of forwardedForValues) {
      const { status } = await sendRequest(room.url, { headers: { 'X-Forwarded-For': value } });
      statuses.push(status);
    }
    return statuses;
  }

  test('returns 429 with Retry-After above the write limit', async (context) => {
    const room = await startRoom(context, { WRITE_LIMIT_PER_MINUTE: '1' });
    await room.postMessage();

    const { status, headers } = await room.postMessage();

    assert.equal(status, 429);
    assert.match(headers.get('Retry-After'), /^[1-6]\d$/);
  });

  test('does not count reads towards the write limit', async (context) => {
    const room = await startRoom(context, { WRITE_LIMIT_PER_MINUTE: '1' });
    await room.listMessages();

    assert.equal((await room.postMessage()).status, 201);
  });

  test('ignores X-Forwarded-For by default', async (context) => {
    const room = await startRoom(context, { READ_LIMIT_PER_MINUTE: '1' });

    assert.deepEqual(await listReadStatuses(room, ['client-a', 'client-b']), [200, 429]);
  });

  test('uses only the address that a trusted proxy appended', async (context) => {
    const room = await startRoom(context, { READ_LIMIT_PER_MINUTE: '1', TRUSTED_PROXY_COUNT: '1' });

    assert.deepEqual(
      await listReadStatuses(room, ['client-a', 'client-b', 'client-c, client-a']),
      [200, 200, 429],
    );
  });
});

describe('headers', () => {
  const origin = 'http://localhost:8081';

  test('forbids caching of successes and errors', async (context) => {
    const room = await startRoom(context);

    const responses = [await room.listMessages(), await room.postText('{')];

    assert.deepEqual(
      responses.map(({ headers }) => headers.get('Cache-Control')),
      ['no-store', 'no-store'],
    );
  });

  for (const [origins, expectedHeader] of [
    [undefined, null],
    [origin, origin],
  ]) {
    test(`allows the origin ${expectedHeader} when CORS_ORIGINS is ${origins}`, async (context) => {
      const room = await startRoom(context, { CORS_ORIGINS: origins });

      const { headers } = await sendRequest(room.url, { headers: { Origin: origin } });

      assert.equal(headers.get('Access-Control-Allow-Origin'), expectedHeader);
    });
  }
});

test('serves the committed OpenAPI document', async (context) => {
  const server = await startTestServer(context);
  const expectedText = await readFile(new URL('../openapi.json', import.meta.url), 'utf8');

  const { body } = await sendRequest(`${server.url}/openapi.json`);

  assert.deepEqual(body, JSON.parse(expectedText));
});

test('logs the route template and no room code, author or body', async (context) => {
  const server = await startTestServer(context, { LOG_LEVEL: 'debug' });
  const room = createRoomClient(server, 'SECRET00');
  // pg reports the whole row in the `detail` of a constraint violation.
  await runSql("ALTER TABLE messages ADD CONSTRAINT test_failure CHECK (id <> 'failing')");
  context.after(() => runSql('ALTER TABLE messages DROP CONSTRAINT test_failure'));
  const secrets = { author: 'SECRET author', body: 'SECRET body' };

  await room.postMessage(secrets);
  await room.postMessage({ ...secrets, id: 'failing' });
  await room.postText('{"body": SECRET');
  await room.listMessages();
  await sendRequest(`${room.url}/unknown`);

  const { output } = await server.stop();
  assert.match(output, /"route":"\/rooms\/:code\/messages","status":500/);
  assert.doesNotMatch(output, /SECRET/);
});
