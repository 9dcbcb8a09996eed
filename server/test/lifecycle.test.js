import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { backdateRoom, dropTables, runSql, testDatabaseUrl } from './support/database.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { createMessage, createRoomClient, sendRequest } from './support/roomClient.js';
import { startTestServer } from './support/testServer.js';

test('two instances migrate an empty database concurrently', async (context) => {
  await dropTables();

  const servers = await Promise.all([startTestServer(context), startTestServer(context)]);

  const responses = await Promise.all(
    servers.map((server) => createRoomClient(server).postMessage()),
  );
  assert.deepEqual(
    responses.map(({ status }) => status),
    [201, 201],
  );
});

test('names an invalid environment variable and exits', async (context) => {
  await assert.rejects(
    startTestServer(context, { PORT: 'eighty' }),
    /Expected a whole number\s+→ at PORT$/,
  );
});

test('ends with advice and no stack trace when PostgreSQL is unreachable', async (context) => {
  const proxy = await startDatabaseProxy(context);
  proxy.startOutage();

  await assert.rejects(
    startTestServer(context, { DATABASE_URL: proxy.url }),
    /Start PostgreSQL, or set DATABASE_URL to its address\.$/,
  );
});

test('ends with advice and no stack trace when the login is refused', async (context) => {
  const databaseUrl = new URL(testDatabaseUrl);
  databaseUrl.username = 'unknown_user';

  await assert.rejects(
    startTestServer(context, { DATABASE_URL: databaseUrl.href }),
    /with a valid user and password\.$/,
  );
});

test('returns 503 during a database outage and recovers afterwards', async (context) => {
  const proxy = await startDatabaseProxy(context);
  const server = await startTestServer(context, { DATABASE_URL: proxy.url });
  const room = createRoomClient(server);
  async function listStatuses() {
    const responses = [
      await sendRequest(`${server.url}/health`),
      await room.listMessages(),
      await room.postMessage(),
    ];
    return responses.map(({ status }) => status);
  }

  proxy.startOutage();
  assert.deepEqual(await listStatuses(), [503, 503, 503]);
  proxy.endOutage();
  assert.deepEqual(await listStatuses(), [200, 200, 201]);
});

test('deletes expired messages and the rooms that they leave empty', async (context) => {
  await dropTables();
  const server = await startTestServer(context);
  for (const code of ['ACTIVE00', 'EXPIRED0']) {
    await createRoomClient(server, code).postMessage();
    await backdateRoom(code, '31 days');
  }
  await createRoomClient(server, 'ACTIVE00').postMessage({ id: 'recent' });

  await startTestServer(context);

  const { rows } = await runSql(
    'SELECT code, id FROM rooms LEFT JOIN messages ON room_code = code',
  );
  assert.deepEqual(rows, [{ code: 'ACTIVE00', id: 'recent' }]);
});

test('completes an active request on SIGTERM and exits with code 0', async (context) => {
  const server = await startTestServer(context);
  const request = createRequest(createRoomClient(server).url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', Connection: 'close', Expect: '100-continue' },
  });
  await once(request, 'continue');

  const shutdown = server.stop();
  await sleep(200);
  const [response] = await once(request.end(JSON.stringify(createMessage())), 'response');

  assert.equal(response.resume().statusCode, 201);
  assert.equal((await shutdown).exitCode, 0);
});
