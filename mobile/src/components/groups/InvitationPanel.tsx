import type { Invitation } from '@amblekin/core/contracts/groups';
import { declineInvitation } from '@amblekin/core/contracts/members';
import { useJoinGroup } from '../../hooks/groups';
import { useChange } from '../../hooks/useChange';
import { gaps } from '../../styles/tokens';
import { PersonLine } from '../boards/PersonLine';
import { ButtonPair, PillButton } from '../common/Buttons';
import { Panel } from '../common/Panel';
import { Words } from '../common/Words';
import { joiningWords, sizeLabel } from './wording';

export function InvitationPanel({ group, from }: Invitation) {
  const [join, change] = [useJoinGroup(), useChange()];
  return (
    <Panel style={{ gap: gaps.xs, paddingVertical: gaps.s, paddingHorizontal: gaps.l }}>
      <PersonLine
        person={from}
        spoken={`invites you to ${group.name}`}
        caption={
          <Words kind="supporting">
            invites you to <Words kind="chip">{group.name}</Words>
          </Words>
        }
      />
      <Words kind="caption" tone="text">
        {group.journey.title} · {sizeLabel(group)}
      </Words>
      <Words kind="caption" style={{ paddingBottom: gaps.xs }}>
        {joiningWords(group)}
      </Words>
      <ButtonPair>
        <PillButton
          small
          kind="outline"
          label="Decline"
          spoken={`Decline ${group.name}`}
          onPress={() => change(declineInvitation, { params: { id: group.id } })}
        />
        <PillButton
          small
          label="Join"
          spoken={`Join ${group.name}`}
          onPress={() => join(group.id)}
        />
      </ButtonPair>
    </Panel>
  );
}
