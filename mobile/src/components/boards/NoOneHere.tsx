import { useNavigator } from '../../hooks/useNavigator';
import { NothingYet } from '../common/NothingYet';

export function NoOneHere() {
  const navigation = useNavigator();
  return (
    <NothingYet
      title="No one here yet, invite friends"
      hint="Compare steps with them, and join their walks from anywhere."
      action={{
        label: 'Invite friends',
        onPress: () => navigation.navigate('Friends', { screen: 'AddFriend', initial: false }),
      }}
    />
  );
}
