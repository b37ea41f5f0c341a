import type { Group } from '@amblekin/core/contracts/groups';
import { useNavigator } from '../../hooks/useNavigator';
import { Tile } from '../common/Panel';
import { Words } from '../common/Words';
import { JourneyProgress } from './JourneyProgress';
import { sizeLabel, whereLabel } from './wording';

export function GroupTile({ group }: { group: Group }) {
  const navigation = useNavigator();
  const about = `${group.journey.title} · ${sizeLabel(group)}`;
  return (
    <Tile
      label={`${group.name}, ${group.percent}%, ${whereLabel(group)} ${group.currentTown}, ${about}`}
      onPress={() => navigation.navigate('GroupDetail', { groupId: group.id })}
    >
      <JourneyProgress title={group.name} group={group} />
      <Words kind="caption">{about}</Words>
    </Tile>
  );
}
