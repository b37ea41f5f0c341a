import type { Stop } from '@amblekin/core/rules/journey';
import { outlineOf } from '@amblekin/core/rules/journeyMap';
import { View } from 'react-native';
import { useLook } from '../../styles/look';
import { Column, Row } from '../common/Layout';
import { Tile } from '../common/Panel';
import { Words } from '../common/Words';
import { ShapeDrawing } from '../walk/ShapeDrawing';

interface JourneyTileProps {
  title: string;
  captions: string[];
  stops: Stop[];
  onPress: () => unknown;
}

/** Words on the left, and a journey's bare line on the right. */
export function JourneyTile({ title, captions, stops, onPress }: JourneyTileProps) {
  const { accent } = useLook();
  return (
    <Tile label={[title, ...captions].join(', ')} onPress={onPress}>
      <Row>
        <Column fill style={{ gap: 2 }}>
          <Words kind="strong">{title}</Words>
          {captions.map(caption => (
            <Words key={caption} kind="caption">
              {caption}
            </Words>
          ))}
        </Column>
        <View aria-hidden>
          <ShapeDrawing
            points={outlineOf(stops)}
            label={title}
            colour={accent}
            size={60}
            lineWidth={50}
          />
        </View>
      </Row>
    </Tile>
  );
}
