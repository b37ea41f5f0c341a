import type { Person } from '@amblekin/core/contracts/fields';
import { useFriendActions, useRelation } from '../../hooks/friends';
import { PillButton } from '../common/Buttons';
import { Words } from '../common/Words';

/** The next step toward being friends with someone. */
export function FriendshipButton({ person, small }: { person: Person; small?: boolean }) {
  const relation = useRelation(person.userId);
  const { request, accept, cancel } = useFriendActions();
  const { incoming, outgoing } = relation ?? {};
  const named = (short: string, long: string) => ({
    small,
    label: small ? short : long,
    spoken: small ? `${long}: ${person.displayName}` : long,
  });

  if (relation?.isFriend)
    return (
      <Words kind="chip" tone="accent" centred>
        Friends
      </Words>
    );
  if (incoming)
    return (
      <PillButton {...named('Accept', 'Accept request')} onPress={() => accept(incoming.id)} />
    );
  if (outgoing)
    return (
      <PillButton
        kind="outline"
        {...named('Cancel', 'Cancel request')}
        onPress={() => cancel(outgoing.id)}
      />
    );
  return <PillButton {...named('Add', 'Add friend')} onPress={() => request(person)} />;
}
