import type { Locator } from '../../../mobile/src/device/location';
import type { Pedometer } from '../../../mobile/src/device/pedometer';
import { hardware, type Hardware } from './hardware';
import { legs } from './legs';
import { askPermission } from './systemDialog';

const hasMotion = () => hardware.getState().motion === 'granted';
const hasFix = () => hardware.getState().location === 'granted';
// Only location updates keep a locked phone's app awake.
const isAwake = () =>
  !hardware.getState().locked || !['unasked', 'denied'].includes(hardware.getState().location);
const accessOf = (location: Hardware['location']) =>
  location === 'noSignal' ? 'granted' : location;

export const pedometer: Pedometer = {
  access: () => Promise.resolve(hardware.getState().motion),
  requestAccess: () => askPermission('motion'),
  watch: (fromMs, onSteps) =>
    legs.eachSecond(fix => hasMotion() && isAwake() && onSteps(legs.stepsBetween(fromMs, fix.t))),
  stepsBetween: (fromMs, toMs) =>
    hasMotion()
      ? Promise.resolve(legs.stepsBetween(fromMs, toMs))
      : Promise.reject(new Error('No motion access')),
};

export const locator: Locator = {
  access: () => Promise.resolve(accessOf(hardware.getState().location)),
  requestAccess: () => askPermission('location').then(accessOf),
  currentFix: () =>
    Promise.resolve(
      hasFix() ? { ...legs.position(), t: legs.sensorClock.now(), accuracyM: 5 } : null,
    ),
  watch: onFix => legs.eachSecond(fix => hasFix() && onFix(fix)),
};
