import type { NavigationContainerRef } from '@react-navigation/native';
import type { RootParams, TabParams } from './params';

/** Opens the screen that an invite's or a notice's path names. */
export function followPath(navigation: NavigationContainerRef<RootParams>, path: string) {
  const [, section, id, page] = path.split('/');
  const openTab = (tab: RootParams['Home']) => navigation.navigate('Home', tab, { pop: true });
  const openGroups = (params: TabParams['Groups']) => openTab({ screen: 'Groups', params });

  if (section === 'i' && id) navigation.navigate('Invite', { code: id });
  else if (section === 'join' && id) navigation.navigate('JoinWalk', { userId: id });
  else if (section === 'friends')
    openTab({ screen: 'Friends', params: { screen: 'FriendsHome', pop: true } });
  else if (section === 'walk')
    openTab({ screen: 'Walk', params: { screen: 'WalkHome', pop: true } });
  else if (section === 'groups' && id)
    openGroups({
      screen: page ? 'WeekInLines' : 'GroupDetail',
      params: { groupId: id },
      initial: false,
    });
  else if (section === 'groups') openGroups({ screen: 'GroupsHome', pop: true });
}
