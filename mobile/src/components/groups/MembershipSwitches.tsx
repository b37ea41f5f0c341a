import type { Group } from '@amblekin/core/contracts/groups';
import { patchMembership, type MembershipChanges } from '@amblekin/core/contracts/members';
import { useState } from 'react';
import { useMe } from '../../context/AccountContext';
import { useUnits } from '../../context/ServicesContext';
import { useChange } from '../../hooks/useChange';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { SettingSwitch } from '../common/SettingSwitch';
import { ShapeSharingSheet } from '../walk/ShapeSharingSheet';
import { setbackWords } from './wording';

/** What one shares with one group. */
export function MembershipSwitches({ group }: { group: Group }) {
  const { visible, weekInLines } = group.membership;
  const [change, units, { shareRouteShape }] = [useChange(), useUnits(), useMe()];
  const [asking, setAsking] = useState<'hide' | 'shapes'>();
  const close = () => setAsking(undefined);
  const save = (body: MembershipChanges) =>
    change(patchMembership, { params: { id: group.id }, body });

  async function setWeekInLines(on: boolean) {
    await save({ weekInLines: on });
    if (on && !shareRouteShape) setAsking('shapes');
  }

  const obstacle = !visible
    ? 'you are hidden here'
    : !shareRouteShape && 'route-shape sharing is off';
  return (
    <>
      {!group.isPublic && (
        <SettingSwitch
          label="Visible in this group"
          spoken={`Visible in ${group.name}`}
          on={visible}
          onChange={on => (on ? save({ visible: true }) : setAsking('hide'))}
          says={{
            on: 'Members *see your steps* and when you are out, and your distance counts.',
            off: 'You are *hidden*: this group gets none of your steps, distance, walks or shapes.',
          }}
        />
      )}
      <SettingSwitch
        label="Week in lines"
        spoken={`Week in lines for ${group.name}`}
        on={weekInLines}
        onChange={setWeekInLines}
        says={{
          on: obstacle
            ? `*Nothing of yours is drawn* while ${obstacle}.`
            : `The shapes of your walks are *drawn each Monday* for this ${group.isPublic ? 'public ' : ''}group.`,
          off: 'Your walks are *left out* of this group’s pictures.',
        }}
      />
      {asking === 'hide' && (
        <ConfirmSheet
          title={`Hide in ${group.name}?`}
          message={`${setbackWords(group, units)} You stay a member, and can show yourself again at any time.`}
          confirmLabel="Hide"
          onConfirm={() => save({ visible: false })}
          onClose={close}
        />
      )}
      {asking === 'shapes' && <ShapeSharingSheet onClose={close} />}
    </>
  );
}
