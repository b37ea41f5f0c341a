import {
  addReading,
  metresWalked,
  pauseMeter,
  resumeMeter,
  startMeter,
  type DistanceMeter,
  type Reading,
  type RoutePoint,
} from '@amblekin/core/rules/walkDistance';

/** Feeds a whole walk to the distance rule as the recorder does. A pause lies between segments. */
export function replay(segments: Reading[][]): { metres: number; route: RoutePoint[] } {
  const route: RoutePoint[] = [];
  let meter: DistanceMeter | undefined;
  for (const readings of segments) {
    const [first] = readings;
    if (!first) continue;
    meter = meter ? resumeMeter(meter, first.t) : startMeter(first.t);
    let latestMs = first.t;
    for (const reading of readings) {
      const added = addReading(meter, reading);
      meter = added.meter;
      route.push(...added.points);
      latestMs = Math.max(latestMs, reading.t);
    }
    const paused = pauseMeter(meter, latestMs);
    meter = paused.meter;
    route.push(...paused.points);
  }
  return { metres: meter ? metresWalked(meter) : 0, route };
}
