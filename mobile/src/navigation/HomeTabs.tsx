import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Footprints from 'lucide-react-native/icons/footprints';
import MapIcon from 'lucide-react-native/icons/map';
import Sun from 'lucide-react-native/icons/sun';
import Users from 'lucide-react-native/icons/users';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WalkUnderWayBar } from '../components/walk/WalkUnderWayBar';
import { useLook } from '../styles/look';
import { FriendsStack } from './FriendsStack';
import { GroupsStack } from './GroupsStack';
import type { TabParams } from './params';
import { TodayStack } from './TodayStack';
import { WalkStack } from './WalkStack';
import { YouStack } from './YouStack';

const Tabs = createBottomTabNavigator<TabParams>();
const BAR_HEIGHT = 58;

const tabs = [
  { name: 'Today', Icon: Sun, stack: TodayStack },
  { name: 'Friends', Icon: Users, stack: FriendsStack },
  { name: 'Walk', Icon: Footprints, stack: WalkStack },
  { name: 'Groups', Icon: MapIcon, stack: GroupsStack },
  { name: 'You', Icon: CircleUser, stack: YouStack },
] as const;

function TabBar(props: BottomTabBarProps) {
  const isOnWalkTab = props.state.routes[props.state.index]?.name === 'Walk';
  return (
    <>
      {!isOnWalkTab && (
        <WalkUnderWayBar
          onPress={() => props.navigation.navigate('Walk', { screen: 'WalkHome', pop: true })}
        />
      )}
      <BottomTabBar {...props} />
    </>
  );
}

export function HomeTabs() {
  const tones = useLook();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tabs.Navigator
      tabBar={props => <TabBar {...props} />}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: tones.quiet,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: BAR_HEIGHT + bottom, paddingTop: 2 },
      }}
    >
      {tabs.map(({ name, Icon, stack }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={stack}
          options={{
            tabBarLabelStyle: { fontFamily: 'System', fontSize: 11 },
            tabBarIcon: ({ color, focused }) => (
              <Icon color={color} size={24} strokeWidth={focused ? 2.5 : 1.75} />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
