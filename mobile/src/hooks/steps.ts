import { useStore } from 'zustand';
import { useAccount } from '../context/AccountContext';

export const useOwnWeek = () => useStore(useAccount().ownSteps.state);
export const useStepAccess = () => useStore(useAccount().ownSteps.state, week => week.access);

/** Sends one's own steps if they are due, then reloads whatever is on screen. */
export function usePullToRefresh() {
  const { stepReporter, queries } = useAccount();
  return () => stepReporter.refresh().then(() => queries.refetchQueries({ type: 'active' }));
}
