import { serve } from '@hono/node-server';
import { once } from 'node:events';
import { pino } from 'pino';

import { createApp } from './app.js';
import { parseConfig } from './config.js';
import { createDatabase, migrateDatabase } from './database.js';
import { SHUTDOWN_TIMEOUT_MS } from './limits.js';
import { startPurging } from './purge.js';

/** Migrates the database and serves until SIGINT or SIGTERM, then finishes the active requests. */
export async function startServer(environment) {
  const config = parseConfig(environment);
  const logger = pino({ level: config.LOG_LEVEL });
  await migrateDatabase(config.DATABASE_URL, logger);
  const database = createDatabase(config.DATABASE_URL, logger);
  const httpServer = serve({
    fetch: createApp({ config, database, logger }).fetch,
    port: config.PORT,
  });
  await once(httpServer, 'listening');

  const stopPurging = await startPurging(database, logger);

  function stopServer() {
    if (httpServer.listening) {
      logger.info('Shutting down');
      stopPurging();
      httpServer.close(database.close);
      setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
    }
  }
  process.on('SIGINT', stopServer).on('SIGTERM', stopServer);

  const { port } = httpServer.address();
  logger.info({ port }, 'Listening');
}

/** Ends the process with the message of a start-up error and no stack trace. */
export function exitWithError(error) {
  console.error(error.message);
  process.exit(1);
}
