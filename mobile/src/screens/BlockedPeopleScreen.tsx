import type { Person } from '@amblekin/core/contracts/fields';
import { unblockPerson } from '@amblekin/core/contracts/safety';
import { useState } from 'react';
import { PersonLine } from '../components/boards/PersonLine';
import { TextButton } from '../components/common/Buttons';
import { Loaded, OfflineNote } from '../components/common/Loaded';
import { NothingYet } from '../components/common/NothingYet';
import { Page } from '../components/common/Page';
import { RowsPanel } from '../components/common/Panel';
import { Words } from '../components/common/Words';
import { ReportSheet } from '../components/friends/ReportSheet';
import { PersonSheetContext } from '../context/PersonSheetContext';
import { useBlockedPeople } from '../hooks/safety';
import { useChange } from '../hooks/useChange';

export function BlockedPeopleScreen() {
  const blocked = useBlockedPeople();
  const change = useChange();
  // Of what a person's sheet offers, only a report makes sense for someone blocked.
  const [reported, setReported] = useState<Person>();
  return (
    <Page title="Blocked people">
      <OfflineNote query={blocked} />
      <Loaded query={blocked}>
        {({ people }) =>
          people.length ? (
            <PersonSheetContext value={setReported}>
              <RowsPanel>
                {people.map(person => (
                  <PersonLine
                    key={person.userId}
                    person={person}
                    actions={
                      <TextButton
                        label="Unblock"
                        spoken={`Unblock ${person.displayName}`}
                        onPress={() => change(unblockPerson, { params: { userId: person.userId } })}
                      />
                    }
                  />
                ))}
              </RowsPanel>
              <Words kind="supporting" centred>
                Unblocking does not bring a friendship back.
              </Words>
            </PersonSheetContext>
          ) : (
            <NothingYet
              title="No one is blocked"
              hint="To block or report someone, tap their name on any board."
            />
          )
        }
      </Loaded>
      {reported && (
        <ReportSheet
          name={reported.displayName}
          target={{ targetUserId: reported.userId }}
          onClose={() => setReported(undefined)}
        />
      )}
    </Page>
  );
}
