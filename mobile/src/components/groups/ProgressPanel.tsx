import type { GroupView } from '@amblekin/core/contracts/groups';
import { deviceDate } from '@amblekin/core/rules/days';
import { journeyLengthM } from '@amblekin/core/rules/journey';
import { useUnits } from '../../context/ServicesContext';
import { useNavigator } from '../../hooks/useNavigator';
import { useNow } from '../../hooks/useNow';
import { gaps } from '../../styles/tokens';
import { distanceLabel } from '../../utils/labels';
import { TextButton } from '../common/Buttons';
import { Column, Row } from '../common/Layout';
import { Hairline } from '../common/Panel';
import { Words } from '../common/Words';
import { JourneyProgress } from './JourneyProgress';
import { MapPanel } from './MapPanel';
import { dateLabel, dateOfLabel } from './wording';

function outlook({ group, estimatedFinish, dailyM }: GroupView, nowMs: number) {
  if (group.completedAt) return `Completed on ${dateOfLabel(group.completedAt, nowMs)}`;
  if (group.countsFrom > deviceDate(nowMs))
    return `Walking counts from ${dateLabel(group.countsFrom, nowMs)}`;
  if (estimatedFinish) return `Finish about ${dateLabel(estimatedFinish, nowMs)}`;
  return dailyM ? 'A long way off. Invite more walkers' : 'Walk to get a finish date';
}

export function ProgressPanel({ view }: { view: GroupView }) {
  const { id, journey, progressM } = view.group;
  const [navigation, units, nowMs] = [useNavigator(), useUnits(), useNow()];
  const lengthM = journeyLengthM(journey.stops);
  return (
    <MapPanel stops={journey.stops} progressM={progressM}>
      <JourneyProgress title={journey.title} group={view.group} />
      <Hairline />
      <Row style={{ marginBottom: -gaps.s }}>
        <Column fill>
          <Words kind="caption" tone="text">
            {distanceLabel(Math.min(progressM, lengthM), units)} of {distanceLabel(lengthM, units)}
          </Words>
          <Words kind="caption">{outlook(view, nowMs)}</Words>
        </Column>
        <TextButton
          label="All towns"
          onPress={() => navigation.navigate('GroupJourney', { groupId: id })}
        />
      </Row>
    </MapPanel>
  );
}
