import { makeFriendInvite, revokeFriendInvites } from '@amblekin/core/contracts/invites';
import { useState } from 'react';
import { TextButton } from '../components/common/Buttons';
import { ConfirmSheet } from '../components/common/ConfirmSheet';
import { Loaded } from '../components/common/Loaded';
import { Page } from '../components/common/Page';
import { SectionHeading } from '../components/common/SectionHeading';
import { ContactsMatch } from '../components/friends/ContactsMatch';
import { InviteCodeForm } from '../components/friends/InviteCodeForm';
import { InvitePanel } from '../components/friends/InvitePanel';
import { useChange } from '../hooks/useChange';
import { usePassingQuery } from '../hooks/useServerQuery';

export function AddFriendScreen() {
  const invite = usePassingQuery(makeFriendInvite, {});
  const change = useChange();
  const [revoking, setRevoking] = useState(false);
  return (
    <Page title="Add friend">
      <Loaded query={invite}>
        {data => (
          <>
            <InvitePanel invite={data} message="Walk with me on Amblekin." />
            <TextButton label="Revoke my invites" onPress={() => setRevoking(true)} />
          </>
        )}
      </Loaded>
      <SectionHeading title="Got a code?" />
      <InviteCodeForm />
      <SectionHeading title="From your contacts" />
      <ContactsMatch />
      {revoking && (
        <ConfirmSheet
          destructive
          title="Revoke your invites?"
          message="The friend links and codes you have shared stop working, and you get a new one."
          confirmLabel="Revoke"
          onConfirm={() => change(revokeFriendInvites, {})}
          onClose={() => setRevoking(false)}
        />
      )}
    </Page>
  );
}
