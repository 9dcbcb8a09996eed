import { fileURLToPath } from 'node:url';

import { testDatabaseUrl } from './database.js';
import { spawnServer } from './serverProcess.js';

const MAIN_PATH = fileURLToPath(new URL('../../src/main.js', import.meta.url));
const UNREACHABLE_LIMIT = '100000000';

/** Starts the production entry on the test database. */
export function spawnTestServer(environment) {
  return spawnServer([MAIN_PATH], {
    DATABASE_URL: testDatabaseUrl,
    READ_LIMIT_PER_MINUTE: UNREACHABLE_LIMIT,
    WRITE_LIMIT_PER_MINUTE: UNREACHABLE_LIMIT,
    ...environment,
  });
}

/** Starts a test server and registers its shutdown with `scope.after`. */
export async function startTestServer(scope, environment) {
  const server = await spawnTestServer(environment);
  scope.after(server.stop);
  return server;
}
