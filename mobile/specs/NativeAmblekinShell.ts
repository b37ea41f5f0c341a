import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** The server's address, from the build's settings. */
  serverUrl(): string;
  /** The link that launched the app is held back until this says that a listener is in place. */
  startLinks(): void;
  readonly onLink: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AmblekinShell');
