import type { StopListening } from './access';

/** Carries the watch contract's messages as JSON. With no watch paired it is simply silent. */
export interface WatchLink {
  /** The watch gets the latest one whenever it is next in reach. */
  shareContext(json: string): void;
  onProgress(listener: (json: string) => void): StopListening;
  onWalkArrived(listener: () => void): StopListening;
  /** Finished walks wait on disk until they are removed, whether or not the app is running. */
  waitingWalkIds(owner: string): Promise<string[]>;
  readWalk(owner: string, walkId: string): Promise<string>;
  removeWalk(owner: string, walkId: string): Promise<void>;
  /** Every walk begun so far: waiting here, on its way, or still on the watch. */
  eraseWalks(owner: string): Promise<void>;
}
