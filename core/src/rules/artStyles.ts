import type { ArtStyle } from '../contracts/shapes';
import { palette } from './palette';
import { evenlySpaced, leadingPart, lineLength, type LinePoint } from './polyline';
import { shapePath, type ShapePoint } from './routeArt';

/** The side of the square that art is drawn on. */
export const ART_SIDE = 1000;
const MARGIN = 150;

/** One SVG path with round ends and joins. The phone and the link page draw the same list. */
interface Mark {
  d: string;
  fill: string;
  stroke: string;
  strokeWidth: number;
  opacity: number;
}

/** `drawn` is the share of the line to show, from 0 to 1. */
type Painter = (line: LinePoint[], drawn: number) => Mark[];

const stroked = (line: LinePoint[], stroke: string, strokeWidth: number, opacity = 1): Mark => ({
  d: shapePath(line, 1),
  fill: 'none',
  stroke,
  strokeWidth,
  opacity,
});

const filled = (d: string, fill: string, opacity = 1): Mark => ({
  d,
  fill,
  stroke: 'none',
  strokeWidth: 0,
  opacity,
});

const ground = (colour: string) => filled(`M0 0H${ART_SIDE}V${ART_SIDE}H0Z`, colour);

function discs(centres: LinePoint[], radius: number, colour: string, opacity?: number): Mark {
  const r = Math.round(radius * 2) / 2;
  const outline = `a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0Z`;
  const d = centres.map(({ x, y }) => `M${(x - r).toFixed(1)} ${y.toFixed(1)}${outline}`);
  return filled(d.join(''), colour, opacity);
}

/** The colour a share of the way along a list of #RRGGBB colours. */
function blend(colours: string[], share: number) {
  const position = share * (colours.length - 1);
  const channel = (at: number) =>
    colours.reduce(
      (sum, colour, index) =>
        sum + parseInt(colour.slice(at, at + 2), 16) * Math.max(0, 1 - Math.abs(position - index)),
      0,
    );
  return `rgb(${[1, 3, 5].map(at => Math.round(channel(at))).join(',')})`;
}

/** Looks random, and is the same every time. */
const scattered = (count: number, seed: number) =>
  Array.from({ length: count }, (_, index) => ({
    x: (Math.abs(Math.sin(seed + index * 12.9) * 437) % 1) * ART_SIDE,
    y: (Math.abs(Math.sin(seed + index * 78.2) * 951) % 1) * ART_SIDE,
  }));

const SKY = [
  ground(palette.night),
  discs(scattered(70, 1), 1.5, '#FFFFFF', 0.3),
  discs(scattered(26, 2), 2.5, '#BFF7F1', 0.45),
  discs(scattered(7, 3), 3.5, '#FFFFFF', 0.8),
];

/** A line of light under stars. */
const night: Painter = (line, drawn) => {
  const part = leadingPart(line, drawn);
  return [
    ...SKY,
    ...[92, 72, 54, 40, 28].map(width => stroked(part, palette.turquoise, width, 3.2 / width)),
    stroked(part, palette.turquoise, 15),
    stroked(part, '#E9FFFC', 5),
    discs(part.slice(0, 1), 14, palette.turquoise),
    discs(part.slice(-1), 38, '#FFFFFF', 0.16),
    discs(part.slice(-1), 17, '#FFFFFF'),
  ];
};

const BRUSH_PIECES = 100;
const POINTS_PER_PIECE = 5;

/** Brush and ink before a red sun. */
const paper: Painter = (line, drawn) => {
  const brushed = evenlySpaced(line, BRUSH_PIECES * POINTS_PER_PIECE + 1);
  const pieces = Array.from({ length: BRUSH_PIECES }, (_, index) => {
    const pressure = 19 + 6 * Math.sin(index / 3.1 + 1) + 3 * Math.sin(index / 7.3 + 2);
    const lift = Math.min(1, (BRUSH_PIECES + 1 - index) / 9);
    const from = index * POINTS_PER_PIECE;
    const piece = brushed.slice(from, from + POINTS_PER_PIECE + 1);
    return stroked(piece, '#22201E', Math.round(pressure * lift * 10) / 10);
  });
  return [
    ground('#F5EDDC'),
    discs(scattered(220, 4), 1.5, '#A8926A', 0.3),
    discs([{ x: 690, y: 300 }], 185, '#E2553B'),
    ...leadingPart(pieces, drawn),
  ];
};

const SEA = ['#06394D', '#00707A', '#2FB9B4', '#B5F0E2'];
const DEPTHS = 9;

/** A sandbar, with the sea deepening around it. */
const tide: Painter = (line, drawn) => {
  const shore = leadingPart(evenlySpaced(line, 160), drawn);
  const depths = Array.from({ length: DEPTHS }, (_, index) => {
    const out = DEPTHS - index;
    return stroked(shore, blend(SEA, (index + 1) / DEPTHS), 30 + out * 30 + out * out * 3.4);
  });
  const part = leadingPart(line, drawn);
  return [
    ground(blend(SEA, 0)),
    ...depths,
    stroked(part, '#FFF8E3', 32),
    stroked(part, '#E8743B', 11),
  ];
};

const DUSK = ['#FFD447', '#FF8A4C', '#F7508C', '#B57BFF', '#5CC8FF'];
const BEAD_SPACING = 40;
const MAX_BEADS = 220;
const PEGBOARD = [
  ground('#23163A'),
  discs(
    Array.from({ length: 19 * 19 }, (_, index) => ({
      x: 50 + 50 * (index % 19),
      y: 50 + 50 * Math.floor(index / 19),
    })),
    2.5,
    '#FFFFFF',
    0.14,
  ),
];

/** Beads that change colour from start to finish. */
const dots: Painter = (line, drawn) => {
  const count = Math.min(MAX_BEADS, 2 + Math.floor(lineLength(line) / BEAD_SPACING));
  const beads = evenlySpaced(line, count).map((centre, index) =>
    discs([centre], 14.5 + 4 * Math.cos(index * 0.7), blend(DUSK, index / (count - 1))),
  );
  return [...PEGBOARD, ...leadingPart(beads, drawn)];
};

const painters: Record<ArtStyle, Painter> = { night, paper, tide, dots };

/** A drawing in one of the styles, from the ground up. */
export function artMarks(style: ArtStyle, points: ShapePoint[], drawn = 1): Mark[] {
  const placed = (share: number) => MARGIN + share * (ART_SIDE - 2 * MARGIN);
  const line = points.map(point => ({ ...point, x: placed(point.x), y: placed(point.y) }));
  return painters[style](line, drawn).filter(mark => mark.d);
}
