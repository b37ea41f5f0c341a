import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  wasAsked(): Promise<boolean>;
  stepsBetween(fromMs: number, toMs: number): Promise<number>;
  saveWorkout(
    workoutJson: string,
  ): Promise<{ workoutSaved: boolean; routeSaved: boolean; distanceSaved: boolean }>;
  deleteWorkout(walkId: string): Promise<void>;
  /** Wakes are held back until this says that a listener is in place. */
  startWakes(): void;
  finishWake(wakeId: string): void;
  readonly onWake: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AmblekinHealth');
