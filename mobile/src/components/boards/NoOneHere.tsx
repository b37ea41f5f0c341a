import { NothingYet } from '../common/NothingYet';

export function NoOneHere() {
  return (
    <NothingYet
      title="No one here yet, invite friends"
      hint="Compare steps with them, and join their walks from anywhere."
    />
  );
}
