import { writeFile } from 'node:fs/promises';

import { createApp } from '../src/app.js';
import { parseConfig } from '../src/config.js';
import { OPENAPI_CONFIG } from '../src/routes.js';

// No request is handled, so the app needs neither a database nor a logger.
const app = createApp({ config: parseConfig({ DATABASE_URL: 'postgres://unused' }) });
const document = app.getOpenAPI31Document(OPENAPI_CONFIG);

await writeFile(
  new URL('../openapi.json', import.meta.url),
  `${JSON.stringify(document, null, 2)}\n`,
);
