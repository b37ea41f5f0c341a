import { useEffect, useState } from 'react';

// Long enough to skip most of a quick word, and too short to feel like waiting.
const PAUSE_MS = 150;

/** The text as it stood when typing last paused. */
export function useTypingPause(text: string) {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}
