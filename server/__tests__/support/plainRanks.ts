// The ranking rules written the slow and obvious way, to hold the server against.
import { DAY_MS, datesEnding } from '@amblekin/core/rules/days';
import { ACTIVE_DAYS, PLAUSIBLE_DAY_M, PLAUSIBLE_DAY_STEPS } from '@amblekin/core/rules/limits';

const CHAINS = {
  city: ['country', 'state', 'cityCounty', 'city'],
  county: ['country', 'state', 'county'],
  state: ['country', 'state'],
  country: ['country'],
  world: [],
};

export const plainPerson = (userId, displayName, timeZone) => ({
  userId,
  displayName,
  timeZone,
  home: {},
  isPublic: true,
  isGone: false,
  uploadedMs: -Infinity,
  days: new Map(),
  friends: new Set(),
  blocked: new Set(),
});

export const todayOf = (person, nowMs) =>
  new Date(nowMs).toLocaleDateString('sv-SE', { timeZone: person.timeZone });

export const areBlocked = (one, other) => one.blocked.has(other) || other.blocked.has(one);

const isFlagged = day => day.steps > PLAUSIBLE_DAY_STEPS || day.distanceM > PLAUSIBLE_DAY_M;
const newestDay = person => person.days.get([...person.days.keys()].sort().at(-1));

export function plainUpload(person, { timeZone, readAt, days }, nowMs) {
  person.timeZone = timeZone;
  const readMs = Math.min(Date.parse(readAt), nowMs);
  const inWindow = datesEnding(todayOf(person, nowMs), ACTIVE_DAYS).flatMap(
    date => days.findLast(day => day.date === date) ?? [],
  );
  if (inWindow.length) person.uploadedMs = nowMs;

  const winners = inWindow.filter(day => !(person.days.get(day.date)?.readMs > readMs));
  const isNews = day => day.steps !== (person.days.get(day.date)?.steps ?? 0);
  const newDayMs = winners.some(isNews) ? nowMs : (newestDay(person)?.updatedMs ?? nowMs);
  for (const day of winners) {
    const old = person.days.get(day.date);
    person.days.set(day.date, {
      steps: day.steps,
      distanceM: day.distanceM ?? old?.distanceM ?? 0,
      readMs,
      updatedMs: isNews(day) ? nowMs : (old?.updatedMs ?? newDayMs),
    });
  }
}

function totalOf(person, period, nowMs, inPublic) {
  const days = datesEnding(todayOf(person, nowMs), period === 'today' ? 1 : 7).flatMap(
    date => person.days.get(date) ?? [],
  );
  const counted = days.filter(day => !(inPublic && isFlagged(day)));
  return {
    steps: counted.reduce((sum, day) => sum + day.steps, 0),
    flagged: days.some(isFlagged),
    updatedMs: counted.length
      ? Math.max(...counted.map(day => day.updatedMs))
      : newestDay(person)?.updatedMs,
  };
}

export const scopesOf = viewer => [
  'friends',
  ...Object.keys(CHAINS).filter(scope => scope === 'world' || viewer.home[scope]),
];

export function plainBoard(everyone, viewer, scope, period, nowMs) {
  const inPublic = scope !== 'friends';
  const belongs = person =>
    inPublic
      ? person.isPublic && CHAINS[scope].every(level => person.home[level] === viewer.home[level])
      : person === viewer || viewer.friends.has(person);
  return everyone
    .filter(person => !person.isGone && nowMs - person.uploadedMs <= ACTIVE_DAYS * DAY_MS)
    .filter(person => belongs(person) && !areBlocked(person, viewer))
    .map(person => ({ ...person, ...totalOf(person, period, nowMs, inPublic) }))
    .filter(row => !(inPublic && period === 'today' && row.flagged))
    .sort(
      (a, b) => b.steps - a.steps || a.updatedMs - b.updatedMs || (a.userId < b.userId ? -1 : 1),
    )
    .map(({ userId, displayName, steps, updatedMs }, index) => ({
      rank: index + 1,
      userId,
      displayName,
      steps,
      updatedAt: new Date(updatedMs).toISOString(),
    }));
}

export function plainStanding(everyone, viewer, period, nowMs) {
  const { steps, flagged } = totalOf(viewer, period, nowMs, false);
  const placings = scopesOf(viewer).map(scope => {
    const rows = plainBoard(everyone, viewer, scope, period, nowMs);
    const rank = rows.find(row => row.userId === viewer.userId)?.rank ?? null;
    return [scope, { rank, of: rows.length }];
  });
  return { steps, flagged, scopes: Object.fromEntries(placings) };
}
