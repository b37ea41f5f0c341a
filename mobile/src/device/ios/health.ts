import { deviceNoon } from '@amblekin/core/rules/days';
import type { Spec } from '../../../specs/NativeAmblekinHealth';
import type { HealthStore } from '../health';
import type { Workouts } from '../workouts';

type Method<Result> = (options: object, done: (error: unknown, result: Result) => void) => void;

export interface HealthKitModule {
  initHealthKit: Method<unknown>;
  getStepCount: Method<{ value: number }>;
  getDistanceWalkingRunning: Method<{ value: number }>;
}

const permissions = {
  read: ['StepCount', 'DistanceWalkingRunning'],
  write: ['Workout', 'WorkoutRoute', 'DistanceWalkingRunning'],
};

const ask = <Result>(method: Method<Result>, options: object) =>
  new Promise<Result>((resolve, reject) =>
    method(options, (cause, result) =>
      cause ? reject(new Error('Health did not answer', { cause })) : resolve(result),
    ),
  );

export const iosHealth = (kit: HealthKitModule, native: Spec): HealthStore => ({
  wasAsked: () => native.wasAsked(),
  stepsBetween: (fromMs, toMs) => native.stepsBetween(fromMs, toMs),
  async requestAccess() {
    await ask(kit.initHealthKit, { permissions });
    native.observeSteps();
  },
  async readDay(date) {
    const day = { date: deviceNoon(date).toISOString() };
    const [steps, distance] = await Promise.all([
      ask(kit.getStepCount, day),
      ask(kit.getDistanceWalkingRunning, day),
    ]);
    return { steps: steps.value, distanceM: distance.value };
  },
  onWake(work) {
    const subscription = native.onWake(async wakeId => {
      await Promise.allSettled([work()]);
      native.finishWake(wakeId);
    });
    native.startWakes();
    return () => subscription.remove();
  },
});

export const iosWorkouts = (native: Spec): Workouts => ({
  save: workout => native.saveWorkout(JSON.stringify(workout)),
  remove: walkId => native.deleteWorkout(walkId),
});
