import { GROUP_SEARCH_MAX, type GroupPreview } from '@amblekin/core/contracts/groups';
import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { View } from 'react-native';
import { useUnits } from '../../context/ServicesContext';
import { usePublicGroups } from '../../hooks/groups';
import { useNavigator } from '../../hooks/useNavigator';
import { useTypingPause } from '../../hooks/useTypingPause';
import { gaps } from '../../styles/tokens';
import { pluralLabel } from '../../utils/labels';
import { TextButton } from '../common/Buttons';
import { Loaded, OfflineNote } from '../common/Loaded';
import { NothingYet } from '../common/NothingYet';
import { TextField } from '../common/TextField';
import { JourneyTile } from './JourneyTile';
import { lengthLabel } from './wording';

function PublicGroupTile({ id, name, memberCount, journey }: GroupPreview) {
  const navigation = useNavigator();
  const size = `${pluralLabel(memberCount, 'member')} · ${lengthLabel(journey.stops, useUnits())}`;
  return (
    <View style={{ paddingBottom: gaps.m }}>
      <JourneyTile
        title={name}
        captions={[journey.title, size]}
        stops={journey.stops}
        onPress={() => navigation.navigate('GroupDetail', { groupId: id })}
      />
    </View>
  );
}

export function Discover() {
  const navigation = useNavigator();
  const [typed, setTyped] = useState('');
  const words = useTypingPause(typed.trim());
  const found = usePublicGroups(words);
  const showMore = () => found.fetchNextPage({ cancelRefetch: false });
  return (
    <>
      <TextField
        label="Search public groups"
        value={typed}
        onChangeText={setTyped}
        maxLength={GROUP_SEARCH_MAX}
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="search"
      />
      {!found.isPlaceholderData && <OfflineNote query={found} />}
      <FlashList
        key={words}
        data={found.data}
        keyExtractor={group => group.id}
        renderItem={({ item }) => <PublicGroupTile {...item} />}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingTop: gaps.xs }}
        onEndReached={() => found.hasNextPage && void showMore()}
        ListFooterComponent={
          found.hasNextPage ? <TextButton label="Show more" onPress={showMore} /> : null
        }
        ListEmptyComponent={
          <Loaded query={found}>
            {() => (
              <NothingYet
                title={words ? 'No group by that name' : 'No groups to discover'}
                hint="Public groups that you have not joined show here."
                action={{
                  label: 'Create a group',
                  onPress: () => navigation.navigate('GroupCreate'),
                }}
              />
            )}
          </Loaded>
        }
      />
    </>
  );
}
