import { useColorScheme, type StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '../context/ServicesContext';
import { dayTones, nightTones, type Tones } from './tokens';

export function useLook(): Tones {
  const system = useColorScheme();
  const chosen = useStore(useServices().preferences.state, preferences => preferences.appearance);
  return (chosen === 'system' ? system : chosen) === 'dark' ? nightTones : dayTones;
}

/** Builds a component's styles once for day and once for night, and returns the hook that picks. */
export function stylesFor<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (tones: Tones) => Styles,
) {
  const [day, night] = [build(dayTones), build(nightTones)];
  return function useStyles() {
    return useLook().isDark ? night : day;
  };
}
