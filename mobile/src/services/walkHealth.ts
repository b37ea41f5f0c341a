import type { RoutePoint } from '@amblekin/core/rules/walkDistance';
import type { Device } from '../device';
import type { FinishedWalk, Span } from '../offline/storedWalk';
import { begun, between, replayed, stepsIn, totalsOf } from './walkProgress';

/** Writes a walk's workout, and says how much of it Health took. */
export async function writeWorkout({ workouts }: Device, walk: FinishedWalk, route: RoutePoint[]) {
  const receipt = await workouts.save({
    walkId: walk.id,
    startMs: walk.startedAt,
    endMs: walk.endedAt,
    pauses: between(walk.spans),
    distanceM: walk.distanceM,
    route,
  });
  const healthLacks: FinishedWalk['healthLacks'] = [];
  if (route.length && !receipt.routeSaved) healthLacks.push('route');
  if (walk.distanceM && !receipt.distanceSaved) healthLacks.push('distance');
  return { healthSaved: receipt.workoutSaved, healthLacks };
}

function distanceByStepsM({ id, startedAt }: FinishedWalk, spans: Span[]) {
  const counts = spans.map((span, index) => ({
    t: span.toMs,
    steps: stepsIn(spans.slice(0, index + 1)),
  }));
  return totalsOf(replayed(begun(id, false, startedAt), spans, counts).walk).distanceM;
}

/** Counts each span's steps again, since both the pedometer and Health learn of steps late. */
export async function recount({ health, pedometer }: Device, walk: FinishedWalk) {
  const counter = walk.stepsFromHealth ? health : pedometer;
  const spans = await Promise.all(
    walk.spans.map(async span => {
      const counted = await counter.stepsBetween(span.fromMs, span.toMs).catch(() => 0);
      return { ...span, steps: Math.max(span.steps, Math.round(counted)) };
    }),
  );
  // With neither a live count nor a route, these steps are all there is to measure by.
  const byStepsM = walk.stepsFromHealth && !walk.thumbnail ? distanceByStepsM(walk, spans) : 0;
  return { spans, steps: stepsIn(spans), distanceM: Math.max(walk.distanceM, byStepsM) };
}
