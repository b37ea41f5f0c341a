import type { Endpoint, RequestOf } from '@amblekin/core/contracts/endpoint';
import { MINUTE_MS } from '@amblekin/core/rules/days';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useAccount } from '../context/AccountContext';
import { queryFor } from '../lib/queries';

/** Server data for a screen: saved for offline use, and reloaded if stale when the screen shows. */
export function useServerQuery<E extends Endpoint>(endpoint: E, request: RequestOf<E>) {
  return useQuery({
    ...queryFor(useAccount().backend, endpoint, request),
    subscribed: useIsFocused(),
  });
}

/** A search or a preview: never saved, and the last answer stays up while the next one loads. */
export function usePassingQuery<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  enabled = true,
) {
  return useQuery({
    ...queryFor(useAccount().backend, endpoint, request),
    meta: {},
    gcTime: MINUTE_MS,
    placeholderData: keepPreviousData,
    enabled,
  });
}
