import assert from 'node:assert/strict';
import { exec } from 'node:child_process';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { startDatabaseProxy } from './support/databaseProxy.js';
import { createRoomClient, createRoomCode } from './support/roomClient.js';
import { startTestServer } from './support/testServer.js';

const WRITER_COUNT = 32;
const POLLER_COUNT = 4;
const MESSAGES_PER_WRITER = 40;
const MESSAGE_COUNT = WRITER_COUNT * MESSAGES_PER_WRITER;
const MAX_ATTEMPT_COUNT = 300;
const RETRY_DELAY_MS = 100;
const POSTGRES_RESTART_COMMAND = process.env.POSTGRES_RESTART_COMMAND;

/**
 * Writes and polls one room through two server processes. `interruptDatabase` starts when half of
 * the messages are acknowledged. Resolves to the sorted ids and the number of 503 responses.
 */
async function runLoad(context, { environment, interruptDatabase } = {}) {
  const servers = [
    await startTestServer(context, environment),
    await startTestServer(context, environment),
  ];
  const roomCode = createRoomCode();
  const createClients = (length) =>
    Array.from({ length }, (_, index) => createRoomClient(servers[index % 2], roomCode));
  const acknowledgedIds = [];
  let unavailableCount = 0;
  let interruption;

  async function sendWithRetry(sendRequest) {
    for (let attemptIndex = 0; attemptIndex < MAX_ATTEMPT_COUNT; attemptIndex += 1) {
      const { status, body } = await sendRequest();
      if (status < 300) {
        return body;
      }
      assert.equal(status, 503);
      unavailableCount += 1;
      await sleep(RETRY_DELAY_MS);
    }
    throw new Error(`The server returned 503 for ${MAX_ATTEMPT_COUNT} consecutive attempts`);
  }

  async function runWriter(room, writerIndex) {
    for (let index = 0; index < MESSAGES_PER_WRITER; index += 1) {
      const { id } = await sendWithRetry(() => room.postMessage({ id: `${writerIndex}-${index}` }));
      acknowledgedIds.push(id);
      if (acknowledgedIds.length === MESSAGE_COUNT / 2) {
        interruption = interruptDatabase?.();
      }
    }
  }

  async function runPoller(room) {
    const ids = [];
    let cursor;
    let isComplete = false;
    while (!isComplete) {
      const areWritersDone = acknowledgedIds.length === MESSAGE_COUNT;
      const messages = await sendWithRetry(() => room.listMessages(cursor));
      ids.push(...messages.map(({ id }) => id));
      cursor =
        messages
          .map(({ receivedAt }) => receivedAt)
          .sort()
          .at(-1) ?? cursor;
      isComplete = areWritersDone && messages.length === 0;
    }
    return ids.sort();
  }

  const [idsByPoller] = await Promise.all([
    Promise.all(createClients(POLLER_COUNT).map(runPoller)),
    ...createClients(WRITER_COUNT).map(runWriter),
  ]);
  await interruption;
  return { acknowledgedIds: acknowledgedIds.sort(), idsByPoller, unavailableCount };
}

function assertExactlyOnceDelivery({ acknowledgedIds, idsByPoller }) {
  assert.deepEqual(idsByPoller, Array(POLLER_COUNT).fill(acknowledgedIds));
}

test('every poller receives every acknowledged message exactly once', async (context) => {
  assertExactlyOnceDelivery(await runLoad(context));
});

test('dropping every database connection under load loses no message', async (context) => {
  const proxy = await startDatabaseProxy(context);
  async function interruptDatabase() {
    proxy.startOutage();
    await sleep(500);
    proxy.endOutage();
  }

  const result = await runLoad(context, {
    environment: { DATABASE_URL: proxy.url },
    interruptDatabase,
  });

  assert.notEqual(result.unavailableCount, 0);
  assertExactlyOnceDelivery(result);
});

test(
  'restarting PostgreSQL under load loses no message',
  { skip: !POSTGRES_RESTART_COMMAND && 'POSTGRES_RESTART_COMMAND is not set' },
  async (context) => {
    const result = await runLoad(context, {
      interruptDatabase: () => promisify(exec)(POSTGRES_RESTART_COMMAND),
    });

    assert.notEqual(result.unavailableCount, 0);
    assertExactlyOnceDelivery(result);
  },
);
