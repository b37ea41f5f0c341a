import type { Endpoint, RequestOf } from '@amblekin/core/contracts/endpoint';
import { queryOptions } from '@tanstack/react-query';
import type { Backend } from './api';

/** Matches every cached answer of an endpoint. */
export const answersOf = (endpoint: Endpoint) => ({ queryKey: [endpoint.path] });

/** A request as a query, keyed by its route and input. Its answer is saved for offline use. */
export const queryFor = <E extends Endpoint>(
  backend: Backend,
  endpoint: E,
  request: RequestOf<E>,
) =>
  queryOptions({
    queryKey: [endpoint.path, request] as const,
    queryFn: () => backend.call(endpoint, request),
    meta: { saved: true },
  });
