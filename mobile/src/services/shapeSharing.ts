import { deleteShape, linkShape, putShape } from '@amblekin/core/contracts/shapes';
import { inTurn } from '@amblekin/core/rules/inTurn';
import type { ShapePoint } from '@amblekin/core/rules/routeArt';
import { sharedShape, trimFor } from '@amblekin/core/rules/sharedShape';
import { z } from 'zod';
import { PlainProblem } from '../lib/messages';
import { secureRandom } from '../lib/secureRandom';
import { usesWeekInLines } from '../lib/weekInLines';
import { openSavedState } from '../offline/savedState';
import type { FinishedWalk } from '../offline/storedWalk';
import { openUploadQueue } from '../offline/uploadQueue';
import type { WalkArchive } from '../offline/walkArchive';
import type { AccountParts } from './accountParts';

/** `offer` uploads a shape only if something will show it; `replace` does, or else withdraws it. */
const errand = z.object({ walkId: z.string(), action: z.enum(['offer', 'replace', 'withdraw']) });
type Errand = z.infer<typeof errand>;

/** The one way by which anything of a route leaves the phone. */
export async function startShapeSharing(parts: AccountParts, archive: WalkArchive) {
  const { backend, profile, shelf } = parts;
  // One length for all of a person's walks, so that comparing many of them narrows nothing down.
  const trim = await openSavedState(parts.walkShelf, 'trimM', z.number(), 0);
  if (!trim.getState()) trim.setState(trimFor(secureRandom()), true);
  const untrimmed = await openSavedState(shelf, 'untrimmedShapes', z.array(z.string()), []);
  // In turn, so that an upload cannot overtake the withdrawal that follows it.
  const sending = inTurn();

  async function shapeOf(walk: FinishedWalk) {
    const route = await archive.route(walk.id);
    const trimM = profile.state.getState().hideStartAndFinish ? trim.getState() : 0;
    return sharedShape(route, { angle: walk.shapeAngle, trimM });
  }

  async function upload({ id, date, isPrivate, sessionIds }: FinishedWalk, points: ShapePoint[]) {
    if (!profile.state.getState().hideStartAndFinish)
      untrimmed.setState(ids => [...new Set([...ids, id])], true);
    const audience = isPrivate
      ? { linkOnly: true }
      : { sessionId: sessionIds.at(-1), earlierSessionIds: sessionIds.slice(0, -1) };
    await backend.call(putShape, { params: { walkId: id }, body: { date, points, ...audience } });
  }

  async function run({ walkId, action }: Errand) {
    const walk = action === 'withdraw' ? null : await archive.read(walkId);
    if (action === 'offer' && !walk?.sessionIds.length && !(await usesWeekInLines(backend))) return;
    const points = walk && (await shapeOf(walk));
    if (points && profile.state.getState().shareRouteShape) await upload(walk, points);
    else if (action !== 'offer') await backend.call(deleteShape, { params: { walkId } });
  }

  const queue = await openUploadQueue(shelf, {
    name: 'shapes',
    entry: errand,
    send: ([next]) => sending(() => run(next)),
  });

  function enqueue(action: Errand['action'], walkIds: string[]) {
    const written = queue.put(
      Object.fromEntries(walkIds.map(walkId => [walkId, { walkId, action }])),
    );
    void queue.flush();
    return written;
  }

  parts.connection.onOccasion(queue.flush);
  profile.state.subscribe((user, before) => {
    const isTurnedOff = before.shareRouteShape && !user.shareRouteShape;
    if (!isTurnedOff && user.hideStartAndFinish <= before.hideStartAndFinish) return;
    const queued = isTurnedOff
      ? queue.cancel(() => true)
      : enqueue('replace', untrimmed.getState());
    untrimmed.setState([], true);
    // A queue that cannot be saved still works from memory.
    queued.catch(() => {});
  });

  async function requireShape(walk: FinishedWalk) {
    const points = await shapeOf(walk);
    if (!points) throw new PlainProblem('This walk’s route couldn’t be read.');
    return points;
  }

  return {
    /** The walk's route as others would see it. */
    preview: requireShape,

    /** Shares a finished walk's shape with partners and groups, if its walker allows that. */
    async offer(walk: FinishedWalk) {
      if (walk.thumbnail && !walk.isPrivate && profile.state.getState().shareRouteShape)
        await enqueue('offer', [walk.id]);
    },

    withdraw(walkId: string) {
      untrimmed.setState(ids => ids.filter(id => id !== walkId), true);
      return enqueue('withdraw', [walkId]);
    },

    linkTo: (walk: FinishedWalk) =>
      sending(async () => {
        await upload(walk, await requireShape(walk));
        const request = { params: { walkId: walk.id }, body: { style: walk.artStyle } };
        return (await backend.call(linkShape, request)).url;
      }),
  };
}
