import type { StopListening } from './access';

/** Reads reject when the answer is unknown, as on a locked phone. A denial looks like no samples. */
export interface HealthStore {
  wasAsked(): Promise<boolean>;
  requestAccess(): Promise<void>;
  /** Health's merged totals for a local date, unrounded; 0 where there are no samples. */
  readDay(date: string): Promise<{ steps: number; distanceM: number }>;
  stepsBetween(fromMs: number, toMs: number): Promise<number>;
  /** The system wakes the app when steps change, and lets it sleep again once `work` settles. */
  onWake(work: () => Promise<void>): StopListening;
}
