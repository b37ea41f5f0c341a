import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  wasAsked(): Promise<boolean>;
  stepsBetween(fromMs: number, toMs: number): Promise<number>;
  saveWorkout(
    workoutJson: string,
  ): Promise<{ workoutSaved: boolean; routeSaved: boolean; distanceSaved: boolean }>;
  deleteWorkout(walkId: string): Promise<void>;
  /** Runs at each launch. An observer made before access was asked for is dead, so call it again. */
  observeSteps(): void;
  /** Wakes are held back until this says that a listener is in place. */
  startWakes(): void;
  finishWake(wakeId: string): void;
  readonly onWake: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AmblekinHealth');
