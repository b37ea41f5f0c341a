import express, { type RequestHandler } from 'express';

/** The server's own pages run no script. The dev page is nothing else. */
export const allowDevPage: RequestHandler = (_request, response, next) => {
  response.removeHeader('Content-Security-Policy');
  next();
};

/** Serves the dev page as Vite has built it, which loads far faster than from source. */
export const builtDevPage = () =>
  Promise.resolve([allowDevPage, express.static('.cache/dev-page')]);
