import { useStore } from 'zustand';
import { useServices } from '../../context/ServicesContext';
import { SettingChoice } from './SettingChoice';

export function DisplayChoices() {
  const { preferences } = useServices();
  const chosen = useStore(preferences.state);
  return (
    <>
      <SettingChoice
        label="Units"
        options={{ km: 'Kilometres', mi: 'Miles' }}
        says={{ km: 'Distance and pace are in kilometres.', mi: 'Distance and pace are in miles.' }}
        chosen={chosen.units}
        onChoose={units => preferences.choose({ units })}
      />
      <SettingChoice
        label="Appearance"
        options={{ system: 'System', light: 'Light', dark: 'Dark' }}
        says={{
          system: 'Amblekin is light or dark along with your phone.',
          light: 'Amblekin is always light.',
          dark: 'Amblekin is always dark.',
        }}
        chosen={chosen.appearance}
        onChoose={appearance => preferences.choose({ appearance })}
      />
    </>
  );
}
