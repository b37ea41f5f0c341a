import type { Town } from '@amblekin/core/contracts/places';
import { foldedWords } from './fold';
import type { Gazetteer, Place } from './gazetteer';
import { KEY_KINDS, type Division, type KeyKind, type PlaceIndex } from './indexFile';
import { textAt } from './packedTexts';

const MAX_TOWNS = 10;
const MAX_WORDS = 12;
// Before a state or country, a shorter start of a name is more likely a word such as "La".
const MIN_QUALIFIED_PREFIX = 3;

// One point is worth a tenfold population.
const KIND_POINTS: Record<KeyKind, { whole: number; begun: number }> = {
  name: { whole: 2, begun: 0.5 },
  otherName: { whole: 0.4, begun: -2 },
  laterWords: { whole: 0, begun: -1.5 },
};
const DIVISION_POINTS = { whole: 0, begun: -2 };
const DISTRICT_POINTS = -0.5;
const NO_MATCH = -Infinity;

/** How well some words name these divisions, in their order. Any division may be left out. */
function divisionPoints(words: string[], [division, ...wider]: Division[]): number {
  if (words.length === 0) return 0;
  if (!division) return NO_MATCH;
  let best = divisionPoints(words, wider);
  let typed = '';
  for (const [at, word] of words.entries()) {
    typed += word;
    if (!division.keys.includes(` ${typed}`)) break;
    const points = DIVISION_POINTS[division.keys.includes(` ${typed} `) ? 'whole' : 'begun'];
    best = Math.max(best, points + divisionPoints(words.slice(at + 1), wider));
  }
  return best;
}

/** Keeps the best few places as they are offered, without sorting the thousands that match. */
function shortlist() {
  let best: { id: number; points: number }[] = [];
  const hasRoomFor = (points: number) => points > (best[MAX_TOWNS - 1]?.points ?? NO_MATCH);
  return {
    hasRoomFor,
    ids: () => best.map(({ id }) => id),
    offer(id: number, points: number) {
      if (!hasRoomFor(points)) return;
      if (best.some(entry => entry.id === id && entry.points >= points)) return;
      best = [...best.filter(entry => entry.id !== id), { id, points }]
        .sort((a, b) => b.points - a.points)
        .slice(0, MAX_TOWNS);
    },
  };
}

/** Names the county only where two results would read alike, and drops any that still would. */
function labelled(found: Place[]): Town[] {
  return found.flatMap(place => {
    const { name, region, whereabouts, lat, lon } = place;
    const alike = found.filter(
      other =>
        other.name === name &&
        other.region.state === region.state &&
        other.region.country === region.country,
    );
    if (alike.find(other => other.whereabouts === whereabouts) !== place) return [];
    const needsCounty = alike.some(other => other.whereabouts !== whereabouts);
    return {
      name,
      state: region.state?.name ?? null,
      county: (needsCounty && whereabouts) || undefined,
      country: region.country.name,
      countryCode: region.countryCode,
      lat: Number(lat.toFixed(4)),
      lon: Number(lon.toFixed(4)),
    };
  });
}

/** Returns the function that finds towns by the start of a name, then a county, state or country. */
export function townFinder({ keys, places, regions }: PlaceIndex, gazetteer: Gazetteer) {
  const pointsByKind = KEY_KINDS.map(kind => KIND_POINTS[kind]);

  function firstKeyFrom(text: string) {
    let [low, high] = [0, keys.place.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (textAt(keys.text, middle) < text) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  const sizePoints = (id: number) =>
    Math.log10(places.population[id]!) + (places.town[id] === id ? 0 : DISTRICT_POINTS);

  function divisionsOf(id: number) {
    const { county, state, country } = regions[places.region[id]!]!;
    return [county, state, country].filter(level => level !== null);
  }

  /** Tries every split of the words into a name and where it is. */
  function bestMatches(words: string[]) {
    const { hasRoomFor, offer, ids } = shortlist();
    for (let split = words.length; split > 0; split--) {
      const [name, where] = [words.slice(0, split).join(''), words.slice(split)];
      const wholeEnd = firstKeyFrom(`${name}\0`);
      const mayBeBegun = where.length === 0 || name.length >= MIN_QUALIFIED_PREFIX;
      const end = mayBeBegun ? firstKeyFrom(`${name}\uFFFF`) : wholeEnd;
      for (let key = firstKeyFrom(name); key < end; key++) {
        const id = keys.place[key]!;
        const { whole, begun } = pointsByKind[keys.kind[key]!]!;
        const points = (key < wholeEnd ? whole : begun) + sizePoints(id);
        if (hasRoomFor(points)) offer(id, points + divisionPoints(where, divisionsOf(id)));
      }
    }
    return ids();
  }

  return (query: string): Town[] => {
    // Last words that match nothing, such as a postcode, are let go one at a time.
    for (const words = foldedWords(query).slice(0, MAX_WORDS); words.length > 0; words.pop()) {
      const ids = bestMatches(words);
      if (ids.length > 0) return labelled(ids.map(gazetteer.place));
    }
    return [];
  };
}
