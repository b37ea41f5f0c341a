import type { Endpoint, RequestOf } from '@amblekin/core/contracts/endpoint';
import { useAccount } from '../context/AccountContext';

/** Sends a change that affects several boards. Nothing local moves until the server has agreed. */
export function useChange() {
  const { backend, queries } = useAccount();
  return async <E extends Endpoint>(endpoint: E, request: RequestOf<E>) => {
    const reply = await backend.call(endpoint, request);
    await queries.invalidateQueries();
    return reply;
  };
}
