import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { FriendsParams } from './friends';
import type { TodayParams } from './today';
import type { WalkParams } from './walk';

export type TabParams = {
  Today: NavigatorScreenParams<TodayParams> | undefined;
  Friends: NavigatorScreenParams<FriendsParams> | undefined;
  Walk: NavigatorScreenParams<WalkParams> | undefined;
};

export type RootParams = {
  Onboarding: undefined;
  Home: NavigatorScreenParams<TabParams> | undefined;
};

type AllParams = RootParams & TabParams & TodayParams & FriendsParams & WalkParams;

/** Reaches its own stack's screens by name, and those of another tab through that tab. */
export type Navigator = NativeStackNavigationProp<AllParams>;

export interface ScreenProps<Name extends keyof AllParams> {
  navigation: Navigator;
  route: RouteProp<AllParams, Name>;
}
