import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** unasked, granted, approximate or denied. */
  access(): Promise<string>;
  requestPrecision(purposeKey: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AmblekinLocation');
