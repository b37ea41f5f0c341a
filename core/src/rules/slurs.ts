import { DataSet, englishDataset, englishRecommendedTransformers, RegExpMatcher } from 'obscenity';

// The library's list is of profanity at large, much of which is also somebody's name.
const SLURS = new Set([
  'africoon',
  'arabush',
  'boonga',
  'chingchong',
  'chink',
  'cunt',
  'fag',
  'fuck',
  'kike',
  'nigger',
  'retard',
  'spastic',
  'tranny',
  'whore',
]);

// Real names that are spelt as a slur is, once accents are folded.
const REAL_NAMES = new Set(['kike', 'niger', 'nigar', 'niga', 'fu', 'fuk', 'fuc']);

const matcher = new RegExpMatcher({
  ...new DataSet<{ originalWord: string }>()
    .addAll(englishDataset)
    .removePhrasesIf(phrase => !SLURS.has(phrase.metadata?.originalWord ?? ''))
    .build(),
  ...englishRecommendedTransformers,
});

const ENDING = /^(s|ed|er|ers|ing|got|gots)?$/;

/** Whether a whole word is a slur. One inside a longer word, as in Scunthorpe or Fagan, is not. */
export function hasSlur(text: string): boolean {
  const plain = text.normalize('NFKD').replace(/[\p{M}\p{Cf}]/gu, '');
  const words = plain.replace(/([a-z])([A-Z])/g, '$1 $2').split(/[\s_.,'’-]+/);
  return [...words, words.join('')]
    .map(word => word.toLowerCase().replace(/^\d+|[\d!?]+$/g, ''))
    .filter(word => !REAL_NAMES.has(word))
    .some(word =>
      matcher
        .getAllMatches(word)
        .some(match => match.startIndex === 0 && ENDING.test(word.slice(match.endIndex + 1))),
    );
}
