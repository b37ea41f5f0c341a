import { pino, type DestinationStream, type Level } from 'pino';

/** Errors are cut down to their stack: pg's and the body parser's other fields quote user data. */
export function createLog(level: Level, destination?: DestinationStream) {
  const err = (error: Error & { code?: string }) => ({ code: error.code, stack: error.stack });
  return pino({ level, base: null, serializers: { err } }, destination);
}
