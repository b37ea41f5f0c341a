import { startSketch, type ShapePoint } from '@amblekin/core/rules/routeArt';
import type { DistanceMeter, RoutePoint } from '@amblekin/core/rules/walkDistance';
import type { WalkUnderWay } from '../offline/storedWalk';
import { paused } from './walkProgress';

const LIVE_DRAWING_POINTS = 250;

/** The route of the walk under way, and its drawing. */
export function startLiveRoute() {
  const points: RoutePoint[] = [];
  const sketch = startSketch(LIVE_DRAWING_POINTS);
  let drawn: { meter?: DistanceMeter; line: ShapePoint[] } = { line: [] };

  return {
    points,

    add(gained: RoutePoint[]) {
      for (const point of gained) points.push(point);
      sketch.add(gained);
    },

    /** The same array until the walk has another reading. */
    drawingOf(walk: WalkUnderWay | null) {
      // The meter holds its latest fixes back. The line reaches where a pause now would take it.
      if (walk && walk.meter !== drawn.meter)
        drawn = { meter: walk.meter, line: sketch.drawing(paused(walk).route) };
      return drawn.line;
    },
  };
}
