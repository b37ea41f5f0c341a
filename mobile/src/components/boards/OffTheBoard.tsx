import type { LiveBoard } from '@amblekin/core/contracts/rankings';
import { Column } from '../common/Layout';
import { SectionHeading } from '../common/SectionHeading';
import { BoardLine } from './BoardLine';

/** People without recent steps, named so that they can still be joined or removed. */
export function OffTheBoard({ people }: { people: LiveBoard['unranked'] }) {
  if (!people.length) return null;
  return (
    <>
      <SectionHeading title="Not on the board" />
      <Column>
        {people.map(person => (
          <BoardLine key={person.userId} row={person} />
        ))}
      </Column>
    </>
  );
}
