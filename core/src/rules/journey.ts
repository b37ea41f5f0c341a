import { shiftDate } from './days';
import { greatCircleM, type GeoPoint } from './geo';

export const JOURNEY_MIN_STOPS = 2;
export const JOURNEY_MAX_STOPS = 20;

/** About 6,700 steps. It stands in for a pace until a group has one of its own. */
export const USUAL_DAY_M = 5000;

const SAME_PLACE_M = 10;
const HALF_ROUND_THE_WORLD_M = greatCircleM({ lat: 0, lon: 0 }, { lat: 0, lon: 180 });
// Further off than this, a date would be a joke and not an estimate.
const LONGEST_ESTIMATE_DAYS = 50 * 365;

export interface Waypoint extends GeoPoint {
  name: string;
}

export interface Stop extends Waypoint {
  order: number;
  cumulativeM: number;
}

/** The first town that is in the same place as the one before it. Names alone repeat too often to tell. */
export const repeatedStopIn = (towns: Waypoint[]) =>
  towns.find((town, index) => {
    const before = towns[index - 1];
    return before && greatCircleM(before, town) < SAME_PLACE_M;
  });

/** Each leg is rounded by itself, so that the legs add up to the total. */
export function measuredStops(towns: Waypoint[]): Stop[] {
  let cumulativeM = 0;
  return towns.map((town, order) => {
    const legM = greatCircleM(towns[order - 1] ?? town, town);
    // The haversine formula can give NaN for two points that are exactly opposite.
    cumulativeM += Math.round(Number.isNaN(legM) ? HALF_ROUND_THE_WORLD_M : legM);
    return { order, name: town.name, lat: town.lat, lon: town.lon, cumulativeM };
  });
}

export const journeyLengthM = (stops: Stop[]) => stops.at(-1)?.cumulativeM ?? 0;

/** Where a distance puts a group. The percentage reads 100 only at the end. */
export function positionOn(stops: Stop[], progressM: number) {
  const reached = stops.reduce((last, stop) => (stop.cumulativeM <= progressM ? stop : last));
  const next = stops[reached.order + 1];
  const percent = next ? Math.min(99, Math.round((100 * progressM) / journeyLengthM(stops))) : 100;
  return { reached, next, percent };
}

/** The day on which the rest is done, at this pace from the day after `date`. Null if never. */
export function finishDate(remainingM: number, dailyM: number, date: string): string | null {
  const days = Math.ceil(remainingM / dailyM);
  return days <= LONGEST_ESTIMATE_DAYS ? shiftDate(date, days) : null;
}
