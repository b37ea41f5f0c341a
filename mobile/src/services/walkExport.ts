import type { RoutePoint } from '@amblekin/core/rules/walkDistance';
import type { FinishedWalk, WalkUnderWay } from '../offline/storedWalk';
import type { WalkArchive } from '../offline/walkArchive';
import type { Recorder } from './recorder';
import { totalsOf } from './walkProgress';

type Facts = Pick<
  FinishedWalk,
  'id' | 'startedAt' | 'endedAt' | 'durationS' | 'steps' | 'distanceM' | 'healthSaved'
>;

const iso = (epochMs: number) => new Date(epochMs).toISOString();

const exported = (walk: Facts, route: RoutePoint[], state: WalkUnderWay['state'] | 'finished') => ({
  id: walk.id,
  startedAt: iso(walk.startedAt),
  endedAt: iso(walk.endedAt),
  durationS: walk.durationS,
  steps: walk.steps,
  distanceM: walk.distanceM,
  route: route.map(point => ({ ...point, t: iso(point.t) })),
  state,
  healthSaved: walk.healthSaved,
});

/** Every walk with its route, newest first. */
export async function exportWalks(archive: WalkArchive, recorder: Recorder) {
  const walks = [];
  const { walk: underWay } = recorder.state.getState();
  if (underWay) {
    const soFar = { ...totalsOf(underWay), endedAt: underWay.span.toMs, healthSaved: false };
    walks.push(exported({ ...underWay, ...soFar }, recorder.route(), underWay.state));
  }
  for (let from: number | null = 0; from !== null;) {
    const page = await archive.page(from);
    for (const walk of page.walks)
      walks.push(exported(walk, await archive.route(walk.id), 'finished'));
    from = page.next;
  }
  return walks;
}
