import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { GroupCreateScreen } from '../screens/GroupCreateScreen';
import { GroupDetailScreen } from '../screens/GroupDetailScreen';
import { GroupInvitesScreen } from '../screens/GroupInvitesScreen';
import { GroupJourneyScreen } from '../screens/GroupJourneyScreen';
import { GroupSettingsScreen } from '../screens/GroupSettingsScreen';
import { GroupsScreen } from '../screens/GroupsScreen';
import { JourneyChoiceScreen } from '../screens/JourneyChoiceScreen';
import { JourneyPlannerScreen } from '../screens/JourneyPlannerScreen';
import { WeekInLinesScreen } from '../screens/WeekInLinesScreen';
import type { GroupsParams } from './params/groups';
import { stackOptions } from './stackOptions';

const Stack = createNativeStackNavigator<GroupsParams>();

export function GroupsStack() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="GroupsHome" component={GroupsScreen} />
      <Stack.Screen name="GroupCreate" component={GroupCreateScreen} />
      <Stack.Screen name="JourneyChoice" component={JourneyChoiceScreen} />
      <Stack.Screen name="JourneyPlanner" component={JourneyPlannerScreen} />
      <Stack.Screen name="GroupDetail" component={GroupDetailScreen} />
      <Stack.Screen name="GroupJourney" component={GroupJourneyScreen} />
      <Stack.Screen name="GroupInvites" component={GroupInvitesScreen} />
      <Stack.Screen name="GroupSettings" component={GroupSettingsScreen} />
      <Stack.Screen name="WeekInLines" component={WeekInLinesScreen} />
    </Stack.Navigator>
  );
}
