import type { RequestHandler } from 'express';

/** The server's own pages run no script. The dev page is nothing else. */
export const allowDevPage: RequestHandler = (_request, response, next) => {
  response.removeHeader('Content-Security-Policy');
  next();
};
