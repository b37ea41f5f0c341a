import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { IconButton } from '../components/common/Buttons';
import { Chips } from '../components/common/Chips';
import { Page } from '../components/common/Page';
import { Discover } from '../components/groups/Discover';
import { MyGroups } from '../components/groups/MyGroups';
import { usePullToRefresh } from '../hooks/steps';
import type { ScreenProps } from '../navigation/params';

const lists = { mine: 'My groups', discover: 'Discover' };

export function GroupsScreen({ navigation }: ScreenProps<'GroupsHome'>) {
  const [list, setList] = useState<keyof typeof lists>('mine');
  return (
    <Page
      title="Groups"
      ownScroll={list === 'discover'}
      onRefresh={usePullToRefresh()}
      action={
        <IconButton icon={Plus} label="Create" onPress={() => navigation.navigate('GroupCreate')} />
      }
    >
      <Chips label="Which groups" options={lists} chosen={list} onChoose={setList} />
      {list === 'mine' ? <MyGroups /> : <Discover />}
    </Page>
  );
}
