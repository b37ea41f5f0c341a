/** A point of a line on a flat page, where y grows downward. */
export interface LinePoint {
  x: number;
  y: number;
  /** The pen is lifted on the way here, as after a pause. */
  startsSegment?: true;
}

export const gapBetween = (from: LinePoint, to: LinePoint) =>
  Math.hypot(to.x - from.x, to.y - from.y);

export const lineLength = (line: LinePoint[]) =>
  line.reduce(
    (sum, point, index) =>
      point.startsSegment ? sum : sum + gapBetween(line[index - 1] ?? point, point),
    0,
  );

/** The middle of the box around some points, and its longer side. */
export function boxAround(points: LinePoint[]) {
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  return {
    x: (left + right) / 2,
    y: (top + bottom) / 2,
    side: Math.max(right - left, bottom - top),
  };
}

/** Centres points in the 0-1 square, with one scale for both axes. */
export function fitToUnitSquare(points: LinePoint[]): LinePoint[] {
  const box = boxAround(points);
  // Four decimals are finer than any screen, and rounding keeps the outermost points in range.
  const fitted = (fromMiddle: number) =>
    (5_000 + Math.round((fromMiddle / (box.side || 1)) * 10_000)) / 10_000;
  return points.map(point => ({
    ...point,
    x: fitted(point.x - box.x),
    y: fitted(point.y - box.y),
  }));
}

/** `count` points at equal steps along a line, leaving out a length of `trim` at each end. */
export function evenlySpaced(line: LinePoint[], count: number, trim = 0): LinePoint[] {
  const length = lineLength(line);
  const stop = (index: number) =>
    Math.min(length, trim + ((length - 2 * trim) * index) / (count - 1));
  const spaced: LinePoint[] = [];
  let [passed, lifted] = [0, false];

  line.forEach((to, index) => {
    const from = line[index - 1];
    if (!from || to.startsSegment) {
      lifted = spaced.length > 0;
      return;
    }
    const gap = gapBetween(from, to);
    while (spaced.length < count && stop(spaced.length) <= passed + gap) {
      const share = gap && (stop(spaced.length) - passed) / gap;
      spaced.push({
        x: from.x + (to.x - from.x) * share,
        y: from.y + (to.y - from.y) * share,
        ...(lifted && { startsSegment: true }),
      });
      lifted = false;
    }
    passed += gap;
  });
  return spaced;
}

/** As much of a line as has been drawn, for a share from 0 to 1. */
export const leadingPart = <Point>(line: Point[], share: number) =>
  line.slice(0, Math.ceil(line.length * share));
