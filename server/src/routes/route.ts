import type { CheckedRequestOf, Endpoint, ReplyOf } from '@amblekin/core/contracts/endpoint';
import type { Caller } from '../middleware/sessionTokens';

type Call<E extends Endpoint> = CheckedRequestOf<E> & { now: Date } & (E extends { open: true }
    ? unknown
    : Caller);

/** A handler whose reply is the empty object need not return it. */
type Answer<E extends Endpoint> = ReplyOf<E> extends Record<string, never> ? void : ReplyOf<E>;

export interface Route {
  endpoint: Endpoint;
  handle(call: object): Promise<unknown>;
}

/** Pairs an endpoint with its handler, which gets checked input and returns the reply or throws. */
export function route<E extends Endpoint>(
  endpoint: E,
  handle: (call: Call<E>) => Promise<Answer<E>>,
): Route {
  return { endpoint, handle };
}
