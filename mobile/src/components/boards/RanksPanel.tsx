import { scope as scopes, type Scope, type Standing } from '@amblekin/core/contracts/rankings';
import { PLAUSIBLE_DAY_M, PLAUSIBLE_DAY_STEPS } from '@amblekin/core/rules/limits';
import { useMe } from '../../context/AccountContext';
import { useUnits } from '../../context/ServicesContext';
import { countLabel, distanceLabel } from '../../utils/labels';
import { FactLine } from '../common/FactLine';
import { RowsPanel } from '../common/Panel';
import { Words } from '../common/Words';
import { scopeIcons, scopeName } from './scopes';

export function RanksPanel({
  standing,
  onOpen,
}: {
  standing: Standing;
  onOpen: (scope: Scope) => void;
}) {
  const me = useMe();
  const units = useUnits();
  return (
    <>
      <RowsPanel>
        {scopes.options.map(scope => {
          const [placing, name] = [standing.scopes[scope], scopeName(scope, me)];
          if (!placing || !name) return null;
          const reading = placing.rank
            ? { value: `#${countLabel(placing.rank)}`, detail: `of ${countLabel(placing.of)}` }
            : { detail: 'Not ranked' };
          return (
            <FactLine
              key={scope}
              icon={scopeIcons[scope]}
              label={name}
              {...reading}
              onPress={() => onOpen(scope)}
            />
          );
        })}
      </RowsPanel>
      {standing.flagged && (
        <Words kind="supporting" centred>
          A day of yours has more than {countLabel(PLAUSIBLE_DAY_STEPS)} steps or{' '}
          {distanceLabel(PLAUSIBLE_DAY_M, units)}, so it is flagged and left out of public boards.
          Friends still see it.
        </Words>
      )}
    </>
  );
}
