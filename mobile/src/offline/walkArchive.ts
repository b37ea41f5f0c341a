import { person } from '@amblekin/core/contracts/fields';
import { z } from 'zod';
import { openSavedState } from './savedState';
import type { Shelf } from './shelf';

const storedWalk = z.object({
  id: z.string(),
  state: z.enum(['recording', 'paused', 'finished']),
  startedAt: z.number(),
  endedAt: z.number(),
  durationS: z.number(),
  steps: z.number(),
  distanceM: z.number(),
  route: z.array(
    z.object({ lat: z.number(), lon: z.number(), t: z.number(), accuracyM: z.number() }),
  ),
  healthSaved: z.boolean(),
  isPrivate: z.boolean(),
  company: z.object({ sessionId: z.string(), partners: z.array(person) }).nullable(),
});
export type Walk = z.infer<typeof storedWalk>;

export async function openWalkArchive(shelf: Shelf) {
  const state = await openSavedState(shelf, 'finished', z.record(z.string(), storedWalk), {});
  return {
    state,
    keep(walk: Walk) {
      state.setState({ [walk.id]: walk });
      return state.written();
    },
  };
}

export type WalkArchive = Awaited<ReturnType<typeof openWalkArchive>>;
