import { useRef, useState } from 'react';
import { toastProblem } from '../lib/toast';

/** Runs what a person asked for: once at a time, busy while it lasts, and with a toast if it fails. */
export function useAction<Args extends unknown[]>(action: (...args: Args) => unknown) {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  function run(...args: Args) {
    if (running.current) return;
    const result = action(...args);
    if (!(result instanceof Promise)) return;
    running.current = true;
    setBusy(true);
    result.catch(toastProblem).finally(() => {
      running.current = false;
      setBusy(false);
    });
  }
  return { run, busy };
}
