import { httpApi } from '../../../mobile/src/lib/httpApi';
import { getDevClock } from '../../contracts';
import { signal } from './signal';

const api = httpApi(location.origin);
let offsetMs = 0;

export const clockMoved = signal();

/** Follows the dev server's clock. Airplane mode does not stop a phone's clock, so it is not cut. */
export const clock = {
  now: () => Date.now() + offsetMs,
  async follow() {
    const reading = await api.send(getDevClock, {}).catch(() => null);
    if (!reading || reading.offsetMs === offsetMs) return;
    offsetMs = reading.offsetMs;
    clockMoved.emit();
  },
};
