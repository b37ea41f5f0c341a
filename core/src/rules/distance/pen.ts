// Stage 6: which fixes of a leg on foot become the route.
import { z } from 'zod';
import { greatCircleM } from '../geo';
import { secondsBetween, SPRINT_MPS, timedFix, type TimedFix } from './screening';
import type { SteadyFix } from './steadying';

// A walk's first points lie close together, so that even a very short one has enough for its art.
const OPENING_POINTS = 12;
const OPENING_SPACING_M = 0.5;
// Half a blur apart, points keep a corner sharp and leave no scribble where the walker waits.
const SPACING_BLURS = 0.5;

export interface RoutePoint extends TimedFix {
  /** No line leads here from the point before. */
  startsSegment?: true;
}

export const pen = z.object({ last: timedFix.nullable(), isDown: z.boolean(), drawn: z.number() });
type Pen = z.infer<typeof pen>;

export const freshPen: Pen = { last: null, isDown: false, drawn: 0 };

export const lifted = (before: Pen): Pen => ({ ...before, isDown: false });

function isWorthAPoint({ last, isDown, drawn }: Pen, fix: SteadyFix): boolean {
  if (!last) return true;
  if (fix.t <= last.t) return false;
  if (!isDown) return true;
  const apartM = greatCircleM(last, fix);
  const spacingM = drawn < OPENING_POINTS ? OPENING_SPACING_M : fix.blurM * SPACING_BLURS;
  // The first seconds of a ride, before the leg as a whole shows it.
  const isCarriedOff = apartM > SPRINT_MPS * secondsBetween(last, fix);
  return apartM >= spacingM && !isCarriedOff;
}

const goesSomewhere = (fixes: SteadyFix[]) =>
  fixes.some(fix => greatCircleM(fixes[0] ?? fix, fix) > fix.blurM);

/** Draws those of a leg's fixes that are not drawn yet. A line starts only once they go somewhere. */
export function draw(before: Pen, fixes: SteadyFix[]): { pen: Pen; points: RoutePoint[] } {
  const points: RoutePoint[] = [];
  if (!before.isDown && !goesSomewhere(fixes)) return { pen: before, points };

  let pen = before;
  for (const fix of fixes) {
    if (!isWorthAPoint(pen, fix)) continue;
    const point = { lat: fix.lat, lon: fix.lon, t: fix.t, accuracyM: fix.accuracyM };
    points.push(pen.isDown ? point : { ...point, startsSegment: true });
    pen = { last: point, isDown: true, drawn: pen.drawn + 1 };
  }
  return { pen, points };
}
