import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { MOTION_MS } from '../../styles/tokens';
import { countLabel } from '../../utils/labels';
import { Words, type WordsProps } from './Words';

/** A number that runs up to each higher value. */
export function CountUp({ value, ...words }: WordsProps & { value: number }) {
  const still = useReducedMotion();
  const [reached, setReached] = useState(value);
  const previous = useRef(value);

  useEffect(() => {
    const [from, startMs] = [previous.current, Date.now()];
    previous.current = value;
    if (still || from === value) return;
    let frame = requestAnimationFrame(function advance() {
      const share = from > value ? 1 : Math.min(1, (Date.now() - startMs) / MOTION_MS);
      setReached(Math.round(from + (value - from) * share));
      if (share < 1) frame = requestAnimationFrame(advance);
    });
    return () => cancelAnimationFrame(frame);
  }, [value, still]);

  return <Words {...words}>{countLabel(still ? value : Math.min(reached, value))}</Words>;
}
