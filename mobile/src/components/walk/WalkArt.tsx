import { useWindowDimensions, View } from 'react-native';
import { useAccount } from '../../context/AccountContext';
import { useWalkDrawing } from '../../hooks/walks';
import type { FinishedWalk } from '../../offline/storedWalk';
import { MOTION_MS } from '../../styles/tokens';
import { Chips } from '../common/Chips';
import { Column } from '../common/Layout';
import { RouteArt } from './RouteArt';

const styleNames = { night: 'Night', paper: 'Paper', tide: 'Tide', dots: 'Dots' };
// Leaves the figures in view on a short phone.
const MAX_SHARE_OF_HEIGHT = 0.43;

/** The walker's own drawing, north up and whole, with the choice of its style. */
export function WalkArt({ walk }: { walk: FinishedWalk }) {
  const { walks } = useAccount();
  const points = useWalkDrawing(walk);
  const maxWidth = useWindowDimensions().height * MAX_SHARE_OF_HEIGHT;
  return (
    <Column gap="xs">
      <View style={{ width: '100%', maxWidth, alignSelf: 'center' }}>
        {points ? (
          <RouteArt
            points={points}
            artStyle={walk.artStyle}
            label={`Route art of this walk, in the ${styleNames[walk.artStyle]} style`}
            delayMs={MOTION_MS}
          />
        ) : (
          <View style={{ aspectRatio: 1 }} />
        )}
      </View>
      <Chips
        label="Art style"
        options={styleNames}
        chosen={walk.artStyle}
        onChoose={chosen => walks.chooseStyle(walk.id, chosen)}
      />
    </Column>
  );
}
