import { getPastPartners } from '@amblekin/core/contracts/shapes';
import { MINUTE_MS } from '@amblekin/core/rules/days';
import { drawRoute } from '@amblekin/core/rules/routeArt';
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useStore, type ExtractState } from 'zustand';
import { useAccount } from '../context/AccountContext';
import { queryFor } from '../lib/queries';
import type { FinishedWalk } from '../offline/storedWalk';
import type { Recorder } from '../services/recorder';
import { WALKS_QUERY } from '../services/walks';

/** One part of the recorder's state, which changes several times a second as a whole. */
export const useRecording = <Part>(select: (state: ExtractState<Recorder['state']>) => Part) =>
  useStore(useAccount().walks.recorder.state, select);

export function useWalkHistory() {
  const { archive } = useAccount().walks;
  return useInfiniteQuery({
    queryKey: [WALKS_QUERY],
    queryFn: ({ pageParam }) => archive.page(pageParam),
    initialPageParam: 0,
    getNextPageParam: page => page.next,
    staleTime: Infinity,
    subscribed: useIsFocused(),
  });
}

export function useFinishedWalk(walkId: string) {
  const { archive } = useAccount().walks;
  return useQuery({
    queryKey: [WALKS_QUERY, walkId],
    queryFn: () => archive.read(walkId),
    gcTime: MINUTE_MS,
  });
}

/** A walk's whole route as a drawing, or its thumbnail if the route cannot be read. */
export function useWalkDrawing({ id, thumbnail }: FinishedWalk) {
  const { archive } = useAccount().walks;
  const { data, isPending } = useQuery({
    queryKey: ['drawing', id],
    queryFn: async () => drawRoute(await archive.route(id)),
    staleTime: 'static',
    gcTime: MINUTE_MS,
  });
  if (isPending) return null;
  return data?.length ? data : thumbnail;
}

/** Never cached, so that someone blocked or deleted since cannot show for a moment. */
export function usePastPartners({ sessionIds }: FinishedWalk) {
  const request = { query: { sessionIds: sessionIds.join() } };
  return useQuery({
    ...queryFor(useAccount().backend, getPastPartners, request),
    meta: {},
    gcTime: 0,
  });
}
