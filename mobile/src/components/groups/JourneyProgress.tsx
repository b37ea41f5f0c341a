import type { Group } from '@amblekin/core/contracts/groups';
import { positionOn } from '@amblekin/core/rules/journey';
import { useUnits } from '../../context/ServicesContext';
import { distanceLabel } from '../../utils/labels';
import { Row } from '../common/Layout';
import { Words } from '../common/Words';
import { ProgressLine } from './ProgressLine';
import { whereLabel } from './wording';

/** A title and the percentage, the line, and where that puts the group. */
export function JourneyProgress({ title, group }: { title: string; group: Group }) {
  const units = useUnits();
  const { next } = positionOn(group.journey.stops, group.progressM);
  return (
    <>
      <Row>
        <Words kind="strong" style={{ flex: 1 }}>
          {title}
        </Words>
        <Words kind="count" tone="accent">
          {group.percent}%
        </Words>
      </Row>
      <ProgressLine group={group} />
      <Words kind="supporting">
        {whereLabel(group)} <Words kind="chip">{group.currentTown}</Words>
        {next && ` · ${distanceLabel(next.cumulativeM - group.progressM, units)} to ${next.name}`}
      </Words>
    </>
  );
}
