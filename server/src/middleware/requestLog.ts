import type { RequestHandler } from 'express';
import type { Logger } from 'pino';

/** Logs a route's pattern, never its address: addresses hold invite codes and searches. */
export const logRequests =
  (log: Logger): RequestHandler =>
  (request, response, next) => {
    const started = performance.now();
    response.on('finish', () => {
      const route = (request.route as { path?: string } | undefined)?.path;
      log.info(
        {
          method: request.method,
          route,
          status: response.statusCode,
          ms: Math.round(performance.now() - started),
        },
        'request',
      );
    });
    next();
  };
