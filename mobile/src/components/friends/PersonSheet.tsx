import type { Person } from '@amblekin/core/contracts/fields';
import { useState, type ReactNode } from 'react';
import { PersonSheetContext } from '../../context/PersonSheetContext';
import { useFriendActions, useRelation } from '../../hooks/friends';
import { useBlock } from '../../hooks/safety';
import { toastNews } from '../../lib/toast';
import { ButtonPair, PillButton } from '../common/Buttons';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { Sheet, SheetHost } from '../common/Sheet';
import { FriendshipButton } from './FriendshipButton';
import { ReportSheet } from './ReportSheet';

function PersonSheet({ person, onClose }: { person: Person; onClose: () => void }) {
  const { userId, displayName: name } = person;
  const [step, setStep] = useState<'menu' | 'report' | 'block' | 'remove'>('menu');
  const relation = useRelation(userId);
  const { remove } = useFriendActions();
  const block = useBlock();

  switch (step) {
    case 'report':
      return <ReportSheet name={name} target={{ targetUserId: userId }} onClose={onClose} />;
    case 'block':
      return (
        <ConfirmSheet
          destructive
          title={`Block ${name}?`}
          confirmLabel="Block"
          onClose={onClose}
          message="You won’t see each other on boards or walks, any friendship ends, and neither can invite the other. They won’t be told."
          onConfirm={() => block(userId).then(() => toastNews(`${name} is blocked`))}
        />
      );
    case 'remove':
      return (
        <ConfirmSheet
          destructive
          title={`Remove ${name}?`}
          confirmLabel="Remove"
          onClose={onClose}
          message="You’ll leave each other’s Friends board. They won’t be told."
          onConfirm={() => remove(userId)}
        />
      );
    case 'menu':
      return (
        <Sheet title={name} onClose={onClose}>
          {relation?.isFriend ? (
            <PillButton kind="outline" label="Remove friend" onPress={() => setStep('remove')} />
          ) : (
            <FriendshipButton person={person} />
          )}
          <ButtonPair>
            <PillButton kind="outline" label="Report" onPress={() => setStep('report')} />
            <PillButton kind="danger" label="Block" onPress={() => setStep('block')} />
          </ButtonPair>
        </Sheet>
      );
  }
}

/** Gives the screens a place for their sheets, the one about a person among them. */
export function WithSheets({ children }: { children: ReactNode }) {
  const [person, setPerson] = useState<Person>();
  return (
    <PersonSheetContext value={setPerson}>
      <SheetHost>
        {children}
        {person && <PersonSheet person={person} onClose={() => setPerson(undefined)} />}
      </SheetHost>
    </PersonSheetContext>
  );
}
