import { runner as runMigrations } from 'node-pg-migrate';
import { fileURLToPath } from 'node:url';
import { Client, DatabaseError, Pool } from 'pg';

import { ApiError, getSafeErrorFields } from './errors.js';
import { CONNECTION_TIMEOUT_MS, QUERY_TIMEOUT_MS } from './limits.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

// SQLSTATE classes of a defective statement: data, integrity and syntax errors.
const STATEMENT_ERROR_PATTERN = /^(22|23|42)/;

function getConnectionAdvice(error) {
  if (error.code?.startsWith('28') || error.message.startsWith('SASL')) {
    return 'Set DATABASE_URL to an address with a valid user and password.';
  }
  if (error.code === '3D000') {
    return 'Create the database, or set DATABASE_URL to an existing one.';
  }
  return 'Start PostgreSQL, or set DATABASE_URL to its address.';
}

/** Runs `runQueries(client)` on a new connection. A connection error says how to fix its cause. */
export async function runWithClient(connectionString, runQueries) {
  const client = new Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  try {
    await client.connect().catch((cause) => {
      const target = `${client.host}:${client.port} as "${client.user}"`;
      const reason = cause.message || cause.code;
      throw new Error(
        `Cannot connect to PostgreSQL at ${target}: ${reason}.\n${getConnectionAdvice(cause)}`,
        { cause },
      );
    });
    return await runQueries(client);
  } finally {
    await client.end();
  }
}

export function migrateDatabase(connectionString, logger) {
  return runWithClient(connectionString, (dbClient) =>
    runMigrations({
      dbClient,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      // With the default mode, the second of two instances that start together fails.
      advisoryLockMode: 'wait',
      log: (message) => logger.debug(message),
    }),
  );
}

/** Returns a connection pool whose `runQuery` rejects with a 503 ApiError during an outage. */
export function createDatabase(connectionString, logger) {
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // Without a listener, the failure of an idle connection terminates the process.
  pool.on('error', (error) =>
    logger.warn({ error: getSafeErrorFields(error) }, 'Idle database connection failed'),
  );

  async function runQuery(query) {
    try {
      return await pool.query(query);
    } catch (cause) {
      const isStatementError =
        cause instanceof DatabaseError && STATEMENT_ERROR_PATTERN.test(cause.code);
      throw isStatementError ? cause : new ApiError('database_unavailable', { cause });
    }
  }

  return { runQuery, close: () => pool.end() };
}
