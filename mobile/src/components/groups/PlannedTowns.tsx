import type { Stop, Waypoint } from '@amblekin/core/rules/journey';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import { useUnits } from '../../context/ServicesContext';
import { gaps } from '../../styles/tokens';
import { distanceLabel } from '../../utils/labels';
import { IconButton } from '../common/Buttons';
import { Column, Row } from '../common/Layout';
import { RowsPanel } from '../common/Panel';
import { Words } from '../common/Words';

interface PlannedTownsProps {
  towns: Waypoint[];
  /** The same towns as the server measured them, once it has. */
  stops: Stop[] | undefined;
  onChange: (towns: Waypoint[]) => void;
}

export function PlannedTowns({ towns, stops, onChange }: PlannedTownsProps) {
  const units = useUnits();
  const without = (index: number) => towns.filter((_, other) => other !== index);

  function move(town: Waypoint, from: number, to: number) {
    const others = without(from);
    onChange([...others.slice(0, to), town, ...others.slice(to)]);
  }

  function legLabel(index: number) {
    if (!index) return 'Start';
    const [from, to] = [stops?.[index - 1], stops?.[index]];
    return from && to ? `+ ${distanceLabel(to.cumulativeM - from.cumulativeM, units)}` : '…';
  }

  return (
    <RowsPanel>
      {towns.map((town, index) => (
        <Row key={index} style={{ gap: 0, paddingVertical: gaps.xs, marginRight: -gaps.s }}>
          <Words kind="count" tone="quiet" aria-hidden style={{ minWidth: 28 }}>
            {index + 1}
          </Words>
          <Column
            fill
            accessible
            role="group"
            aria-label={`Stop ${index + 1}, ${town.name}, ${legLabel(index)}`}
          >
            <Words kind="strong">{town.name}</Words>
            <Words kind="caption">{legLabel(index)}</Words>
          </Column>
          <IconButton
            icon={ArrowUp}
            label={`Move ${town.name} earlier`}
            disabled={index === 0}
            onPress={() => move(town, index, index - 1)}
          />
          <IconButton
            icon={ArrowDown}
            label={`Move ${town.name} later`}
            disabled={index === towns.length - 1}
            onPress={() => move(town, index, index + 1)}
          />
          <IconButton
            icon={X}
            tone="quiet"
            label={`Remove ${town.name}`}
            onPress={() => onChange(without(index))}
          />
        </Row>
      ))}
    </RowsPanel>
  );
}
