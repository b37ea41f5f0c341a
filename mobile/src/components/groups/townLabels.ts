import type { Stop } from '@amblekin/core/rules/journey';
import { placeInFrame, type MapFrame } from '@amblekin/core/rules/journeyMap';

export const LABEL_HEIGHT_PT = 16;
export const LABEL_MAX_WIDTH_PT = 160;
export const LABEL_RISE_PT = 18;
const LETTER_PT = 6.8;
const DOT_PT = 14;

interface Box {
  x: number;
  y: number;
  width: number;
}

/** A name's width, and the offset of its middle from its town. */
export type TownLabel = Box;

const overlap = (one: Box, other: Box) =>
  Math.abs(one.x - other.x) < (one.width + other.width) / 2 &&
  Math.abs(one.y - other.y) < LABEL_HEIGHT_PT - 2;

/** Finds room above or below each town for its name, first come first served. Some get none. */
export function townLabels(frame: MapFrame, towns: Stop[]): Map<number, TownLabel> {
  const labels = new Map<number, TownLabel>();
  const dots = towns.map(town => ({ ...placeInFrame(frame, town), width: DOT_PT, town }));
  const taken: Box[] = [...dots];
  const named = new Set<string>();
  for (const { x, y, town } of dots) {
    if (x < 0 || x > frame.width || named.has(`${town.lat} ${town.lon}`)) continue;
    const width = Math.min(LABEL_MAX_WIDTH_PT, town.name.length * LETTER_PT + 10);
    const box = [0, -width / 2, width / 2]
      .flatMap(shift =>
        [-LABEL_RISE_PT, LABEL_RISE_PT].map(rise => ({
          x: Math.max(width / 2, Math.min(frame.width - width / 2, x + shift)),
          y: y + rise,
          width,
        })),
      )
      .find(place => !taken.some(other => overlap(place, other)));
    if (!box) continue;
    taken.push(box);
    named.add(`${town.lat} ${town.lon}`);
    labels.set(town.order, { x: box.x - x, y: box.y - y, width });
  }
  return labels;
}
