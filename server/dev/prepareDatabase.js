import { escapeIdentifier } from 'pg';

import { runWithClient } from '../src/database.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/watchroom';

/** Creates the database named by DATABASE_URL plus `nameSuffix` if it is missing. Returns its URL. */
export async function prepareDatabase(nameSuffix = '') {
  const databaseUrl = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  databaseUrl.pathname += nameSuffix;
  const databaseName = decodeURIComponent(databaseUrl.pathname.slice(1));
  const maintenanceUrl = new URL(databaseUrl);
  maintenanceUrl.pathname = 'postgres';

  await runWithClient(maintenanceUrl.href, async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [
      databaseName,
    ]);
    if (rowCount === 0) {
      await client.query(
        `CREATE DATABASE ${escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE template0`,
      );
    }
  });
  return databaseUrl.href;
}
