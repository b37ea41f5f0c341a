/** A list of listeners, for the stand-ins' events. */
export function signal<Args extends unknown[] = []>() {
  const listeners = new Set<(...args: Args) => unknown>();
  return {
    listen: (listener: (...args: Args) => unknown) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (...args: Args) => [...listeners].map(listener => listener(...args)),
    isHeard: () => listeners.size > 0,
  };
}
