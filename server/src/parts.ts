import type { Logger } from 'pino';
import type { Database } from './database/pool';
import type { AppleGateway } from './gateways/apple';
import type { AppleTokens } from './gateways/appleTokens';
import type { PushGateway } from './gateways/push';
import type { Places } from './places';
import type { Settings } from './settings';

export interface Clock {
  now(): Date;
}

/** Everything the server is built from. An entry point hands these in. */
export interface ServerParts {
  db: Database;
  clock: Clock;
  log: Logger;
  settings: Settings;
  places: Places;
  apple: AppleGateway;
  appleTokens?: AppleTokens;
  push?: PushGateway;
  /** Multiplies every rate limit; Infinity lifts them. */
  rateScale: number;
}
