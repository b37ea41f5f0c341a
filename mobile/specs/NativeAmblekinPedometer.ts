import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** unasked, granted or denied. */
  access(): Promise<string>;
  /** The first query raises the permission prompt. */
  stepsBetween(fromMs: number, toMs: number): Promise<number>;
  startUpdates(fromMs: number): void;
  stopUpdates(): void;
  readonly onSteps: CodegenTypes.EventEmitter<{ fromMs: number; steps: number }>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AmblekinPedometer');
