import { refusal } from '@amblekin/core/contracts/refusals';
import { MINUTE_MS } from '@amblekin/core/rules/days';
import type { Response } from 'express';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import type { Caller } from './sessionTokens';

const PER_PERSON = 600;
// An office or a mobile carrier puts many people behind one address.
const PER_ADDRESS = 1200;

export const callerOf = (response: Response) => response.locals.caller as Caller | undefined;

/** Counts requests a minute on this instance: by person, and by address only when signed out. */
export const limitRate = (scale: number) =>
  rateLimit({
    windowMs: MINUTE_MS,
    limit: (_request, response) => scale * (callerOf(response) ? PER_PERSON : PER_ADDRESS),
    keyGenerator: (request, response) =>
      callerOf(response)?.userId ?? ipKeyGenerator(request.ip ?? ''),
    handler(_request, response, next) {
      response.set('Retry-After', '60');
      next(refusal('too-fast'));
    },
    legacyHeaders: false,
    // A forwarded address is ignored on purpose until TRUSTED_PROXIES says to believe it.
    validate: { xForwardedForHeader: false, forwardedHeader: false },
  });
