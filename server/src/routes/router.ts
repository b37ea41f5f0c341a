import { promisify } from 'node:util';
import { checked } from '@amblekin/core/contracts/refusals';
import { json, Router } from 'express';
import { requireSession } from '../middleware/sessionTokens';
import type { ServerParts } from '../parts';
import type { Route } from './route';

const USUAL_MAX_BODY_BYTES = 64 * 1024;

export function routerFor(parts: ServerParts, routes: Route[]): Router {
  const router = Router();
  for (const { endpoint, handle } of routes) {
    const readBody = promisify(json({ limit: endpoint.maxBodyBytes ?? USUAL_MAX_BODY_BYTES }));
    router[endpoint.method](endpoint.path, async (request, response) => {
      const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
      const caller = endpoint.open ? {} : await requireSession(parts, token);
      await readBody(request, response);
      const reply = await handle({
        ...caller,
        now: parts.clock.now(),
        params: endpoint.params && checked(endpoint.params, request.params),
        query: endpoint.query && checked(endpoint.query, request.query),
        body: endpoint.body && checked(endpoint.body, request.body ?? {}),
      });
      response.set('Cache-Control', 'no-store').json(reply);
    });
  }
  return router;
}
