import { clearHome, pickHome, putHome, type HomeChoice } from '@amblekin/core/contracts/places';
import { getBoard, getStandings } from '@amblekin/core/contracts/rankings';
import type { User } from '@amblekin/core/contracts/me';
import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useAccount } from '../context/AccountContext';
import { answersOf, queryFor } from '../lib/queries';
import { homeFix, setbackFor, type Setback } from '../services/homeFix';

export const LOCAL_SCOPES = ['city', 'county', 'state', 'country'] as const;

type Progress =
  | { stage: 'idle' }
  | { stage: 'checking' }
  | { stage: 'failed'; setback: Setback }
  | { stage: 'found'; choices: HomeChoice[]; chosen: HomeChoice | undefined };

/** The one-time location check, and the other ways to change the home area. */
export function useHomeCheck() {
  const { backend, device, profile, queries } = useAccount();
  const [progress, setProgress] = useState<Progress>({ stage: 'idle' });
  const isShown = useRef(false);
  useEffect(() => {
    isShown.current = true;
    return () => void (isShown.current = false);
  }, []);

  async function move<Reply extends { user: User }>(request: () => Promise<Reply>) {
    const reply = await profile.adopt(request);
    // Dropped, not marked stale: the old town's ranks must never show under the new town's name.
    void queries.resetQueries(answersOf(getStandings));
    for (const scope of LOCAL_SCOPES)
      void queries.resetQueries({ queryKey: [getBoard.path, { scope }] });
    void queries.prefetchQuery(queryFor(backend, getStandings, {}));
    return reply;
  }

  async function check() {
    setProgress({ stage: 'checking' });
    try {
      const body = await homeFix(device.location);
      // Someone who skipped or went back while the fix was coming has not agreed to send it.
      if (!isShown.current) return;
      const { choices } = await move(() => backend.call(putHome, { body }));
      setProgress({ stage: 'found', choices, chosen: choices[0] });
      AccessibilityInfo.announceForAccessibility('Home area found');
    } catch (error) {
      const setback = setbackFor(error);
      setProgress({ stage: 'failed', setback });
      if (isShown.current) AccessibilityInfo.announceForAccessibility(setback.title);
    }
  }

  async function pick(chosen: HomeChoice) {
    await move(() => backend.call(pickHome, { body: { ticket: chosen.ticket } }));
    setProgress(now => (now.stage === 'found' ? { ...now, chosen } : now));
  }

  async function clear() {
    await move(() => backend.call(clearHome, {}));
    setProgress({ stage: 'idle' });
  }

  return { progress, check, pick, clear };
}

export type HomeCheck = ReturnType<typeof useHomeCheck>;
