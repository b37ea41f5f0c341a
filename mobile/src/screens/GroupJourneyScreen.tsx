import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { FactLine } from '../components/common/FactLine';
import { Page } from '../components/common/Page';
import { RowsPanel } from '../components/common/Panel';
import { Words } from '../components/common/Words';
import { InsideGroup } from '../components/groups/InsideGroup';
import { JourneyProgress } from '../components/groups/JourneyProgress';
import { MapPanel } from '../components/groups/MapPanel';
import { dateLabel } from '../components/groups/wording';
import { useUnits } from '../context/ServicesContext';
import { useGroup } from '../hooks/groups';
import { useNow } from '../hooks/useNow';
import type { ScreenProps } from '../navigation/params';
import { distanceLabel } from '../utils/labels';

export function GroupJourneyScreen({ route }: ScreenProps<'GroupJourney'>) {
  const [units, nowMs] = [useUnits(), useNow()];
  return (
    <Page title="Journey">
      <InsideGroup query={useGroup(route.params.groupId)}>
        {({ group, dailyM }) => (
          <>
            <MapPanel movable height={280} stops={group.journey.stops} progressM={group.progressM}>
              <JourneyProgress title={group.journey.title} group={group} />
            </MapPanel>
            <RowsPanel>
              {group.journey.stops.map(({ order, name, cumulativeM }) => {
                const isReached = cumulativeM <= group.progressM;
                return (
                  <FactLine
                    key={order}
                    icon={isReached ? CircleCheck : Circle}
                    label={name}
                    value={
                      isReached ? undefined : distanceLabel(cumulativeM - group.progressM, units)
                    }
                    detail={isReached ? (order ? 'reached' : 'start') : 'to go'}
                  />
                );
              })}
            </RowsPanel>
            <Words kind="supporting" centred>
              Members’ daily distance counts from {dateLabel(group.countsFrom, nowMs)}.
              {dailyM > 0 && ` Lately the group has walked ${distanceLabel(dailyM, units)} a day.`}
            </Words>
          </>
        )}
      </InsideGroup>
    </Page>
  );
}
