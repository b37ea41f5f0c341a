import type { GeoPoint } from '@amblekin/core/rules/geo';
import type { Access, StopListening } from './access';

export type LocationAccess = Access | 'approximate';

export interface Fix extends GeoPoint {
  /** Epoch milliseconds. */
  t: number;
  /** Negative when the fix is invalid. */
  accuracyM: number;
}

export interface Locator {
  /** Never prompts. */
  access(): Promise<LocationAccess>;
  /** Prompts if it may, and then for precision this once, giving `purpose` as the reason. */
  requestAccess(purpose: 'route' | 'homeArea'): Promise<LocationAccess>;
  /** A fresh fix, or null if none came in time. */
  currentFix(): Promise<Fix | null>;
  /** Unfiltered fixes, which keep coming with the screen locked. */
  watch(onFix: (fix: Fix) => void): StopListening;
}
