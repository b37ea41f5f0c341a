import type { HealthStore } from '../../../mobile/src/device/health';
import type { Workouts } from '../../../mobile/src/device/workouts';
import { hardware, whenUnlocked } from './hardware';
import { legs } from './legs';
import { signal } from './signal';
import { askPermission } from './systemDialog';

const isAllowed = () => ['granted', 'noRoutes'].includes(hardware.getState().health);

export const stepsChanged = signal();

export const health: HealthStore = {
  wasAsked: () => Promise.resolve(hardware.getState().health !== 'unasked'),
  requestAccess: async () => void (await askPermission('health')),
  readDay: date =>
    whenUnlocked(
      () => (isAllowed() && hardware.getState().healthDays?.[date]) || { steps: 0, distanceM: 0 },
    ),
  stepsBetween: (fromMs, toMs) =>
    whenUnlocked(() => (isAllowed() ? legs.stepsBetween(fromMs, toMs) : 0)),
  onWake: stepsChanged.listen,
};

const otherThan = (walkId: string) =>
  hardware.getState().workouts.filter(workout => workout.walkId !== walkId);

export const workouts: Workouts = {
  save({ route, ...workout }) {
    const routeSaved = hardware.getState().health === 'granted' && route.length > 0;
    if (isAllowed())
      hardware.setState({
        workouts: [
          ...otherThan(workout.walkId),
          { ...workout, routePoints: routeSaved ? route.length : 0 },
        ],
      });
    return Promise.resolve({ workoutSaved: isAllowed(), distanceSaved: isAllowed(), routeSaved });
  },
  remove: walkId => Promise.resolve(void hardware.setState({ workouts: otherThan(walkId) })),
};
