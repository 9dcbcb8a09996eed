import { routePath } from 'hono/route';

import { getSafeErrorFields } from './errors.js';

function getLogLevel(method, status) {
  if (status >= 500) {
    return 'error';
  }
  // Every open chat polls every few seconds, so successful reads would dominate the log.
  return method === 'GET' && status === 200 ? 'debug' : 'info';
}

/** Returns middleware that logs the route template. The path contains the room's credential. */
export function createRequestLog(logger) {
  return async function logRequest(context, next) {
    const startMs = performance.now();
    await next();
    const { method } = context.req;
    const { status } = context.res;
    logger[getLogLevel(method, status)]({
      method,
      route: routePath(context, -1),
      status,
      durationMs: Math.round(performance.now() - startMs),
      ...(status >= 500 && { error: getSafeErrorFields(context.error.cause ?? context.error) }),
    });
  };
}
