import { movedByM } from '@amblekin/core/rules/geo';
import { sharedShape } from '@amblekin/core/rules/sharedShape';
import { wavyLoop } from './routes';

const BLOCK_M = 90;

/** A loop that keeps to a grid of streets. */
function roundTheBlocks(seed: number) {
  const corner = (step: number) => {
    const [angle, blocks] = [(step * Math.PI) / 4, 3.5 + 1.8 * Math.sin(seed * (1 + (step % 8)))];
    return {
      east: Math.round(blocks * Math.cos(angle)),
      north: Math.round(blocks * Math.sin(angle)),
    };
  };
  return Array.from({ length: 17 }, (_, turn) =>
    movedByM(
      { lat: 45, lon: 0 },
      corner(Math.ceil(turn / 2)).east * BLOCK_M,
      corner(Math.floor(turn / 2)).north * BLOCK_M,
    ),
  );
}

/** The shape that a phone would share of a made-up walk. Each seed gives another. */
export function sampleShape(seed: number) {
  const route = seed % 5 < 2 ? roundTheBlocks(seed + 1) : wavyLoop('', 400, seed).points;
  return sharedShape(route, { angle: seed * 2.4, trimM: 170 }) ?? [];
}
