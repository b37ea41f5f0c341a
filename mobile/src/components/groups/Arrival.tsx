import type { Group } from '@amblekin/core/contracts/groups';
import { journeyLengthM } from '@amblekin/core/rules/journey';
import { palette } from '@amblekin/core/rules/palette';
import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useUnits } from '../../context/ServicesContext';
import { useDrawIn } from '../../hooks/useDrawIn';
import { useNavigator } from '../../hooks/useNavigator';
import { useLook } from '../../styles/look';
import { MOTION_MS } from '../../styles/tokens';
import { distanceLabel } from '../../utils/labels';
import { PillButton } from '../common/Buttons';
import { Panel } from '../common/Panel';
import { Words } from '../common/Words';

const SPARKS = 30;

function Fireworks() {
  const burst = useDrawIn(MOTION_MS);
  return (
    <View aria-hidden style={{ height: 110, alignItems: 'center', justifyContent: 'center' }}>
      <Svg viewBox="-140 -55 280 110" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        {Array.from({ length: SPARKS }, (_, spark) => {
          const angle = (2 * Math.PI * spark) / SPARKS;
          const reach = burst * (1 - 0.17 * (spark % 3));
          const [x, y] = [125 * reach * Math.cos(angle), 52 * reach * Math.sin(angle)];
          return (
            <Line
              key={spark}
              x1={x * 0.88}
              y1={y * 0.88}
              x2={x}
              y2={y}
              stroke={palette.peopleOnDark[spark % palette.peopleOnDark.length]}
              strokeWidth={3.5}
              strokeLinecap="round"
            />
          );
        })}
      </Svg>
      <Flag color={palette.turquoise} size={40} />
    </View>
  );
}

/** Celebrates a completed journey, and leads on to the next. */
export function Arrival({ group }: { group: Group }) {
  const [navigation, units, { canvas }] = [useNavigator(), useUnits(), useLook()];
  const isOwner = group.membership.role === 'owner';
  const nextFor = { groupId: group.id, memberCount: group.memberCount };
  return (
    <Panel style={{ backgroundColor: canvas }}>
      <Fireworks />
      <Words role="heading" aria-level={2} kind="longTitle" tone="onCanvas" centred>
        You made it to {group.currentTown}!
      </Words>
      <Words kind="supporting" tone="onCanvas" centred>
        {distanceLabel(journeyLengthM(group.journey.stops), units)}, every step of it on foot.
        {!isOwner && ' The group’s owner can now choose the next journey.'}
      </Words>
      {isOwner && (
        <PillButton
          label="Choose the next journey"
          onPress={() => navigation.navigate('JourneyChoice', { nextFor })}
        />
      )}
    </Panel>
  );
}
