import type { Notice } from '@amblekin/core/contracts/notices';

/** Reaches a phone whose app is not running. An entry point may hand one in. */
export interface PushGateway {
  register(token: { userId: string; device: string }): Promise<void>;
  send(userId: string, payload: Notice): Promise<void>;
}
