import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  shareContext(contextJson: string): void;
  waitingWalkIds(owner: string): Promise<string[]>;
  readWalk(owner: string, walkId: string): Promise<string>;
  removeWalk(owner: string, walkId: string): Promise<void>;
  eraseWalks(owner: string): Promise<void>;
  /** Nothing is emitted until this says that a listener is in place. */
  startEvents(): void;
  readonly onProgress: CodegenTypes.EventEmitter<string>;
  /** Carries the id of a walk that is now in the inbox. */
  readonly onWalkArrived: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AmblekinWatch');
