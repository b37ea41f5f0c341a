import { Refusal } from '@amblekin/core/contracts/refusals';
import { Unreachable } from './api';

/** A failure on the phone whose message is written for the person holding it. */
export class PlainProblem extends Error {}

export function problemText(error: unknown): string {
  const isWorded =
    error instanceof Refusal || error instanceof Unreachable || error instanceof PlainProblem;
  return isWorded ? error.message : 'That didn’t work. Please try again.';
}
