import type { Period } from '@amblekin/core/contracts/fields';
import {
  chooseNextJourney,
  deleteGroup,
  discoverGroups,
  getGroup,
  getMyGroups,
} from '@amblekin/core/contracts/groups';
import type { JourneyChoice } from '@amblekin/core/contracts/journeys';
import { getMembers, joinGroup, removeMember } from '@amblekin/core/contracts/members';
import { MINUTE_MS } from '@amblekin/core/rules/days';
import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useAccount } from '../context/AccountContext';
import { queryFor } from '../lib/queries';
import type { GroupsParams, JourneyDraft } from '../navigation/params/groups';
import { useChange } from './useChange';
import { useNavigator, useOpenTab } from './useNavigator';
import { useServerQuery } from './useServerQuery';

export const useMyGroups = () => useServerQuery(getMyGroups, {});

export const useGroup = (id: string, period: Period = 'today') =>
  useServerQuery(getGroup, { params: { id }, query: { period } });

export const useMembers = (id: string) => useServerQuery(getMembers, { params: { id } });

export function usePublicGroups(q: string) {
  const { backend } = useAccount();
  return useInfiniteQuery({
    queryKey: [discoverGroups.path, { q }],
    queryFn: ({ pageParam }) =>
      backend.call(discoverGroups, { query: { q, cursor: pageParam ?? undefined } }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    placeholderData: keepPreviousData,
    gcTime: MINUTE_MS,
    subscribed: useIsFocused(),
    // A group that lost a member between two pages would otherwise show twice.
    select: ({ pages }) => [
      ...new Map(pages.flatMap(page => page.groups).map(group => [group.id, group])).values(),
    ],
  });
}

/** Opens a group from anywhere, with the list of groups behind it. */
export function useOpenGroup() {
  const openTab = useOpenTab();
  return (params: GroupsParams['GroupDetail']) =>
    openTab({ screen: 'Groups', params: { screen: 'GroupDetail', params, initial: false } });
}

export function useJoinGroup() {
  const [change, openGroup] = [useChange(), useOpenGroup()];
  return async (id: string, code?: string) => {
    await change(joinGroup, { params: { id }, body: { code } });
    openGroup({ groupId: id, justJoined: true });
  };
}

/** The two ways out of a group. Both forget what was saved of it, and return to the list. */
export function useGroupExits(id: string) {
  const { backend, queries } = useAccount();
  const navigation = useNavigator();
  function forget() {
    queries.setQueryData(
      queryFor(backend, getMyGroups, {}).queryKey,
      mine => mine && { ...mine, groups: mine.groups.filter(group => group.id !== id) },
    );
    navigation.popTo('GroupsHome');
    queries.removeQueries({ predicate: query => query.queryHash.includes(id) });
    void queries.invalidateQueries();
  }
  return {
    leave: () => backend.call(removeMember, { params: { id, userId: 'me' } }).then(forget),
    disband: () => backend.call(deleteGroup, { params: { id } }).then(forget),
  };
}

export const choiceOf = ({ templateId, title, stops }: JourneyDraft): JourneyChoice =>
  templateId ? { templateId } : { title, stops };

/** Gives a journey to the group that is choosing its next, or else to the form for a new group. */
export function useSettleOnJourney(groupId: string | undefined) {
  const [change, navigation] = [useChange(), useNavigator()];
  return async (journey: JourneyDraft) => {
    if (!groupId) return navigation.popTo('GroupCreate', { journey });
    await change(chooseNextJourney, {
      params: { id: groupId },
      body: { journey: choiceOf(journey) },
    });
    navigation.popTo('GroupDetail', { groupId });
  };
}
