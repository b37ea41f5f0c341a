import type { Person } from '@amblekin/core/contracts/fields';
import { useJoinWalk, useOwnSessionId } from '../../hooks/live';
import { PillButton } from '../common/Buttons';
import { Words } from '../common/Words';

export function JoinButton({ person, sessionId }: { person: Person; sessionId: string }) {
  const join = useJoinWalk();
  if (useOwnSessionId() === sessionId)
    return (
      <Words kind="chip" tone="accent">
        With you
      </Words>
    );
  return (
    <PillButton
      small
      label="Join"
      spoken={`Join ${person.displayName}`}
      onPress={() => join(sessionId, person.userId)}
    />
  );
}
