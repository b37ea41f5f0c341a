import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { FriendsParams } from './friends';
import type { GroupsParams } from './groups';
import type { TodayParams } from './today';
import type { WalkParams } from './walk';
import type { YouParams } from './you';

export type TabParams = {
  Today: NavigatorScreenParams<TodayParams> | undefined;
  Friends: NavigatorScreenParams<FriendsParams> | undefined;
  Walk: NavigatorScreenParams<WalkParams> | undefined;
  Groups: NavigatorScreenParams<GroupsParams> | undefined;
  You: NavigatorScreenParams<YouParams> | undefined;
};

export type RootParams = {
  Onboarding: undefined;
  Home: NavigatorScreenParams<TabParams> | undefined;
  Invite: { code: string };
  JoinWalk: { userId: string };
};

type AllParams = RootParams &
  TabParams &
  TodayParams &
  FriendsParams &
  WalkParams &
  GroupsParams &
  YouParams;

/** Reaches its own stack's screens by name, and those of another tab through that tab. */
export type Navigator = NativeStackNavigationProp<AllParams>;

export interface ScreenProps<Name extends keyof AllParams> {
  navigation: Navigator;
  route: RouteProp<AllParams, Name>;
}
