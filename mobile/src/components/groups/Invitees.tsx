import { inviteToGroup, type Invitee } from '@amblekin/core/contracts/members';
import { useChange } from '../../hooks/useChange';
import { PersonLine } from '../boards/PersonLine';
import { TextButton } from '../common/Buttons';
import { RowsPanel } from '../common/Panel';
import { SectionHeading } from '../common/SectionHeading';
import { Words } from '../common/Words';

interface InviteesProps {
  title: string;
  groupId: string;
  people: Invitee[];
}

/** People who can be invited with one tap. */
export function Invitees({ title, groupId, people }: InviteesProps) {
  const change = useChange();
  if (!people.length) return null;
  return (
    <>
      <SectionHeading title={title} />
      <RowsPanel>
        {people.map(({ invited, ...person }) => (
          <PersonLine
            key={person.userId}
            person={person}
            actions={
              invited ? (
                <Words kind="supporting">Invited</Words>
              ) : (
                <TextButton
                  label="Invite"
                  spoken={`Invite ${person.displayName}`}
                  onPress={() =>
                    change(inviteToGroup, {
                      params: { id: groupId },
                      body: { userId: person.userId },
                    })
                  }
                />
              )
            }
          />
        ))}
      </RowsPanel>
    </>
  );
}
