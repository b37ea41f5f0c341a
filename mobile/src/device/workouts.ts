import type { Fix } from './location';

export interface Workout {
  /** Saving the same walk again replaces its workout. */
  walkId: string;
  startMs: number;
  endMs: number;
  pauses: { fromMs: number; toMs: number }[];
  distanceM: number;
  route: Fix[];
}

/** Workouts, routes and distance can each be refused on their own. */
interface WorkoutReceipt {
  workoutSaved: boolean;
  routeSaved: boolean;
  distanceSaved: boolean;
}

export interface Workouts {
  save(workout: Workout): Promise<WorkoutReceipt>;
  remove(walkId: string): Promise<void>;
}
