import Eye from 'lucide-react-native/icons/eye';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useMe } from '../../context/AccountContext';
import { useLook } from '../../styles/look';
import { Row } from '../common/Layout';
import { Panel } from '../common/Panel';
import { Words } from '../common/Words';

/** What a check sends, what is kept, and who can see it. */
export function PositionPromise() {
  const { accent } = useLook();
  const promises = [
    {
      Icon: ShieldCheck,
      text: 'Your position is rounded to about a block, sent once and not kept. Only the place names are saved.',
    },
    {
      Icon: Eye,
      text: useMe().publicBoards
        ? 'Others in your area will see your name and steps on its boards.'
        : 'Public boards are off, so you can read your area’s boards and won’t be on them.',
    },
  ];
  return (
    <Panel>
      {promises.map(({ Icon, text }) => (
        <Row key={text} style={{ alignItems: 'flex-start' }}>
          <Icon color={accent} size={20} />
          <Words kind="supporting" style={{ flex: 1 }}>
            {text}
          </Words>
        </Row>
      ))}
    </Panel>
  );
}
