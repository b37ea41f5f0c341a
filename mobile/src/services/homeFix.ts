import { Refusal } from '@amblekin/core/contracts/refusals';
import type { GeoPoint } from '@amblekin/core/rules/geo';
import type { Locator } from '../device/location';
import { Unreachable } from '../lib/api';
import { problemText } from '../lib/messages';

// About 100 metres: enough to tell towns apart, and not houses.
const SENT_DECIMALS = 3;
// A fix from cell masts alone is vaguer than this, and can be a town or two out.
const VAGUEST_FIX_M = 1000;

/** Why a check found no home area, and what to do about it. */
export interface Setback {
  title: string;
  advice: string;
  needsSettings?: boolean;
}

const setbacks = {
  denied: {
    title: 'Location is off for Amblekin',
    advice: 'Allow location in Settings, then try again.',
    needsSettings: true,
  },
  approximate: {
    title: 'Precise Location is off',
    advice:
      'An approximate position can’t tell one town from the next. Turn on Precise Location in Settings, then try again.',
    needsSettings: true,
  },
  noFix: {
    title: 'Your position didn’t come through',
    advice: 'Step outside or near a window, then try again.',
  },
  atSea: {
    title: 'No country here',
    advice: 'You seem to be at sea or in the air. Try again when you’re home.',
  },
  offline: {
    title: 'You’re offline',
    advice: 'Your position wasn’t kept. Try again when you have a connection.',
  },
} satisfies Record<string, Setback>;

class NoPosition extends Error {
  readonly setback: Setback;

  constructor(setback: Setback) {
    super(setback.title);
    this.setback = setback;
  }
}

/** Asks for location if need be, and takes one fix, rounded for sending. */
export async function homeFix(location: Locator): Promise<GeoPoint> {
  const access = await location.requestAccess('homeArea');
  if (access === 'approximate') throw new NoPosition(setbacks.approximate);
  if (access !== 'granted') throw new NoPosition(setbacks.denied);
  const fix = await location.currentFix();
  if (!fix || fix.accuracyM < 0 || fix.accuracyM > VAGUEST_FIX_M)
    throw new NoPosition(setbacks.noFix);
  const rounded = (degrees: number) => Number(degrees.toFixed(SENT_DECIMALS));
  return { lat: rounded(fix.lat), lon: rounded(fix.lon) };
}

export function setbackFor(error: unknown): Setback {
  if (error instanceof NoPosition) return error.setback;
  if (error instanceof Unreachable) return setbacks.offline;
  if (error instanceof Refusal && error.code === 'no-country') return setbacks.atSea;
  return { title: 'The check didn’t go through', advice: problemText(error) };
}
