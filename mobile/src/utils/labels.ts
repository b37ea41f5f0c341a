import { DAY_MS, deviceDate, deviceNoon, HOUR_MS, MINUTE_MS } from '@amblekin/core/rules/days';

export type Units = 'km' | 'mi';

const UNIT_M = { km: 1000, mi: 1609.344 };

// Made once: building a formatter is slow on the phone.
const numberFormats = [0, 1, 2].map(
  digits =>
    new Intl.NumberFormat(undefined, {
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    }),
);
const numberLabel = (value: number, digits: number) => numberFormats[digits]?.format(value) ?? '';
const twoDigits = (value: number) => String(value).padStart(2, '0');

export const countLabel = (count: number) => numberLabel(count, 0);

export const pluralLabel = (count: number, one: string, many = `${one}s`) =>
  `${countLabel(count)} ${count === 1 ? one : many}`;

export function distanceLabel(metres: number, units: Units) {
  const value = metres / UNIT_M[units];
  return `${numberLabel(value, value < 9.995 ? 2 : value < 99.95 ? 1 : 0)} ${units}`;
}

/** As on a stopwatch: 24:08, or 1:20:05. */
export function timerLabel(totalS: number) {
  const [hours, minutes, seconds] = [
    Math.floor(totalS / 3600),
    Math.floor(totalS / 60) % 60,
    Math.floor(totalS) % 60,
  ];
  return `${hours ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(seconds)}`;
}

/** In words: 45 s, 31 min, or 1 h 20 min. */
export function durationLabel(totalS: number) {
  const minutes = Math.floor(totalS / 60);
  if (!minutes) return `${Math.floor(totalS)} s`;
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

// Over a shorter stretch, pace is mostly noise.
const PACE_MIN_M = 50;

export function paceLabel(seconds: number, metres: number, units: Units) {
  return `${metres < PACE_MIN_M ? '–' : timerLabel(Math.round((seconds * UNIT_M[units]) / metres))} /${units}`;
}

export function agoLabel(then: string, nowMs: number, lately = 'just now') {
  const ms = nowMs - Date.parse(then);
  if (ms < MINUTE_MS) return lately;
  if (ms < HOUR_MS) return `${Math.floor(ms / MINUTE_MS)} min ago`;
  if (ms < DAY_MS) return `${Math.floor(ms / HOUR_MS)} h ago`;
  return `${pluralLabel(Math.floor(ms / DAY_MS), 'day')} ago`;
}

export const weekdayLabel = (date: string) =>
  deviceNoon(date).toLocaleDateString('en-GB', { weekday: 'long' });

export const dayLabel = (date: string) =>
  deviceNoon(date).toLocaleDateString('en-GB', { day: 'numeric', month: 'long' });

/** The time of day, with the date when that is not today. */
export function momentLabel(epochMs: number, nowMs: number) {
  const time = new Date(epochMs).toLocaleTimeString(undefined, {
    hour: 'numeric',
    minute: '2-digit',
  });
  return deviceDate(epochMs) === deviceDate(nowMs)
    ? time
    : `${dayLabel(deviceDate(epochMs))}, ${time}`;
}
