import { checked, refusal } from '@amblekin/core/contracts/refusals';
import { json, Router, type RequestHandler } from 'express';
import { callerOf, limitRate } from '../middleware/rateLimit';
import { callerWith } from '../middleware/sessionTokens';
import type { ServerParts } from '../parts';
import type { Route } from './route';

const USUAL_MAX_BODY_BYTES = 64 * 1024;

const requireSession: RequestHandler = (_request, response, next) =>
  next(callerOf(response) ? undefined : refusal('signed-out'));

export function routerFor(parts: ServerParts, routes: Route[]): Router {
  const router = Router();
  const limiter = limitRate(parts.rateScale);
  const identify: RequestHandler = async (request, response, next) => {
    const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1];
    if (token) response.locals.caller = await callerWith(parts, token);
    next();
  };

  for (const { endpoint, handle } of routes) {
    const guards = endpoint.open ? [limiter] : [identify, limiter, requireSession];
    const readBody = json({
      limit: endpoint.maxBodyBytes ?? USUAL_MAX_BODY_BYTES,
      type: () => true,
    });
    router[endpoint.method](endpoint.path, ...guards, readBody, async (request, response) => {
      const reply = await handle({
        ...callerOf(response),
        now: parts.clock.now(),
        params: endpoint.params && checked(endpoint.params, request.params),
        query: endpoint.query && checked(endpoint.query, request.query),
        body: endpoint.body && checked(endpoint.body, request.body ?? {}),
      });
      response.set('Cache-Control', 'no-store').json(reply ?? {});
    });
  }
  return router;
}
