import type { Person } from '@amblekin/core/contracts/fields';
import { useState } from 'react';
import { useDevice } from '../../context/ServicesContext';
import { useContactsMatch } from '../../hooks/friends';
import { useBlockedPeople } from '../../hooks/safety';
import { PersonLine } from '../boards/PersonLine';
import { PillButton, TextButton } from '../common/Buttons';
import { RowsPanel } from '../common/Panel';
import { Words } from '../common/Words';
import { FriendshipButton } from './FriendshipButton';

function Matches({ people }: { people: Person[] }) {
  const blocked = useBlockedPeople().data?.people ?? [];
  const shown = people.filter(person => !blocked.some(other => other.userId === person.userId));
  if (!shown.length)
    return (
      <Words role="status">
        None of your contacts can be found yet. Send them your invite instead.
      </Words>
    );
  return (
    <RowsPanel>
      {shown.map(person => (
        <PersonLine
          key={person.userId}
          person={person}
          caption="In your contacts"
          actions={<FriendshipButton small person={person} />}
        />
      ))}
    </RowsPanel>
  );
}

export function ContactsMatch() {
  const { shell } = useDevice();
  const match = useContactsMatch();
  const [found, setFound] = useState<Person[] | 'denied'>();
  return (
    <>
      <Words kind="supporting">
        Hashes of your contacts’ email addresses are sent to our server, compared with those of
        people who chose to be findable, and not kept.
      </Words>
      <PillButton kind="outline" label="Check my contacts" onPress={() => match().then(setFound)} />
      {found === 'denied' ? (
        <>
          <Words role="status">Amblekin has no access to your contacts.</Words>
          <TextButton label="Open Settings" onPress={shell.openSettings} />
        </>
      ) : (
        found && <Matches people={found} />
      )}
    </>
  );
}
