import type { Invite } from '@amblekin/core/contracts/invites';
import { deviceDate } from '@amblekin/core/rules/days';
import { inviteCodeLabel } from '@amblekin/core/rules/inviteCode';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useDevice } from '../../context/ServicesContext';
import { toastNews } from '../../lib/toast';
import { corners, dayTones, gaps } from '../../styles/tokens';
import { dayLabel } from '../../utils/labels';
import { ButtonPair, PillButton } from '../common/Buttons';
import { Column } from '../common/Layout';
import { Panel } from '../common/Panel';
import { Words } from '../common/Words';

// Cameras read dark on light best, so the code keeps its day colours at night.
const QR_MOUNT = {
  alignSelf: 'center',
  padding: gaps.m,
  borderRadius: corners.panel,
  backgroundColor: dayTones.page,
} as const;

/** One invite in its three forms: a QR code, a code to type and a link. */
export function InvitePanel({ invite, message }: { invite: Invite; message: string }) {
  const { sharing } = useDevice();
  function copy() {
    sharing.copy(invite.url);
    toastNews('Link copied');
  }
  return (
    <Panel>
      <View
        accessible
        role="img"
        aria-label="QR code of the invite link, for a phone’s camera"
        style={QR_MOUNT}
      >
        <QRCode value={invite.url} size={132} color={dayTones.canvas} />
      </View>
      <Column>
        <Words kind="figure" centred selectable style={{ letterSpacing: 2 }}>
          {inviteCodeLabel(invite.code)}
        </Words>
        <Words kind="caption" centred>
          Works until {dayLabel(deviceDate(Date.parse(invite.expiresAt)))}
        </Words>
      </Column>
      <ButtonPair>
        <PillButton label="Share link" onPress={() => sharing.shareLink(invite.url, message)} />
        <PillButton kind="outline" label="Copy link" onPress={copy} />
      </ButtonPair>
    </Panel>
  );
}
