import Footprints from 'lucide-react-native/icons/footprints';
import { View } from 'react-native';
import { useUnits } from '../../context/ServicesContext';
import { useNavigator } from '../../hooks/useNavigator';
import type { FinishedWalk } from '../../offline/storedWalk';
import { useLook } from '../../styles/look';
import {
  dayLabel,
  distanceLabel,
  durationLabel,
  pluralLabel,
  weekdayLabel,
} from '../../utils/labels';
import { Column, Row } from '../common/Layout';
import { Tile } from '../common/Panel';
import { Words } from '../common/Words';
import { ShapeDrawing } from './ShapeDrawing';
import { useThisMonday } from './weeks';

const DRAWING_SIDE = 64;

export function WalkTile({ walk }: { walk: FinishedWalk }) {
  const navigation = useNavigator();
  const tones = useLook();
  const weekday = weekdayLabel(walk.date);
  const name = walk.date < useThisMonday() ? `${weekday} ${dayLabel(walk.date)}` : weekday;
  const facts = [
    durationLabel(walk.durationS),
    pluralLabel(walk.steps, 'step'),
    distanceLabel(walk.distanceM, useUnits()),
  ];
  return (
    <Tile
      label={[name, ...facts].join(', ')}
      onPress={() => navigation.navigate('WalkSummary', { walkId: walk.id })}
    >
      <Row>
        <Column fill gap="xs">
          <Words kind="strong">{name}</Words>
          <Words kind="caption">
            {facts.map(fact => fact.replaceAll(' ', '\u00A0')).join(' · ')}
          </Words>
        </Column>
        <View aria-hidden style={CORNER}>
          {walk.thumbnail ? (
            <ShapeDrawing
              points={walk.thumbnail}
              label="Its route"
              colour={tones.accent}
              size={DRAWING_SIDE}
              lineWidth={44}
            />
          ) : (
            <Footprints color={tones.quiet} size={28} strokeWidth={1.5} />
          )}
        </View>
      </Row>
    </Tile>
  );
}

const CORNER = {
  width: DRAWING_SIDE,
  height: DRAWING_SIDE,
  alignItems: 'center',
  justifyContent: 'center',
} as const;
