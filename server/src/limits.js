// Text lengths are in Unicode code points.
export const MAX_ID_LENGTH = 64;
export const MAX_AUTHOR_LENGTH = 40;
export const MAX_BODY_LENGTH = 1000;
export const MAX_REQUEST_BYTES = 16 * 1024;
export const PAGE_SIZE = 200;
export const RETENTION_DAYS = 30;

export const PURGE_INTERVAL_MS = 10 * 60_000;
// The connection and query timeouts together stay below the app's request timeout of 10 s.
export const CONNECTION_TIMEOUT_MS = 3000;
export const QUERY_TIMEOUT_MS = 5000;
export const SHUTDOWN_TIMEOUT_MS = 10_000;
