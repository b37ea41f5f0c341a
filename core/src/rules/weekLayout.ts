import { colourIndexOf, palette } from './palette';

// The share of its cell that a shape fills; the rest keeps it clear of its neighbours.
const CELL_FILL = 0.8;
const GOLDEN_ANGLE_DEGREES = 137.508;

/** A square for each of `count` shapes, as large as they can be, in centred rows of nearly equal length. */
export function weekSquares(count: number, width: number, height: number) {
  const cellFor = (rows: number) => Math.min(width / Math.ceil(count / rows), height / rows);
  let rows = 1;
  for (let tried = 2; tried <= count; tried++) if (cellFor(tried) > cellFor(rows)) rows = tried;

  const side = cellFor(rows) * CELL_FILL;
  const [stepX, stepY] = [width / Math.ceil(count / rows), height / rows];
  return Array.from({ length: rows }, (_, row) => {
    const length = Math.round((count * (row + 1)) / rows) - Math.round((count * row) / rows);
    return Array.from({ length }, (_, column) => ({
      x: width / 2 + (column - (length - 1) / 2) * stepX - side / 2,
      y: (row + 0.5) * stepY - side / 2,
      side,
    }));
  }).flat();
}

/** A different colour for each person: their usual one if it is free, and a new hue once all are taken. */
export function coloursFor(userIds: string[], usual = palette.peopleOnDark): Map<string, string> {
  const colours = new Map<string, string>();
  const free = new Set(usual);
  const displaced: string[] = [];
  for (const userId of new Set(userIds)) {
    const colour = usual[colourIndexOf(userId)];
    if (colour && free.delete(colour)) colours.set(userId, colour);
    else displaced.push(userId);
  }
  displaced.forEach((userId, index) => {
    const hue = Math.round(index * GOLDEN_ANGLE_DEGREES) % 360;
    colours.set(userId, [...free][index] ?? `hsl(${hue}, 80%, ${index % 2 ? 68 : 82}%)`);
  });
  return colours;
}
