import {
  noticeKind,
  QUIET_FROM_HOUR,
  QUIET_UNTIL_HOUR,
  type NoticeKind,
} from '@amblekin/core/contracts/notices';
import { Page } from '../components/common/Page';
import { SettingSwitch } from '../components/common/SettingSwitch';
import { Words } from '../components/common/Words';
import { NotificationsPermission } from '../components/you/PermissionPanel';
import { useAccount, useMe } from '../context/AccountContext';

const kinds: Record<NoticeKind, [label: string, when: string]> = {
  friendRequest: ['Friend requests', 'someone wants to be friends'],
  groupInvite: ['Group invites', 'someone invites you to a group'],
  friendWalking: ['Friend walking', 'a friend or group-mate sets out'],
  someoneJoined: ['Someone joined', 'someone joins your walk'],
  cheer: ['Cheers', 'a partner cheers you on'],
  townReached: ['Town reached', 'a group reaches a town'],
  journeyCompleted: ['Journey completed', 'a group completes its journey'],
  weekInLines: ['Week in lines', 'Monday’s picture is ready'],
};

export function NotificationsScreen() {
  const { profile } = useAccount();
  const { mutedNotices } = useMe();
  const set = (kind: NoticeKind, on: boolean) =>
    profile.change(me => ({
      mutedNotices: [...me.mutedNotices.filter(other => other !== kind), ...(on ? [] : [kind])],
    }));
  return (
    <Page title="Notifications">
      <NotificationsPermission hideWhenGranted />
      <Words kind="supporting" centred>
        Quiet hours are {QUIET_FROM_HOUR}:00 to {QUIET_UNTIL_HOUR}:00. Unless you’re in the app,
        “friend walking” is dropped then and the rest wait for morning.
      </Words>
      {noticeKind.options.map(kind => {
        const [label, when] = kinds[kind];
        return (
          <SettingSwitch
            key={kind}
            label={label}
            on={!mutedNotices.includes(kind)}
            says={{ on: `You’re *told* when ${when}.`, off: `You’re *not told* when ${when}.` }}
            onChange={on => set(kind, on)}
          />
        );
      })}
    </Page>
  );
}
