import { folded, foldedWords } from '../fold';
import { KEY_KINDS, type KeyKind, type PlaceIndex } from '../indexFile';
import { packTexts } from '../packedTexts';
import type { Listing } from './geonames';

// Below this, other names are mostly machine transliterations, which would double the index.
const OTHER_NAMES_MIN_POPULATION = 15_000;
const MIN_LATER_WORD = 4;

const SHORT_FORMS = new Map([
  ['sankt', 'st'],
  ['sint', 'st'],
  ['saint', 'st'],
  ['sainte', 'ste'],
  ['mount', 'mt'],
  ['fort', 'ft'],
]);
const LONG_FORMS = new Map([...SHORT_FORMS].map(([long, short]) => [short, long]));
const TWO_LETTER_FORMS: Record<string, string> = { ä: 'ae', ö: 'oe', ü: 'ue', ø: 'oe', å: 'aa' };

const withForms = (words: string[], forms: Map<string, string>) =>
  words.map(word => forms.get(word) ?? word).join('');

/** The folded ways to type a name: "St" or "Saint", "Tübingen" or "Tuebingen". May repeat. */
export function spellings(name: string, words = foldedWords(name)): string[] {
  const spelledOut = name.replace(
    /[äöüøå]/gi,
    letter => TWO_LETTER_FORMS[letter.toLowerCase()] ?? letter,
  );
  return [
    words.join(''),
    ...(words.length > 1 ? [withForms(words, SHORT_FORMS), withForms(words, LONG_FORMS)] : []),
    ...(spelledOut === name ? [] : [folded(spelledOut)]),
  ];
}

function keysOf({ name, otherNames, population }: Listing): Record<KeyKind, string[]> {
  const words = foldedWords(name);
  return {
    name: spellings(name, words),
    otherName: population >= OTHER_NAMES_MIN_POPULATION ? otherNames.split(',').map(folded) : [],
    laterWords: words.flatMap((word, at) =>
      at > 0 && word.length >= MIN_LATER_WORD ? words.slice(at).join('') : [],
    ),
  };
}

/** A text's first three characters as a number, which sorts as they do and compares far faster. */
const headOf = (text: string) =>
  text.charCodeAt(0) * 2 ** 32 + (text.charCodeAt(1) || 0) * 2 ** 16 + (text.charCodeAt(2) || 0);

export function searchKeys(listings: Listing[]): PlaceIndex['keys'] {
  const keys: { text: string; head: number; place: number; kind: number }[] = [];
  listings.forEach((listing, place) => {
    const byKind = keysOf(listing);
    const seen = new Set(['']);
    KEY_KINDS.forEach((kindName, kind) => {
      for (const text of byKind[kindName]) {
        if (!seen.has(text)) keys.push({ text, head: headOf(text), place, kind });
        seen.add(text);
      }
    });
  });
  keys.sort((a, b) => a.head - b.head || (a.text < b.text ? -1 : a.text === b.text ? 0 : 1));
  return {
    text: packTexts(keys.map(key => key.text)),
    place: new Uint32Array(keys.map(key => key.place)),
    kind: new Uint8Array(keys.map(key => key.kind)),
  };
}
