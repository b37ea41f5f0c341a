import { useState } from 'react';
import { useAccount } from '../../context/AccountContext';
import { useServices } from '../../context/ServicesContext';
import { PillButton, TextButton } from '../common/Buttons';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { SettingSwitch } from '../common/SettingSwitch';

function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { session } = useServices();
  const [eraseWalks, setEraseWalks] = useState(false);
  return (
    <ConfirmSheet
      destructive
      title="Delete your account?"
      confirmLabel="Delete"
      onConfirm={() => session.deleteAccount({ eraseWalks })}
      onClose={onClose}
      message="You disappear from every board and group at once, and our server erases your records within 24 hours. This can’t be undone. Workouts stay in Apple Health."
    >
      <SettingSwitch
        label="Erase walks on my devices"
        on={eraseWalks}
        onChange={setEraseWalks}
        says={{
          on: 'Your walks and their art will be *erased* too.',
          off: 'Your walks *stay*, and show again if you sign in with this Apple ID.',
        }}
      />
    </ConfirmSheet>
  );
}

/** Sign out and Delete account, each behind a question. */
export function Leaving() {
  const { session } = useServices();
  const { outing } = useAccount();
  const [asking, setAsking] = useState<'signOut' | 'delete'>();
  const close = () => setAsking(undefined);
  return (
    <>
      <PillButton kind="outline" label="Sign out" onPress={() => setAsking('signOut')} />
      <TextButton tone="danger" label="Delete account" onPress={() => setAsking('delete')} />
      {asking === 'signOut' && (
        <ConfirmSheet
          title="Sign out?"
          confirmLabel="Sign out"
          onConfirm={session.signOut}
          onClose={close}
          message={`Your walks stay on this phone for when you sign in again.${outing.getState()?.on === 'phone' ? ' The one under way will be paused.' : ''}`}
        />
      )}
      {asking === 'delete' && <DeleteAccountSheet onClose={close} />}
    </>
  );
}
