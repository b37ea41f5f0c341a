import { refusal } from '@amblekin/core/contracts/refusals';
import express, { type RequestHandler } from 'express';
import helmet from 'helmet';
import { answerErrors } from './middleware/errors';
import { logRequests } from './middleware/requestLog';
import { pagesRouter } from './pages';
import type { ServerParts } from './parts';
import { allRoutes } from './routes';
import { routerFor } from './routes/router';

/** `extras` are handlers that an entry point serves from the same origin. */
export function createApp(parts: ServerParts, extras: RequestHandler[]) {
  const app = express();
  app.set('etag', false);
  app.set('trust proxy', parts.settings.TRUSTED_PROXIES);
  app.use(logRequests(parts.log), helmet());
  app.use(routerFor(parts, allRoutes(parts)), pagesRouter(parts), ...extras);
  app.use(() => {
    throw refusal('not-found');
  });
  app.use(answerErrors(parts.log));
  return app;
}
