import type { GroupView } from '@amblekin/core/contracts/groups';
import type { ReactNode } from 'react';
import type { useGroup } from '../../hooks/groups';
import { useNavigator } from '../../hooks/useNavigator';
import { isFinalRefusal } from '../../lib/api';
import { Loaded, OfflineNote } from '../common/Loaded';
import { NothingYet } from '../common/NothingYet';
import { GroupIntroduction } from './GroupIntroduction';

interface InsideGroupProps {
  query: ReturnType<typeof useGroup>;
  children: (view: GroupView) => ReactNode;
}

/** Shows its children to a member. Anyone else gets the way in, or is told that there is none. */
export function InsideGroup({ query, children }: InsideGroupProps) {
  const navigation = useNavigator();
  if (isFinalRefusal(query.error)) {
    return (
      <NothingYet
        title="This group isn’t available"
        hint="It was deleted, or you are no longer in it."
        action={{ label: 'See my groups', onPress: () => navigation.popTo('GroupsHome') }}
      />
    );
  }
  return (
    <>
      <OfflineNote query={query} />
      <Loaded query={query}>
        {view => (view.isMember ? children(view) : <GroupIntroduction group={view.group} />)}
      </Loaded>
    </>
  );
}
