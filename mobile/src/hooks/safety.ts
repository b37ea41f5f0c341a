import { blockPerson, getBlocked } from '@amblekin/core/contracts/safety';
import { useAccount } from '../context/AccountContext';
import { useChange } from './useChange';
import { useServerQuery } from './useServerQuery';

export const useBlockedPeople = () => useServerQuery(getBlocked, {});

export function useBlock() {
  const { queries } = useAccount();
  const change = useChange();
  return async (userId: string) => {
    await change(blockPerson, { params: { userId } });
    // A saved board that is not on screen would still show them when next opened offline.
    queries.removeQueries({
      type: 'inactive',
      predicate: query => JSON.stringify(query.state.data ?? '').includes(userId),
    });
  };
}
