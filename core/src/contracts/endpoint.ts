import type { z } from 'zod';

/** One HTTP route, declared once. The server checks requests by it and the phone calls by it. */
export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  path: string;
  /** Reachable without a session. */
  open?: true;
  /** Raises the usual limit on the body's size. */
  maxBodyBytes?: number;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  reply: z.ZodType;
}

export const endpoint = <const E extends Endpoint>(declared: E): E => declared;

export const pathOf = ({ path }: Endpoint, params?: Record<string, string>) =>
  path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params?.[name] ?? ''));

type Part = 'params' | 'query' | 'body';

export type RequestOf<E extends Endpoint> = { [P in Extract<keyof E, Part>]: z.input<E[P]> };
export type CheckedRequestOf<E extends Endpoint> = {
  [P in Extract<keyof E, Part>]: z.output<E[P]>;
};
export type ReplyOf<E extends Endpoint> = z.output<E['reply']>;
