import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { HistoryScreen } from '../screens/HistoryScreen';
import { WalkScreen } from '../screens/WalkScreen';
import { WalkSummaryScreen } from '../screens/WalkSummaryScreen';
import type { WalkParams } from './params/walk';
import { stackOptions } from './stackOptions';

const Stack = createNativeStackNavigator<WalkParams>();

export function WalkStack() {
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name="WalkHome" component={WalkScreen} />
      <Stack.Screen name="History" component={HistoryScreen} />
      <Stack.Screen name="WalkSummary" component={WalkSummaryScreen} />
    </Stack.Navigator>
  );
}
