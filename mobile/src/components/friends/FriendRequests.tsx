import type { FriendRequest } from '@amblekin/core/contracts/friends';
import { useFriendActions } from '../../hooks/friends';
import { PersonLine } from '../boards/PersonLine';
import { TextButton } from '../common/Buttons';
import { RowsPanel } from '../common/Panel';
import { SectionHeading } from '../common/SectionHeading';

export function IncomingRequests({ requests }: { requests: FriendRequest[] }) {
  const { accept, decline } = useFriendActions();
  if (!requests.length) return null;
  return (
    <RowsPanel>
      {requests.map(({ id, ...person }) => (
        <PersonLine
          key={id}
          person={person}
          caption="wants to be friends"
          actions={
            <>
              <TextButton
                tone="quiet"
                label="Decline"
                spoken={`Decline ${person.displayName}`}
                onPress={() => decline(id)}
              />
              <TextButton
                label="Accept"
                spoken={`Accept ${person.displayName}`}
                onPress={() => accept(id)}
              />
            </>
          }
        />
      ))}
    </RowsPanel>
  );
}

export function SentRequests({ requests }: { requests: FriendRequest[] }) {
  const { cancel } = useFriendActions();
  if (!requests.length) return null;
  return (
    <>
      <SectionHeading title="Requests sent" />
      <RowsPanel>
        {requests.map(({ id, ...person }) => (
          <PersonLine
            key={id}
            person={person}
            caption="Waiting for an answer"
            actions={
              <TextButton
                label="Cancel"
                spoken={`Cancel the request to ${person.displayName}`}
                onPress={() => cancel(id)}
              />
            }
          />
        ))}
      </RowsPanel>
    </>
  );
}
