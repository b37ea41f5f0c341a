import { getJourneyTemplates, type JourneyTemplate } from '@amblekin/core/contracts/journeys';
import { useState } from 'react';
import { PillButton } from '../components/common/Buttons';
import { Loaded } from '../components/common/Loaded';
import { Page } from '../components/common/Page';
import { Sheet } from '../components/common/Sheet';
import { Words } from '../components/common/Words';
import { JourneyTile } from '../components/groups/JourneyTile';
import { MapPanel } from '../components/groups/MapPanel';
import { FAMILY_SIZE, UsualTimes } from '../components/groups/UsualTimes';
import { lengthLabel, peopleLabel, usualTimeLabel } from '../components/groups/wording';
import { useUnits } from '../context/ServicesContext';
import { useSettleOnJourney } from '../hooks/groups';
import { usePassingQuery } from '../hooks/useServerQuery';
import type { ScreenProps } from '../navigation/params';

export function JourneyChoiceScreen({ navigation, route }: ScreenProps<'JourneyChoice'>) {
  const { nextFor } = route.params;
  const people = nextFor?.memberCount ?? FAMILY_SIZE;
  const templates = usePassingQuery(getJourneyTemplates, {});
  const [settleOn, units] = [useSettleOnJourney(nextFor?.groupId), useUnits()];
  const [open, setOpen] = useState<JourneyTemplate>();
  return (
    <Page
      title="Journeys"
      footer={
        <PillButton
          kind="outline"
          label="Plan my own"
          onPress={() => navigation.navigate('JourneyPlanner', { nextFor })}
        />
      }
    >
      {nextFor && (
        <Words kind="supporting" centred>
          The next journey counts from tomorrow.
        </Words>
      )}
      <Loaded query={templates}>
        {({ journeys }) =>
          journeys.map(journey => (
            <JourneyTile
              key={journey.id}
              title={journey.title}
              captions={[
                `${journey.region} · ${lengthLabel(journey.stops, units)}`,
                `About ${usualTimeLabel(journey.stops, people)} for ${peopleLabel(people)}`,
              ]}
              stops={journey.stops}
              onPress={() => setOpen(journey)}
            />
          ))
        }
      </Loaded>
      {open && (
        <Sheet title={open.title} onClose={() => setOpen(undefined)}>
          <MapPanel stops={open.stops} height={200}>
            <Words kind="strong">{lengthLabel(open.stops, units)}</Words>
            <Words kind="caption">{open.stops.map(stop => stop.name).join(' · ')}</Words>
          </MapPanel>
          <UsualTimes stops={open.stops} people={nextFor?.memberCount} />
          <PillButton
            label="Choose this journey"
            onPress={() => settleOn({ templateId: open.id, title: open.title, stops: open.stops })}
          />
        </Sheet>
      )}
    </Page>
  );
}
