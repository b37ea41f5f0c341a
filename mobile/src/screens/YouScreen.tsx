import Ban from 'lucide-react-native/icons/ban';
import Bell from 'lucide-react-native/icons/bell';
import Download from 'lucide-react-native/icons/download';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Shield from 'lucide-react-native/icons/shield';
import UserRound from 'lucide-react-native/icons/user-round';
import { nearestHomeName } from '../components/boards/scopes';
import { Avatar } from '../components/common/Avatar';
import { FactLine } from '../components/common/FactLine';
import { Column } from '../components/common/Layout';
import { Page } from '../components/common/Page';
import { RowsPanel } from '../components/common/Panel';
import { DisplayChoices } from '../components/you/DisplayChoices';
import { Leaving } from '../components/you/Leaving';
import { useMe } from '../context/AccountContext';
import { useExport } from '../hooks/profile';
import type { ScreenProps } from '../navigation/params';
import type { YouParams } from '../navigation/params/you';

export function YouScreen({ navigation }: ScreenProps<'YouHome'>) {
  const me = useMe();
  const opens = (screen: keyof YouParams) => () => navigation.navigate(screen);
  return (
    <Page title="You">
      <Column style={{ alignItems: 'center' }}>
        <Avatar person={{ userId: me.id, displayName: me.displayName }} size={72} />
      </Column>
      <RowsPanel>
        <FactLine
          icon={UserRound}
          label="Name"
          value={me.displayName}
          onPress={opens('DisplayName')}
        />
        <FactLine
          icon={MapPin}
          label="Home area"
          value={nearestHomeName(me) ?? 'Not set'}
          onPress={opens('HomeArea')}
        />
      </RowsPanel>
      <RowsPanel>
        <FactLine icon={Shield} label="Privacy & sharing" onPress={opens('Privacy')} />
        <FactLine icon={Bell} label="Notifications" onPress={opens('Notifications')} />
        <FactLine icon={KeyRound} label="Permissions" onPress={opens('Permissions')} />
        <FactLine icon={Ban} label="Blocked people" onPress={opens('BlockedPeople')} />
      </RowsPanel>
      <DisplayChoices />
      <RowsPanel>
        <FactLine icon={MessageCircle} label="Send feedback" onPress={opens('Feedback')} />
        <FactLine icon={Download} label="Export my data" onPress={useExport()} />
        <FactLine icon={Info} label="About" onPress={opens('About')} />
      </RowsPanel>
      <Leaving />
    </Page>
  );
}
