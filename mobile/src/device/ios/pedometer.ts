import type { Spec } from '../../../specs/NativeAmblekinPedometer';
import type { Access } from '../access';
import type { Pedometer } from '../pedometer';

export function iosPedometer(native: Spec): Pedometer {
  const access = () => native.access() as Promise<Access>;
  return {
    access,
    requestAccess: () => native.stepsBetween(Date.now() - 1000, Date.now()).then(access, access),
    stepsBetween: (fromMs, toMs) => native.stepsBetween(fromMs, toMs),
    watch(fromMs, onSteps) {
      const subscription = native.onSteps(
        reading => void (reading.fromMs === fromMs && onSteps(reading.steps)),
      );
      native.startUpdates(fromMs);
      return () => {
        subscription.remove();
        native.stopUpdates();
      };
    },
  };
}
