export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Moves a YYYY-MM-DD date along the calendar. UTC has no clock changes to trip over. */
export function shiftDate(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);
}

/** The `count` dates that end on `last`, oldest first. */
export function datesEnding(last: string, count: number): string[] {
  return Array.from({ length: count }, (_, index) => shiftDate(last, index + 1 - count));
}

/** The date of an instant in this device's own zone. */
export function deviceDate(epochMs: number): string {
  const at = new Date(epochMs);
  return new Date(Date.UTC(at.getFullYear(), at.getMonth(), at.getDate()))
    .toISOString()
    .slice(0, 10);
}

/** Noon exists once on every local day, which midnight does not. */
export const deviceNoon = (date: string): Date => new Date(`${date}T12:00:00`);
