// Usage: node dev/start.js [database name suffix]
import { exitWithError, startServer } from '../src/server.js';
import { prepareDatabase } from './prepareDatabase.js';

const BROWSER_PREVIEW_ORIGIN = 'http://localhost:8081';

try {
  const databaseUrl = await prepareDatabase(process.argv[2]);
  await startServer({
    CORS_ORIGINS: BROWSER_PREVIEW_ORIGIN,
    ...process.env,
    DATABASE_URL: databaseUrl,
  });
} catch (error) {
  exitWithError(error);
}
