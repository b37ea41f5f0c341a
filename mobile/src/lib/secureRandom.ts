import { v4 as randomId } from 'uuid';

/** From 0 up to 1, and beyond guessing: a version 4 id begins with 32 bits from the system's source. */
export const secureRandom = () => parseInt(randomId().slice(0, 8), 16) / 2 ** 32;
