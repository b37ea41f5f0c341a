import { getBlocked } from '@amblekin/core/contracts/safety';
import { useServerQuery } from './useServerQuery';

export const useBlockedPeople = () => useServerQuery(getBlocked, {});
