import { shapePath, type ShapePoint } from '@amblekin/core/rules/routeArt';
import { View, type DimensionValue } from 'react-native';
import Svg, { Path } from 'react-native-svg';

interface ShapeDrawingProps {
  points: ShapePoint[];
  /** One sentence for someone who cannot see it. */
  label: string;
  colour: string;
  size: DimensionValue;
  /** In thousandths of the drawing's side. */
  lineWidth?: number;
}

/** A bare route line in a square. */
export function ShapeDrawing({ points, label, colour, size, lineWidth = 20 }: ShapeDrawingProps) {
  return (
    <View accessible role="img" aria-label={label} style={{ width: size, aspectRatio: 1 }}>
      <Svg width="100%" height="100%" viewBox="-80 -80 1160 1160">
        <Path
          d={shapePath(points, 1000)}
          fill="none"
          stroke={colour}
          strokeWidth={lineWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
