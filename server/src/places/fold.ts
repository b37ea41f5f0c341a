// Letters that Unicode does not split into a plain one and an accent.
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  ı: 'i',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ə: 'a',
  ς: 'σ',
};
const SPECIAL_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

// Accents, invisible marks and apostrophes, which do not end a word.
const SILENT = /[\p{M}\p{Cf}'`‘’\u02B9-\u02BF]/gu;

/** The words of a text, without case, accents or punctuation. */
export const foldedWords = (text: string): string[] =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(SILENT, '')
    .replace(SPECIAL_LETTERS, letter => PLAIN_LETTERS[letter] ?? letter)
    .match(/[\p{L}\p{N}]+/gu) ?? [];

/** Spaces go too, so that "La Grange" and "LaGrange" are one. */
export const folded = (text: string) => foldedWords(text).join('');
