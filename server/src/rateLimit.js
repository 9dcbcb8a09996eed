import { getConnInfo } from '@hono/node-server/conninfo';
import { RateLimiterMemory } from 'rate-limiter-flexible';

import { ApiError } from './errors.js';

/** Each trusted proxy appends one address to X-Forwarded-For; the client controls earlier entries. */
function getClientAddress(context, trustedProxyCount) {
  const forwardedAddress =
    trustedProxyCount > 0 &&
    context.req.header('X-Forwarded-For')?.split(',').at(-trustedProxyCount)?.trim();
  return forwardedAddress || getConnInfo(context).remote.address;
}

/** Returns middleware that limits reads and writes separately for each client address. */
export function createRateLimit(config) {
  const readLimiter = new RateLimiterMemory({ points: config.READ_LIMIT_PER_MINUTE, duration: 60 });
  const writeLimiter = new RateLimiterMemory({
    points: config.WRITE_LIMIT_PER_MINUTE,
    duration: 60,
  });

  return async function limitRate(context, next) {
    const limiter = context.req.method === 'POST' ? writeLimiter : readLimiter;
    await limiter
      .consume(getClientAddress(context, config.TRUSTED_PROXY_COUNT))
      .catch(({ msBeforeNext }) => {
        context.header('Retry-After', String(Math.ceil(msBeforeNext / 1000)));
        throw new ApiError('rate_limited');
      });
    await next();
  };
}
