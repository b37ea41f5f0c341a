import type { GroupView } from '@amblekin/core/contracts/groups';
import type { Presence } from '@amblekin/core/contracts/live';
import { PLAUSIBLE_DAY_M, PLAUSIBLE_DAY_STEPS } from '@amblekin/core/rules/limits';
import { useState } from 'react';
import { useUnits } from '../../context/ServicesContext';
import { countLabel, distanceLabel } from '../../utils/labels';
import { BoardLine } from '../boards/BoardLine';
import { OffTheBoard } from '../boards/OffTheBoard';
import { TextButton } from '../common/Buttons';
import { Column } from '../common/Layout';
import { Words } from '../common/Words';

// A hundred rows would bury everything below the board.
const FIRST_ROWS = 8;

/** The leaders, oneself and whoever is out walking, until the rest are asked for. */
export function GroupBoard({ view }: { view: GroupView }) {
  const { userId, visible } = view.group.membership;
  const units = useUnits();
  const [whole, setWhole] = useState(false);
  const isShown = (row: Presence & { userId: string }, place: number) =>
    whole || place < FIRST_ROWS || row.userId === userId || row.liveSessionId !== null;
  const rows = view.rows.filter(isShown);
  const unranked = view.unranked.filter((row, index) => isShown(row, view.rows.length + index));
  const everyone = view.rows.length + view.unranked.length;

  return (
    <>
      <Column>
        {rows.map(row => (
          <BoardLine key={row.userId} row={row} withDistance />
        ))}
      </Column>
      <OffTheBoard people={unranked} />
      {rows.length + unranked.length < everyone && (
        <TextButton label={`Show all ${everyone}`} onPress={() => setWhole(true)} />
      )}
      {!visible && (
        <Words kind="supporting" centred>
          You are hidden in this group, so your walking doesn’t show or count here.
        </Words>
      )}
      {view.ownDayLeftOut && (
        <Words kind="supporting" centred>
          A day of yours is over {countLabel(PLAUSIBLE_DAY_STEPS)} steps or{' '}
          {distanceLabel(PLAUSIBLE_DAY_M, units)}, so public groups leave it out.
        </Words>
      )}
    </>
  );
}
