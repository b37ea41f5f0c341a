import { exampleShape } from '@amblekin/core/rules/exampleShape';
import { useWindowDimensions } from 'react-native';
import { useNavigator } from '../../hooks/useNavigator';
import { useWalkHistory } from '../../hooks/walks';
import type { FinishedWalk } from '../../offline/storedWalk';
import { stylesFor } from '../../styles/look';
import { corners, gaps } from '../../styles/tokens';
import { TextButton } from '../common/Buttons';
import { Column } from '../common/Layout';
import { Loaded } from '../common/Loaded';
import { Words } from '../common/Words';
import { RouteArt } from './RouteArt';
import { WalkTile } from './WalkTile';
import { WeekHeading } from './WeekHeading';
import { byWeek } from './weeks';

// From the top of the pile down. Each shows an example until there is a walk to take its place.
const PILE = [
  { artStyle: 'night', lean: 0, points: exampleShape },
  { artStyle: 'paper', lean: 1, points: exampleShape.map(({ x, y }) => ({ x: y, y: x })) },
  { artStyle: 'tide', lean: -1, points: exampleShape.map(({ x, y }) => ({ x, y: 1 - y })) },
] as const;

/** The latest drawings, fanned out like prints on a table. */
function Prints({ walks }: { walks: FinishedWalk[] }) {
  const styles = useStyles();
  const { width, height } = useWindowDimensions();
  const side = Math.min(width * 0.5, height * 0.23);
  return (
    <Column aria-hidden style={[styles.table, { height: side + gaps.l }]}>
      {PILE.map(({ lean, artStyle, points }, index) => {
        const own = walks[index % walks.length]?.thumbnail;
        const transform = [
          { translateX: lean * side * 0.44 },
          { translateY: Math.abs(lean) * gaps.s },
          { rotate: `${lean * 10}deg` },
          { scale: lean ? 0.78 : 1 },
        ];
        return (
          <Column key={lean} style={[styles.print, { width: side, height: side, transform }]}>
            <RouteArt points={own ?? points} artStyle={artStyle} label="A walk" />
          </Column>
        );
      }).reverse()}
    </Column>
  );
}

/** The Walk tab between walks. */
export function RecentWalks() {
  const styles = useStyles();
  const navigation = useNavigator();
  const history = useWalkHistory();
  const walks = history.data?.pages[0]?.walks ?? [];
  const [[latest], [week]] = [walks, byWeek(walks)];
  return (
    <Loaded query={history}>
      {() => (
        <>
          <Column gap="s" style={styles.welcome}>
            <Prints walks={walks.filter(walk => walk.thumbnail)} />
            <Words kind="heading" centred>
              Every walk draws a line
            </Words>
            {!latest && (
              <Words kind="supporting" centred>
                Your route becomes a drawing to keep.
              </Words>
            )}
          </Column>
          {latest && week && (
            <Column gap="s">
              <WeekHeading week={week} />
              <WalkTile walk={latest} />
              <TextButton label="All walks" onPress={() => navigation.navigate('History')} />
            </Column>
          )}
        </>
      )}
    </Loaded>
  );
}

const useStyles = stylesFor(tones => ({
  welcome: { flexGrow: 1, justifyContent: 'center' },
  table: { alignItems: 'center', justifyContent: 'center', marginBottom: gaps.s },
  print: {
    position: 'absolute',
    padding: gaps.xs,
    borderRadius: corners.block,
    backgroundColor: tones.isDark ? tones.divider : tones.page,
    boxShadow: '0 4px 14px rgba(0, 0, 0, 0.22)',
  },
}));
