import type { WeekShape } from '@amblekin/core/contracts/weekInLines';
import { lineLength } from '@amblekin/core/rules/polyline';
import { shapePath } from '@amblekin/core/rules/routeArt';
import { coloursFor, weekSquares } from '@amblekin/core/rules/weekLayout';
import { useMemo, type Ref } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect, Text } from 'react-native-svg';
import { useAccount } from '../../context/AccountContext';
import { useDrawIn } from '../../hooks/useDrawIn';
import { useLook } from '../../styles/look';
import { corners, gaps, TITLE_FONT } from '../../styles/tokens';
import { pluralLabel } from '../../utils/labels';
import { Row } from '../common/Layout';
import { Words } from '../common/Words';

const [WIDTH, HEIGHT, MARGIN, CAPTION_HEIGHT] = [1000, 1300, 40, 130];

/** SVG text cannot wrap, so a long name shrinks. Small Latin letters are narrow; the rest may be square. */
function titleSize(title: string) {
  const ems = [...title].reduce((sum, letter) => sum + (/[a-z ]/.test(letter) ? 0.62 : 1), 0);
  return Math.min(50, (WIDTH - 2 * MARGIN) / ems);
}

interface WeekPictureProps {
  shapes: WeekShape[];
  title: string;
  dates: string;
  svgRef: Ref<Svg>;
}

function strokesOf(shapes: WeekShape[]) {
  const squares = weekSquares(
    shapes.length,
    WIDTH - 2 * MARGIN,
    HEIGHT - 2 * MARGIN - CAPTION_HEIGHT,
  );
  return shapes.map(({ id, ownerId, points }, index) => {
    const { x = 0, y = 0, side = 0 } = squares[index] ?? {};
    return {
      id,
      ownerId,
      length: lineLength(points) * side,
      d: shapePath(points, side),
      transform: `translate(${MARGIN + x} ${MARGIN + y})`,
      strokeWidth: Math.sqrt(side) / 2,
    };
  });
}

/** A week's walks as one picture, and under it whose colour is whose. The picture itself names nobody. */
export function WeekPicture({ shapes, title, dates, svgRef }: WeekPictureProps) {
  const [tones, drawn, { userId }] = [useLook(), useDrawIn(), useAccount()];
  const strokes = useMemo(() => strokesOf(shapes), [shapes]);
  const names = new Map(shapes.map(shape => [shape.ownerId, shape.displayName]));
  const colours = coloursFor([...names.keys()]);
  const caption = { x: WIDTH / 2, textAnchor: 'middle', fontFamily: TITLE_FONT } as const;
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={`${pluralLabel(shapes.length, 'walk')} of ${title}, ${dates}`}
        style={{ aspectRatio: WIDTH / HEIGHT, borderRadius: corners.block, overflow: 'hidden' }}
      >
        <Svg ref={svgRef} width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
          <Rect width={WIDTH} height={HEIGHT} fill={tones.canvas} />
          {strokes.map(({ id, ownerId, length, ...stroke }) => (
            <Path
              key={id}
              {...stroke}
              fill="none"
              stroke={colours.get(ownerId)}
              strokeLinecap="round"
              strokeLinejoin="round"
              strokeDasharray={drawn < 1 ? [length * drawn, length] : undefined}
            />
          ))}
          <Text {...caption} y={HEIGHT - 100} fontSize={titleSize(title)} fill={tones.onCanvas}>
            {title}
          </Text>
          <Text {...caption} y={HEIGHT - 48} fontSize={30} fill={tones.main}>
            {dates}
          </Text>
        </Svg>
      </View>
      <Row style={{ flexWrap: 'wrap', justifyContent: 'center', rowGap: gaps.xs }}>
        {[...names].map(([ownerId, name]) => (
          <Row key={ownerId} gap="xs" style={{ maxWidth: '100%' }}>
            <View
              style={{
                width: 10,
                height: 10,
                borderRadius: 5,
                backgroundColor: colours.get(ownerId),
              }}
            />
            <Words kind="supporting" tone="text" style={{ flexShrink: 1 }}>
              {ownerId === userId ? 'You' : name}
            </Words>
          </Row>
        ))}
      </Row>
    </>
  );
}
