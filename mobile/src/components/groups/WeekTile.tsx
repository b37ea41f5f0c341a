import type { GroupView } from '@amblekin/core/contracts/groups';
import { coloursFor } from '@amblekin/core/rules/weekLayout';
import { useNavigator } from '../../hooks/useNavigator';
import { useNow } from '../../hooks/useNow';
import { useLook } from '../../styles/look';
import { pluralLabel } from '../../utils/labels';
import { Column, Row } from '../common/Layout';
import { Tile } from '../common/Panel';
import { Words } from '../common/Words';
import { ShapeDrawing } from '../walk/ShapeDrawing';
import { weekLabel } from './wording';

export function WeekTile({ view: { group, latestWeek } }: { view: GroupView }) {
  const [navigation, nowMs, { people }] = [useNavigator(), useNow(), useLook()];
  const shapes = latestWeek?.shapes ?? [];
  const colours = coloursFor(
    shapes.map(shape => shape.ownerId),
    people,
  );
  const caption = latestWeek
    ? `${weekLabel(latestWeek.weekStart, nowMs)} · ${pluralLabel(latestWeek.walkCount, 'walk')}`
    : 'The first picture comes on Monday';
  return (
    <Tile
      label={`Week in lines, ${caption}`}
      onPress={() => navigation.navigate('WeekInLines', { groupId: group.id })}
    >
      <Row>
        <Column fill>
          <Words kind="strong">Week in lines</Words>
          <Words kind="caption">{caption}</Words>
        </Column>
        <Row gap="xs" aria-hidden>
          {shapes.map(({ id, ownerId, displayName, points }) => (
            <ShapeDrawing
              key={id}
              points={points}
              label={displayName}
              colour={colours.get(ownerId) ?? ''}
              size={40}
              lineWidth={50}
            />
          ))}
        </Row>
      </Row>
    </Tile>
  );
}
