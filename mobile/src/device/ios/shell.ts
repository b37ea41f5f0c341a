import type { AppState, Linking } from 'react-native';
import type { Spec } from '../../../specs/NativeAmblekinShell';
import type { AppShell } from '../system';

export const iosShell = (
  appState: typeof AppState,
  linking: typeof Linking,
  native: Spec,
): AppShell => ({
  isInFront: () => appState.currentState === 'active',
  onFrontChange(listener) {
    const subscription = appState.addEventListener('change', state => listener(state === 'active'));
    return () => subscription.remove();
  },
  onLink(listener) {
    const subscription = native.onLink(listener);
    native.startLinks();
    return () => subscription.remove();
  },
  async openUrl(url) {
    await linking.openURL(url);
  },
  openSettings: () => linking.openSettings(),
});
