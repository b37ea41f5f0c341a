import { refusal, Refusal } from '@amblekin/core/contracts/refusals';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isPassingFault, isUnknownZone } from '../database/faults';

/** What a caller is told about any error, over HTTP or the socket. */
export function refusalFor(error: unknown, log: Logger): Refusal {
  if (error instanceof Refusal) return error;
  if (isUnknownZone(error)) return refusal('invalid', 'timeZone: Unknown time zone');

  const { status, type } = error as { status?: number; type?: string };
  if (status === 413) return refusal('too-large');
  if (type === 'entity.parse.failed') return refusal('invalid', 'The body is not valid JSON.');
  if (status && status >= 400 && status < 500)
    return refusal('invalid', 'The address or the body is badly encoded.');

  if (isPassingFault(error)) {
    log.warn({ err: error }, 'database unavailable');
    return refusal('unavailable');
  }
  log.error({ err: error }, 'unexpected error');
  return refusal('fault');
}

export const answerErrors =
  (log: Logger): ErrorRequestHandler =>
  (error, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, body } = refusalFor(error, log);
    response.status(status).json(body);
  };
