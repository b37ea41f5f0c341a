import { useState } from 'react';
import { useAccount, useMe } from '../../context/AccountContext';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { SettingSwitch } from '../common/SettingSwitch';
import { ShapeSharingSheet } from './ShapeSharingSheet';

export function ShapeSharingSwitches() {
  const { profile } = useAccount();
  const me = useMe();
  const [turning, setTurning] = useState<'on' | 'off'>();
  const close = () => setTurning(undefined);
  return (
    <>
      <SettingSwitch
        label="Share route shapes"
        on={me.shareRouteShape}
        onChange={on => setTurning(on ? 'on' : 'off')}
        says={{
          on: 'Walks together, links and week in lines show *the shape only*: no map, no coordinates.',
          off: '*Nobody else* sees the shapes of your routes.',
        }}
      />
      <SettingSwitch
        label="Hide start and finish"
        on={me.hideStartAndFinish}
        onChange={hideStartAndFinish => profile.change({ hideStartAndFinish })}
        says={{
          on: 'The ends of each shared shape are *trimmed*.',
          off: 'Shapes that you share from now on show *the whole route*, from door to door.',
        }}
      />
      {turning === 'on' && <ShapeSharingSheet onClose={close} />}
      {turning === 'off' && (
        <ConfirmSheet
          destructive
          title="Stop sharing shapes?"
          message="Every shape you have shared is removed from partners and groups, and your walk links stop working for good. Your own walks and their art stay on this phone."
          confirmLabel="Turn off"
          onConfirm={() => profile.change({ shareRouteShape: false })}
          onClose={close}
        />
      )}
    </>
  );
}
