import type { Group } from '@amblekin/core/contracts/groups';
import type { Week } from '@amblekin/core/contracts/weekInLines';
import { useState } from 'react';
import { useMe } from '../../context/AccountContext';
import { useNavigator } from '../../hooks/useNavigator';
import { NothingYet } from '../common/NothingYet';
import { ShapeSharingSheet } from '../walk/ShapeSharingSheet';

function reasonFor(week: Week | undefined) {
  if (!week)
    return 'Each Monday, the walks that members recorded the week before are drawn as one picture: no map, no coordinates.';
  return week.anyoneOptedIn
    ? 'Nobody shared the shape of a recorded walk that week.'
    : 'Nobody had week in lines turned on for that week.';
}

/** Says why there is no picture, and offers the next step toward being in one. */
export function EmptyWeek({ group, week }: { group: Group; week: Week | undefined }) {
  const [navigation, { shareRouteShape }] = [useNavigator(), useMe()];
  const [asking, setAsking] = useState(false);

  function nextStep() {
    const { weekInLines, visible } = group.membership;
    if (!weekInLines || !visible)
      return {
        label: 'Take part',
        onPress: () => navigation.navigate('GroupSettings', { groupId: group.id }),
      };
    if (!shareRouteShape) return { label: 'Share my shapes', onPress: () => setAsking(true) };
    return {
      label: 'Record a walk',
      onPress: () => navigation.navigate('Walk', { screen: 'WalkHome', pop: true }),
    };
  }

  return (
    <>
      <NothingYet
        title={week ? 'No lines this week' : 'The first picture comes on Monday'}
        hint={reasonFor(week)}
        action={nextStep()}
      />
      {asking && <ShapeSharingSheet onClose={() => setAsking(false)} />}
    </>
  );
}
