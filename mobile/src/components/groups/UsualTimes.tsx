import { USUAL_DAY_M, type Stop } from '@amblekin/core/rules/journey';
import { GROUP_MAX_MEMBERS } from '@amblekin/core/rules/limits';
import { useUnits } from '../../context/ServicesContext';
import { distanceLabel } from '../../utils/labels';
import { Figures } from '../common/Figures';
import { Words } from '../common/Words';
import { peopleLabel, usualTimeLabel } from './wording';

export const FAMILY_SIZE = 4;
const CLUB_SIZE = 20;

/** About how long a journey takes: for a group's own size, or else for a few sizes. */
export function UsualTimes({ stops, people }: { stops: Stop[]; people?: number }) {
  const sizes = people ? [people] : [FAMILY_SIZE, CLUB_SIZE, GROUP_MAX_MEMBERS];
  return (
    <>
      <Figures
        figures={Object.fromEntries(
          sizes.map(size => [peopleLabel(size), usualTimeLabel(stops, size)]),
        )}
      />
      <Words kind="caption" centred>
        About how long it takes, at {distanceLabel(USUAL_DAY_M, useUnits())} each a day
      </Words>
    </>
  );
}
