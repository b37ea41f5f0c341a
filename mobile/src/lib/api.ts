import type { Endpoint, ReplyOf, RequestOf } from '@amblekin/core/contracts/endpoint';
import { Refusal } from '@amblekin/core/contracts/refusals';

/** No answer came from the server. */
export class Unreachable extends Error {
  constructor() {
    super('You’re offline. Try again when you have a connection.');
  }
}

/** The way to the server. It rejects with a Refusal or with Unreachable. */
export interface Api {
  send<E extends Endpoint>(endpoint: E, request: RequestOf<E>, token?: string): Promise<ReplyOf<E>>;
}

/** The same, as one signed-in person. */
export interface Backend {
  call<E extends Endpoint>(endpoint: E, request: RequestOf<E>): Promise<ReplyOf<E>>;
}

/** True when sending the same request again would get the same answer. */
export const isFinalRefusal = (error: unknown) =>
  error instanceof Refusal && error.status < 500 && error.status !== 401 && error.status !== 429;
