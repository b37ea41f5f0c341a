import { FlashList } from '@shopify/flash-list';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { Loaded } from '../components/common/Loaded';
import { NothingYet } from '../components/common/NothingYet';
import { Page } from '../components/common/Page';
import { UnreadableWalks } from '../components/walk/UnreadableWalks';
import { WalkNote } from '../components/walk/WalkNote';
import { WalkTile } from '../components/walk/WalkTile';
import { WeekHeading } from '../components/walk/WeekHeading';
import { byWeek, type WeekOfWalks } from '../components/walk/weeks';
import { useWalkHistory } from '../hooks/walks';
import type { ScreenProps } from '../navigation/params';
import type { FinishedWalk } from '../offline/storedWalk';
import { gaps } from '../styles/tokens';

type Entry = WeekOfWalks | FinishedWalk;

const renderEntry = ({ item }: { item: Entry }) => (
  <View style={{ paddingBottom: gaps.m }}>
    {'walks' in item ? <WeekHeading week={item} /> : <WalkTile walk={item} />}
  </View>
);

export function HistoryScreen({ navigation }: ScreenProps<'History'>) {
  const history = useWalkHistory();
  const pages = history.data?.pages ?? [];
  const unreadableIds = pages.flatMap(page => page.unreadableIds);
  const weeks = byWeek(pages.flatMap(page => page.walks));

  const cutShort = (
    <WalkNote
      icon={TriangleAlert}
      action={{ label: 'Retry', onPress: () => history.fetchNextPage() }}
    >
      Earlier walks didn’t load.
    </WalkNote>
  );
  const none = (
    <NothingYet
      title="No walks yet"
      hint="Each walk you finish is kept here, with its drawing."
      action={{ label: 'Take a walk', onPress: () => navigation.goBack() }}
    />
  );
  return (
    <Page title="History" ownScroll>
      {unreadableIds.length > 0 && <UnreadableWalks walkIds={unreadableIds} />}
      <Loaded query={history}>
        {() => (
          <FlashList<Entry>
            data={weeks.flatMap(week => [week, ...week.walks])}
            renderItem={renderEntry}
            keyExtractor={entry => ('walks' in entry ? entry.monday : entry.id)}
            getItemType={entry => ('walks' in entry ? 'week' : 'walk')}
            // Left on, a walk that arrives from the watch would be added out of sight.
            maintainVisibleContentPosition={{ disabled: true }}
            ListEmptyComponent={unreadableIds.length ? null : none}
            ListFooterComponent={history.isFetchNextPageError ? cutShort : null}
            onEndReached={() => void history.fetchNextPage({ cancelRefetch: false })}
            onEndReachedThreshold={1}
          />
        )}
      </Loaded>
    </Page>
  );
}
