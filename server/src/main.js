import { exitWithError, startServer } from './server.js';

await startServer(process.env).catch(exitWithError);
