import type { ArtStyle } from '@amblekin/core/contracts/shapes';
import { ART_SIDE, artMarks } from '@amblekin/core/rules/artStyles';
import type { ShapePoint } from '@amblekin/core/rules/routeArt';
import { memo, type Ref } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import { useDrawIn } from '../../hooks/useDrawIn';
import { corners } from '../../styles/tokens';

interface RouteArtProps {
  points: ShapePoint[];
  artStyle: ArtStyle;
  /** One sentence for someone who cannot see it. */
  label: string;
  maxSide?: number;
  /** Holds the line back until its screen or sheet has slid into place. */
  delayMs?: number;
  svgRef?: Ref<Svg>;
}

/** A route as a square picture, which draws itself in. */
export const RouteArt = memo(function RouteArt({
  points,
  artStyle,
  label,
  maxSide,
  delayMs,
  svgRef,
}: RouteArtProps) {
  const marks = artMarks(artStyle, points, useDrawIn(delayMs));
  return (
    <View accessible role="img" aria-label={label} style={[FRAME, { maxWidth: maxSide }]}>
      <View style={{ aspectRatio: 1 }}>
        <Svg ref={svgRef} width="100%" height="100%" viewBox={`0 0 ${ART_SIDE} ${ART_SIDE}`}>
          <G strokeLinecap="round" strokeLinejoin="round">
            {marks.map((mark, index) => (
              <Path key={index} {...mark} />
            ))}
          </G>
        </Svg>
      </View>
    </View>
  );
});

const FRAME = {
  width: '100%',
  alignSelf: 'center',
  borderRadius: corners.panel,
  overflow: 'hidden',
} as const;
