import assert from 'node:assert/strict';
import { test } from 'node:test';
import { pino } from 'pino';

import { startPurging } from '../src/purge.js';

test('repeats the purge every 10 minutes, also after a failure', async ({ mock }) => {
  mock.timers.enable({ apis: ['setInterval'] });
  const runQuery = mock.fn(() => Promise.reject(new Error('Simulated outage')));
  await startPurging({ runQuery }, pino({ level: 'silent' }));

  mock.timers.tick(10 * 60_000);

  assert.equal(runQuery.mock.callCount(), 2);
});
