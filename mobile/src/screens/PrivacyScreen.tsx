import { LegalLinks } from '../components/common/LegalLinks';
import { Page } from '../components/common/Page';
import { SettingSwitch } from '../components/common/SettingSwitch';
import { GroupPrivacy } from '../components/groups/GroupPrivacy';
import { ShapeSharingSwitches } from '../components/walk/ShapeSharingSwitches';
import { PublicBoardsSwitch } from '../components/you/PublicBoardsSwitch';
import { useAccount, useMe } from '../context/AccountContext';

export function PrivacyScreen() {
  const { profile } = useAccount();
  const me = useMe();
  return (
    <Page title="Privacy & sharing">
      <ShapeSharingSwitches />
      <SettingSwitch
        label="Live step timing"
        on={me.liveStepTiming}
        onChange={liveStepTiming => profile.change({ liveStepTiming })}
        says={{
          on: 'Friends and private groups see when you are out, and your steps rise *live*.',
          off: 'Others see your steps *hourly*, and not when you are out.',
        }}
      />
      <PublicBoardsSwitch />
      <SettingSwitch
        label="Findable by email"
        on={me.findableByEmail}
        onChange={findableByEmail => profile.change({ findableByEmail })}
        says={{
          on: me.hasEmail
            ? 'People with your Apple ID’s address in their contacts *can find you*.'
            : 'Apple has not shared your address with us, so contacts *still can’t find you*.',
          off: 'People *can’t find you* through their contacts.',
        }}
      />
      <GroupPrivacy />
      <LegalLinks />
    </Page>
  );
}
