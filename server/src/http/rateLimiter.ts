import type { RequestHandler } from 'express';
import { rateLimit } from 'express-rate-limit';
import { ServiceError } from '../serviceError';

/** Counts requests for each client address, in memory. */
export function createRateLimiter(limitPerMinute: number): RequestHandler {
  return rateLimit({
    windowMs: 60_000,
    limit: limitPerMinute,
    standardHeaders: 'draft-7',
    legacyHeaders: false,
    // The library's configuration checks print client addresses.
    validate: false,
    handler: (_request, _response, next) => {
      next(new ServiceError('rate_limited', `More than ${limitPerMinute} requests in a minute.`));
    },
  });
}
