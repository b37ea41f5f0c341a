import type { Group, GroupPreview } from '@amblekin/core/contracts/groups';
import { deviceDate, shiftDate } from '@amblekin/core/rules/days';
import {
  journeyLengthM,
  positionOn,
  USUAL_DAY_M,
  type Stop,
  type Waypoint,
} from '@amblekin/core/rules/journey';
import { dayLabel, distanceLabel, pluralLabel, type Units } from '../../utils/labels';

export const peopleLabel = (count: number) => pluralLabel(count, 'person', 'people');

export const sizeLabel = ({ isPublic, memberCount }: GroupPreview) =>
  `${isPublic ? 'Public' : 'Private'} · ${pluralLabel(memberCount, 'member')}`;

export const lengthLabel = (stops: Stop[], units: Units) =>
  `${distanceLabel(journeyLengthM(stops), units)} · ${pluralLabel(stops.length, 'town')}`;

export function endsLabel(towns: Waypoint[]) {
  const [first, last] = [towns[0], towns.at(-1)];
  if (!first || !last) return '';
  const isRoundTrip = first.lat === last.lat && first.lon === last.lon;
  return isRoundTrip ? `Round trip from ${first.name}` : `${first.name} to ${last.name}`;
}

export function whereLabel({ journey, progressM }: Group) {
  const { reached, next } = positionOn(journey.stops, progressM);
  if (!next) return 'Finished in';
  if (reached.order > 0) return 'Reached';
  return progressM > 0 ? 'On the way from' : 'Starting in';
}

/** How long this many people would take, each walking a usual day's distance. */
export function usualTimeLabel(stops: Stop[], people: number) {
  const days = Math.ceil(journeyLengthM(stops) / (people * USUAL_DAY_M));
  if (days < 14) return pluralLabel(days, 'day');
  if (days < 70) return pluralLabel(Math.round(days / 7), 'week');
  if (days < 700) return pluralLabel(Math.round(days / 30.4), 'month');
  return pluralLabel(Math.round(days / 365), 'year');
}

/** A day, with its year unless that is this one. */
export function dateLabel(date: string, nowMs: number) {
  const year = date.slice(0, 4);
  return deviceDate(nowMs).startsWith(year) ? dayLabel(date) : `${dayLabel(date)} ${year}`;
}

export const dateOfLabel = (instant: string, nowMs: number) =>
  dateLabel(deviceDate(Date.parse(instant)), nowMs);

export function weekLabel(monday: string, nowMs: number) {
  const sunday = shiftDate(monday, 6);
  const isOneMonth = sunday.startsWith(monday.slice(0, 7));
  return `${isOneMonth ? Number(monday.slice(8)) : dayLabel(monday)} – ${dateLabel(sunday, nowMs)}`;
}

/** What hiding or leaving costs the group, as a sentence. */
export const setbackWords = ({ membership: { contributedM } }: Group, units: Units) =>
  contributedM
    ? `You take your ${distanceLabel(contributedM, units)} with you, so the group moves back by that much.`
    : 'The group’s progress stays as it is.';

export const joiningWords = ({ isPublic }: { isPublic: boolean }) =>
  isPublic
    ? 'Anyone can join a public group. Its members will see your name, steps and distance.'
    : 'Only invited people can join. Members will see your steps and distance, when you are out walking, and any route shapes you share.';
