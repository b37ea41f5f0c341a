import type { GroupPreview } from '@amblekin/core/contracts/groups';
import { GROUP_MAX_MEMBERS } from '@amblekin/core/rules/limits';
import { useUnits } from '../../context/ServicesContext';
import { useJoinGroup } from '../../hooks/groups';
import { PillButton } from '../common/Buttons';
import { Words } from '../common/Words';
import { MapPanel } from './MapPanel';
import { ReportGroupButton } from './ReportGroupButton';
import { joiningWords, lengthLabel, sizeLabel } from './wording';

/** A group as someone outside it sees it, with the way in. */
export function GroupIntroduction({ group, code }: { group: GroupPreview; code?: string }) {
  const join = useJoinGroup();
  const units = useUnits();
  const isFull = group.memberCount >= GROUP_MAX_MEMBERS;
  return (
    <>
      <MapPanel stops={group.journey.stops}>
        <Words kind="strong">{group.journey.title}</Words>
        <Words kind="supporting">{lengthLabel(group.journey.stops, units)}</Words>
        <Words kind="supporting">{sizeLabel(group)}</Words>
      </MapPanel>
      <Words kind="supporting" centred>
        {isFull ? 'This group is full. You can join once someone leaves.' : joiningWords(group)}
      </Words>
      <PillButton label="Join group" disabled={isFull} onPress={() => join(group.id, code)} />
      {group.isPublic && <ReportGroupButton group={group} />}
    </>
  );
}
