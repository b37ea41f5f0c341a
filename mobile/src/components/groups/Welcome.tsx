import type { Group } from '@amblekin/core/contracts/groups';
import { useEffect, useState } from 'react';
import { useMe } from '../../context/AccountContext';
import { useDevice } from '../../context/ServicesContext';
import { ShapeSharingSheet } from '../walk/ShapeSharingSheet';

/** What a new member is asked, in turn: to share shapes for the week in lines, and to allow notifications. */
export function Welcome({ group }: { group: Group }) {
  const [{ notifier }, { shareRouteShape }] = [useDevice(), useMe()];
  const [asking, setAsking] = useState(group.membership.weekInLines && !shareRouteShape);
  useEffect(() => {
    // iOS asks only once.
    if (!asking) notifier.requestAccess().catch(() => {});
  }, [asking, notifier]);
  return asking ? <ShapeSharingSheet onClose={() => setAsking(false)} /> : null;
}
