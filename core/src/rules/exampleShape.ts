import { fitToUnitSquare } from './polyline';

/** A made-up stroll round a lake, for showing what a shape is before there is a real one. */
export const exampleShape = fitToUnitSquare(
  Array.from({ length: 200 }, (_, step) => {
    const angle = 2.2 + (step / 212) * 2 * Math.PI;
    const reach =
      1 +
      0.2 * Math.sin(3 * angle + 0.6) +
      0.11 * Math.sin(5 * angle + 2) +
      0.045 * Math.sin(11 * angle);
    return { x: 1.12 * reach * Math.cos(angle), y: reach * Math.sin(angle) };
  }),
);
