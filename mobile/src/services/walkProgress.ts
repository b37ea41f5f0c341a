// How a walk changes with each thing that happens to it. Pure, and the same for phone and watch.
import { deviceDate, SECOND_MS } from '@amblekin/core/rules/days';
import { drawRoute, makesArt } from '@amblekin/core/rules/routeArt';
import {
  addReading,
  metresWalked,
  pauseMeter,
  resumeMeter,
  startMeter,
  type Reading,
  type RoutePoint,
} from '@amblekin/core/rules/walkDistance';
import { WALK_FORMAT, type Span, type WalkUnderWay } from '../offline/storedWalk';

const THUMBNAIL_POINTS = 100;

/** A walk, and the route points that it has gained. */
export interface Progress {
  walk: WalkUnderWay;
  route: RoutePoint[];
}

const spanFrom = (fromMs: number): Span => ({ fromMs, toMs: fromMs, steps: 0 });
const spansOf = (walk: WalkUnderWay) => [...walk.earlierSpans, walk.span];
export const stepsIn = (spans: Span[]) => spans.reduce((sum, span) => sum + span.steps, 0);

export function totalsOf(walk: WalkUnderWay) {
  const spans = spansOf(walk);
  const durationMs = spans.reduce((sum, span) => sum + span.toMs - span.fromMs, 0);
  return {
    durationMs,
    durationS: Math.floor(durationMs / SECOND_MS),
    steps: stepsIn(spans),
    distanceM: Math.round(metresWalked(walk.meter)),
  };
}

export const begun = (id: string, isPrivate: boolean, nowMs: number): WalkUnderWay => ({
  format: WALK_FORMAT,
  id,
  isPrivate,
  date: deviceDate(nowMs),
  startedAt: nowMs,
  behindUtcMin: new Date(nowMs).getTimezoneOffset(),
  state: 'recording',
  earlierSpans: [],
  span: spanFrom(nowMs),
  meter: startMeter(nowMs),
});

export const timedTo = (walk: WalkUnderWay, nowMs: number): WalkUnderWay => ({
  ...walk,
  span: { ...walk.span, toMs: Math.max(walk.span.toMs, nowMs) },
});

export function withReading(walk: WalkUnderWay, reading: Reading): Progress {
  const { meter, points } = addReading(walk.meter, reading);
  const steps = Math.max(walk.span.steps, (reading.steps ?? 0) - stepsIn(walk.earlierSpans));
  return { walk: { ...walk, meter, span: { ...walk.span, steps } }, route: points };
}

export function paused(walk: WalkUnderWay): Progress {
  if (walk.state === 'paused') return { walk, route: [] };
  const { meter, points } = pauseMeter(walk.meter, walk.span.toMs);
  return { walk: { ...walk, meter, state: 'paused' }, route: points };
}

export const resumed = (walk: WalkUnderWay, nowMs: number): WalkUnderWay => ({
  ...walk,
  state: 'recording',
  earlierSpans: spansOf(walk),
  span: spanFrom(nowMs),
  meter: resumeMeter(walk.meter, nowMs),
});

/** The facts of a walk that has ended, before Health has heard of it. */
export function summed({ walk, route }: Progress) {
  const { format, id, date, startedAt, behindUtcMin, isPrivate } = walk;
  const { durationMs, ...totals } = totalsOf(walk);
  return {
    ...totals,
    format,
    id,
    date,
    startedAt,
    behindUtcMin,
    isPrivate,
    on: 'phone' as const,
    // The last span ends too early if the clock was set back on the way.
    endedAt: Math.max(walk.span.toMs, startedAt + durationMs),
    spans: spansOf(walk),
    stepsFromHealth: false,
    thumbnail: totals.distanceM && makesArt(route) ? drawRoute(route, THUMBNAIL_POINTS) : null,
    healthSaved: false,
    healthLacks: [],
  };
}

type Stretch = Pick<Span, 'fromMs' | 'toMs'>;

/** What lies between stretches: the pauses between spans, or the spans between pauses. */
export const between = (stretches: Stretch[]): Stretch[] =>
  stretches
    .map((next, index) => ({ fromMs: stretches[index - 1]?.toMs ?? Infinity, toMs: next.fromMs }))
    .filter(gap => gap.fromMs < gap.toMs);

/** Plays readings taken earlier into a walk that has just begun. Those outside the spans are left out. */
export function replayed(fresh: WalkUnderWay, spans: Stretch[], readings: Reading[]): Progress {
  const whole = paused(fresh);
  function take({ walk, route }: Progress) {
    whole.walk = walk;
    whole.route.push(...route);
  }
  const inOrder = [...readings].sort((a, b) => a.t - b.t);
  for (const { fromMs, toMs } of spans) {
    whole.walk = timedTo(resumed(whole.walk, fromMs), toMs);
    for (const reading of inOrder)
      if (reading.t >= fromMs && reading.t <= toMs) take(withReading(whole.walk, reading));
    take(paused(whole.walk));
  }
  // The first span is the empty one that the walk began with.
  return { ...whole, walk: { ...whole.walk, earlierSpans: whole.walk.earlierSpans.slice(1) } };
}

/** As much of a walk as its route alone tells. It is private, since it may have been. */
export function rebuiltFrom(route: RoutePoint[], id: string) {
  const spans: Stretch[] = [];
  for (const { t, startsSegment } of route) {
    const span = spans.at(-1);
    if (!span || startsSegment) spans.push({ fromMs: t, toMs: t });
    else span.toMs = Math.max(span.toMs, t);
  }
  const fixes = route.map(({ t, ...fix }) => ({ t, fix }));
  return spans[0] && replayed(begun(id, true, spans[0].fromMs), spans, fixes).walk;
}
