import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { MOTION_MS } from '../styles/tokens';

/** How much of a line to show as it draws itself in, from 0 to 1. */
export function useDrawIn(delayMs = 0): number {
  const still = useReducedMotion();
  const [share, setShare] = useState(0);

  useEffect(() => {
    if (still) return;
    const startMs = Date.now() + delayMs;
    let frame = requestAnimationFrame(function advance() {
      const reached = Math.min(1, Math.max(0, (Date.now() - startMs) / MOTION_MS));
      setShare(reached);
      if (reached < 1) frame = requestAnimationFrame(advance);
    });
    return () => cancelAnimationFrame(frame);
  }, [still, delayMs]);

  return still ? 1 : share;
}
