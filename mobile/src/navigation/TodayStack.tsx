import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { LeaderboardScreen } from '../screens/LeaderboardScreen';
import { TodayScreen } from '../screens/TodayScreen';
import type { TodayParams } from './params/today';
import { stackOptions } from './stackOptions';

const Stack = createNativeStackNavigator<TodayParams>();

export function TodayStack() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="TodayHome" component={TodayScreen} />
      <Stack.Screen name="Leaderboard" component={LeaderboardScreen} />
    </Stack.Navigator>
  );
}
