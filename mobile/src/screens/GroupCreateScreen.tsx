import { createGroup, groupName } from '@amblekin/core/contracts/groups';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { ButtonPair, PillButton } from '../components/common/Buttons';
import { Chips } from '../components/common/Chips';
import { Page } from '../components/common/Page';
import { SectionHeading } from '../components/common/SectionHeading';
import { FormField } from '../components/common/TextField';
import { Words } from '../components/common/Words';
import { DiscardGuard } from '../components/groups/DiscardGuard';
import { MapPanel } from '../components/groups/MapPanel';
import { UsualTimes } from '../components/groups/UsualTimes';
import { joiningWords, lengthLabel } from '../components/groups/wording';
import { useDevice, useUnits } from '../context/ServicesContext';
import { choiceOf } from '../hooks/groups';
import { useChange } from '../hooks/useChange';
import type { ScreenProps } from '../navigation/params';

const groupForm = z.object({ name: groupName, isPublic: z.boolean() });

export function GroupCreateScreen({ navigation, route }: ScreenProps<'GroupCreate'>) {
  const journey = route.params?.journey;
  const ownPlan = journey?.templateId ? undefined : journey;
  const [change, units, { region }] = [useChange(), useUnits(), useDevice()];
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(groupForm),
    defaultValues: { name: '', isPublic: false },
  });
  const { field: isPublic } = useController({ control, name: 'isPublic' });

  const create = handleSubmit(async details => {
    if (!journey) return;
    const { group } = await change(createGroup, {
      body: { ...details, timeZone: region.timeZone(), journey: choiceOf(journey) },
    });
    navigation.replace('GroupDetail', { groupId: group.id, justJoined: true });
  });

  return (
    <Page title="New group" footer={<PillButton label="Create group" onPress={() => create()} />}>
      <FormField
        control={control}
        name="name"
        label="Group name"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <Chips
        label="Who can join"
        align="flex-start"
        options={{ private: 'Private', public: 'Public' }}
        chosen={isPublic.value ? 'public' : 'private'}
        onChoose={chosen => isPublic.onChange(chosen === 'public')}
      />
      <Words kind="supporting">
        {joiningWords({ isPublic: isPublic.value })} This can’t be changed later.
      </Words>

      <SectionHeading title="Journey" />
      {journey ? (
        <MapPanel stops={journey.stops} height={150}>
          <SectionHeading title={journey.title} note={lengthLabel(journey.stops, units)} />
          <UsualTimes stops={journey.stops} />
        </MapPanel>
      ) : (
        <Words kind="supporting">
          From today, everyone’s daily distance moves the group along it.
        </Words>
      )}
      <ButtonPair>
        <PillButton
          kind="outline"
          label="Ready-made"
          onPress={() => navigation.navigate('JourneyChoice', {})}
        />
        <PillButton
          kind="outline"
          label={ownPlan ? 'Edit plan' : 'Plan my own'}
          onPress={() => navigation.navigate('JourneyPlanner', { draft: ownPlan })}
        />
      </ButtonPair>
      {formState.isSubmitted && !journey && (
        <Words role="alert" kind="supporting" tone="danger">
          Choose a journey, or plan one
        </Words>
      )}
      <DiscardGuard what="group" when={formState.isDirty || ownPlan !== undefined} />
    </Page>
  );
}
