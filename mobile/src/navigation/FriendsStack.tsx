import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AddFriendScreen } from '../screens/AddFriendScreen';
import { FriendsScreen } from '../screens/FriendsScreen';
import type { FriendsParams } from './params/friends';
import { stackOptions } from './stackOptions';

const Stack = createNativeStackNavigator<FriendsParams>();

export function FriendsStack() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="FriendsHome" component={FriendsScreen} />
      <Stack.Screen name="AddFriend" component={AddFriendScreen} />
    </Stack.Navigator>
  );
}
