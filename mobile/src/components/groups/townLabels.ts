import type { GeoPoint } from '@amblekin/core/rules/geo';
import type { Stop } from '@amblekin/core/rules/journey';
import { placeInFrame, type MapFrame } from '@amblekin/core/rules/journeyMap';
import { evenlySpaced, lineLength } from '@amblekin/core/rules/polyline';

export const LABEL_HEIGHT_PT = 16;
const LABEL_MAX_WIDTH_PT = 160;
const LETTER_PT = 6.6;
const [RISE_PT, GAP_PT] = [19, 11];
const [LINE_PT, TOWN_PT, POSITION_PT] = [4, 10, 20];
const LINE_MAX_SAMPLES = 300;

/** Room for a town's dot in the middle, with its name on any side. */
export const PIN_SIZE = {
  width: 2 * (GAP_PT + LABEL_MAX_WIDTH_PT),
  height: 2 * RISE_PT + LABEL_HEIGHT_PT,
};

/** A name's width, and the offset of its middle from its town. */
export interface TownLabel {
  x: number;
  y: number;
  width: number;
}

type Spot = Pick<TownLabel, 'x' | 'y'>;
type Box = TownLabel & { height: number };

const square = (side: number) => (middle: Spot) => ({
  ...middle,
  width: side,
  height: side,
});

const apart = (one: Spot, other: Spot) => Math.hypot(one.x - other.x, one.y - other.y);

const overlap = (one: Box, other: Box) =>
  Math.abs(one.x - other.x) < (one.width + other.width) / 2 &&
  Math.abs(one.y - other.y) < (one.height + other.height) / 2;

/** Above, below, either side, then the four corners. */
function offsetsFor(width: number) {
  const [side, corner] = [width / 2 + GAP_PT, width / 2 - GAP_PT / 2];
  const aboveAndBelow = (x: number) => [-RISE_PT, RISE_PT].map(y => ({ x, y }));
  return [
    ...aboveAndBelow(0),
    ...[side, -side].map(x => ({ x, y: 0 })),
    ...[corner, -corner].flatMap(aboveAndBelow),
  ];
}

/** Finds each town's name a place clear of the lines, dots and earlier names. Some get none. */
export function townLabels(frame: MapFrame, towns: Stop[], lines: GeoPoint[][], here: GeoPoint) {
  const place = (point: GeoPoint) => placeInFrame(frame, point);
  const fits = ({ x, y, width, height }: Box) =>
    Math.abs(2 * x - frame.width) + width <= frame.width &&
    Math.abs(2 * y - frame.height) + height <= frame.height;
  const along = lines
    .map(line => line.map(place))
    .flatMap(line =>
      evenlySpaced(line, Math.min(LINE_MAX_SAMPLES, 2 + Math.ceil(lineLength(line) / TOWN_PT))),
    );
  const dots = towns.map(place);
  const taken = [
    square(POSITION_PT)(place(here)),
    ...dots.map(square(TOWN_PT)),
    ...along.map(square(LINE_PT)),
  ];

  const labels = new Map<number, TownLabel>();
  const named = new Set<string>();
  for (const town of towns) {
    const [at, where] = [place(town), `${town.lat} ${town.lon}`];
    if (named.has(where) || !fits(square(0)(at))) continue;
    const width = Math.min(LABEL_MAX_WIDTH_PT, (town.name.length + 2.5) * LETTER_PT);
    // A name that is nearer to another dot is read as that town's, except at the end of the line.
    const isEnd = town.order === 0 || town.order === towns.length - 1;
    const box = offsetsFor(width)
      .map(({ x, y }) => ({ x: at.x + x, y: at.y + y, width, height: LABEL_HEIGHT_PT }))
      .filter(tried => fits(tried) && !taken.some(other => overlap(tried, other)))
      .find(tried => isEnd || dots.every(dot => apart(tried, at) <= apart(tried, dot) + LINE_PT));
    if (!box) continue;
    taken.push(box);
    named.add(where);
    labels.set(town.order, { x: box.x - at.x, y: box.y - at.y, width });
  }
  return labels;
}
