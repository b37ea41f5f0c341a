import { JOURNEY_TITLE_MAX, journeyPlan, measureJourney } from '@amblekin/core/contracts/journeys';
import {
  JOURNEY_MAX_STOPS,
  JOURNEY_MIN_STOPS,
  repeatedStopIn,
  type Waypoint,
} from '@amblekin/core/rules/journey';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { PillButton } from '../components/common/Buttons';
import { Loaded } from '../components/common/Loaded';
import { NothingYet } from '../components/common/NothingYet';
import { Page } from '../components/common/Page';
import { FormField } from '../components/common/TextField';
import { Words } from '../components/common/Words';
import { DiscardGuard } from '../components/groups/DiscardGuard';
import { MapPanel } from '../components/groups/MapPanel';
import { PlannedTowns } from '../components/groups/PlannedTowns';
import { TownSearch } from '../components/groups/TownSearch';
import { UsualTimes } from '../components/groups/UsualTimes';
import { endsLabel, lengthLabel } from '../components/groups/wording';
import { useUnits } from '../context/ServicesContext';
import { useSettleOnJourney } from '../hooks/groups';
import { usePassingQuery } from '../hooks/useServerQuery';
import type { ScreenProps } from '../navigation/params';

/** A journey left unnamed takes the suggested name. */
const titleForm = (suggested: string) =>
  z.object({
    title: z
      .string()
      .transform(typed => typed.trim() || suggested)
      .pipe(journeyPlan.shape.title),
  });

function repeatProblem(towns: Waypoint[]) {
  const repeated = repeatedStopIn(towns);
  return repeated && `${repeated.name} can’t come twice running. Put another town between.`;
}

export function JourneyPlannerScreen({ route }: ScreenProps<'JourneyPlanner'>) {
  const { nextFor, draft } = route.params;
  const [settleOn, units] = [useSettleOnJourney(nextFor?.groupId), useUnits()];
  const [towns, setTowns] = useState<Waypoint[]>(draft?.stops ?? []);
  const problem = repeatProblem(towns);
  const isJourney = towns.length >= JOURNEY_MIN_STOPS && !problem;
  const measured = usePassingQuery(measureJourney, { body: { stops: towns } }, isJourney);
  const stops = measured.isPlaceholderData ? undefined : measured.data?.stops;

  const suggested = [...endsLabel(towns)].slice(0, JOURNEY_TITLE_MAX).join('');
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(titleForm(suggested)),
    defaultValues: { title: draft && draft.title !== suggested ? draft.title : '' },
  });
  const finish = handleSubmit(({ title }) => stops && settleOn({ title, stops }));

  function add({ name, lat, lon }: Waypoint) {
    const refused = repeatProblem([...towns.slice(-1), { name, lat, lon }]);
    if (!refused) setTowns([...towns, { name, lat, lon }]);
    return refused;
  }

  return (
    <Page
      title="Plan a journey"
      footer={<PillButton label="Use this journey" disabled={!stops} onPress={() => finish()} />}
    >
      {towns.length < JOURNEY_MAX_STOPS ? (
        <TownSearch label={towns.length ? 'Next town' : 'First town'} onPick={add} />
      ) : (
        <Words kind="supporting">
          A journey holds {JOURNEY_MAX_STOPS} towns. Remove one to add another.
        </Words>
      )}
      {problem && (
        <Words role="alert" kind="supporting" tone="danger">
          {problem}
        </Words>
      )}
      {towns.length > 0 && <PlannedTowns towns={towns} stops={stops} onChange={setTowns} />}
      {towns.length < JOURNEY_MIN_STOPS && (
        <NothingYet
          title={towns.length ? 'And where to?' : 'Where do you set out?'}
          hint={`Add ${JOURNEY_MIN_STOPS} to ${JOURNEY_MAX_STOPS} towns in order, anywhere in the world. Each leg is measured as the crow flies.`}
        />
      )}
      {isJourney && (
        <>
          <Loaded query={measured}>
            {latest => (
              <MapPanel stops={latest.stops}>
                <Words kind="strong" centred>
                  {lengthLabel(latest.stops, units)}
                </Words>
                <UsualTimes stops={latest.stops} people={nextFor?.memberCount} />
              </MapPanel>
            )}
          </Loaded>
          <FormField
            control={control}
            name="title"
            label="Journey name (optional)"
            placeholder={suggested}
            returnKeyType="done"
          />
        </>
      )}
      <DiscardGuard
        what="plan"
        when={formState.isDirty || (towns.length > 0 && towns !== draft?.stops)}
      />
    </Page>
  );
}
