import { serve } from '@hono/node-server';
import { once } from 'node:events';
import { pino } from 'pino';

import { createApp } from './app.js';
import { parseConfig } from './config.js';
import { createDatabase, migrateDatabase } from './database.js';
import { getSafeErrorFields } from './errors.js';
import { PURGE_INTERVAL_MS, SHUTDOWN_TIMEOUT_MS } from './limits.js';
import { deleteExpiredMessages } from './messages.js';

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

  const purgeMessages = () =>
    deleteExpiredMessages(database).catch((error) =>
      logger.error({ error: getSafeErrorFields(error) }, 'Deleting expired messages failed'),
    );
  const purgeTimer = setInterval(purgeMessages, PURGE_INTERVAL_MS);

  function stopServer() {
    if (httpServer.listening) {
      logger.info('Shutting down');
      clearInterval(purgeTimer);
      httpServer.close(database.close);
      setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
    }
  }
  process.on('SIGINT', stopServer).on('SIGTERM', stopServer);

  const { port } = httpServer.address();
  await purgeMessages();
  logger.info({ port }, 'Listening');
}

/** Ends the process with the message of a start-up error and no stack trace. */
export function exitWithError(error) {
  console.error(error.message);
  process.exit(1);
}
