import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AboutScreen } from '../screens/AboutScreen';
import { BlockedPeopleScreen } from '../screens/BlockedPeopleScreen';
import { DisplayNameScreen } from '../screens/DisplayNameScreen';
import { FeedbackScreen } from '../screens/FeedbackScreen';
import { HomeAreaScreen } from '../screens/HomeAreaScreen';
import { NotificationsScreen } from '../screens/NotificationsScreen';
import { PermissionsScreen } from '../screens/PermissionsScreen';
import { PrivacyScreen } from '../screens/PrivacyScreen';
import { YouScreen } from '../screens/YouScreen';
import type { YouParams } from './params/you';
import { stackOptions } from './stackOptions';

const Stack = createNativeStackNavigator<YouParams>();

export function YouStack() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="YouHome" component={YouScreen} />
      <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
      <Stack.Screen name="HomeArea" component={HomeAreaScreen} />
      <Stack.Screen name="Permissions" component={PermissionsScreen} />
      <Stack.Screen name="Privacy" component={PrivacyScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="BlockedPeople" component={BlockedPeopleScreen} />
      <Stack.Screen name="Feedback" component={FeedbackScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
