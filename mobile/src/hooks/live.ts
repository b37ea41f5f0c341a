import { getWalkers } from '@amblekin/core/contracts/live';
import { useStore } from 'zustand';
import { useAccount } from '../context/AccountContext';
import { useOpenTab } from './useNavigator';
import { useServerQuery } from './useServerQuery';

export const useWalkers = () => useServerQuery(getWalkers, {});
export const useOuting = () => useStore(useAccount().outing);
export const useHasPartners = () =>
  useStore(useAccount().liveWalk.state, live => live.participants.length > 1);

/** The live session that one's own walk is in. */
export const useOwnSessionId = () =>
  useStore(useAccount().liveWalk.seat, seat => (seat?.walkId ? seat.sessionId : null));

export function useJoinWalk() {
  const { liveWalk } = useAccount();
  const openTab = useOpenTab();
  return async (sessionId: string, friendId: string) => {
    await liveWalk.join(sessionId, friendId);
    openTab({ screen: 'Walk', params: { screen: 'WalkHome', pop: true } });
  };
}
