import { useAccount, useMe } from '../../context/AccountContext';
import { nearestHomeName } from '../boards/scopes';
import { SettingSwitch } from '../common/SettingSwitch';

export function PublicBoardsSwitch() {
  const { profile } = useAccount();
  const me = useMe();
  const nearest = nearestHomeName(me);
  return (
    <SettingSwitch
      label="Public boards"
      on={me.publicBoards}
      says={{
        on: `Your name and steps are *public*, on ${nearest ? `the boards from ${nearest} up to the world` : 'the world board and those of any home area you set'}.`,
        off: 'You can read the public boards, and are *not on them*.',
      }}
      onChange={publicBoards => profile.change({ publicBoards })}
    />
  );
}
