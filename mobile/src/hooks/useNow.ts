import { SECOND_MS } from '@amblekin/core/rules/days';
import { useSyncExternalStore } from 'react';
import { useDevice } from '../context/ServicesContext';

const TICK_MS = 10 * SECOND_MS;

// One timer serves every "ago" on screen.
const listeners = new Set<() => void>();
let ticker: ReturnType<typeof setInterval> | undefined;

function subscribe(listener: () => void) {
  if (!listeners.size) ticker = setInterval(() => listeners.forEach(tell => tell()), TICK_MS);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (!listeners.size) clearInterval(ticker);
  };
}

/** The time in epoch milliseconds, coarse enough for labels that count minutes. */
export function useNow(): number {
  const { clock } = useDevice();
  return useSyncExternalStore(subscribe, () => Math.floor(clock.now() / TICK_MS) * TICK_MS);
}
