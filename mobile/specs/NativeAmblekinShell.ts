import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** The server's address, from the build's settings. */
  serverUrl(): string;
  /** The link that launched the app, once. */
  takeInitialLink(): Promise<string | null>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AmblekinShell');
