import { useMe } from '../../context/AccountContext';
import { SettingSwitch } from '../common/SettingSwitch';

export function PrivateWalkSwitch(props: { on: boolean; onChange: (on: boolean) => void }) {
  const { liveStepTiming } = useMe();
  return (
    <SettingSwitch
      {...props}
      label="Walk privately"
      says={{
        on: '*Nobody* sees this walk. Steps count at Finish.',
        off: liveStepTiming
          ? 'Friends and private groups *can join* you.'
          : 'Live timing is off, so others see steps *hourly*.',
      }}
    />
  );
}
