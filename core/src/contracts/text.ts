import { z } from 'zod';

const codePoints = (text: string) => [...text].length;

// Controls, lone surrogates and the marks that reverse the text around them.
const UNPRINTABLE = /[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/u;

/** One line that other people will read: a person's, group's or journey's name. */
export const nameText = (min: number, max: number) =>
  z
    .string()
    .max(max * 20, { error: `Use at most ${max} characters`, abort: true })
    .overwrite(text =>
      text
        .normalize('NFC')
        .replace(/[\s\u200B]+/g, ' ')
        .trim(),
    )
    .refine(text => codePoints(text) >= min, `Use at least ${min} characters`)
    .refine(text => codePoints(text) <= max, `Use at most ${max} characters`)
    .refine(text => !UNPRINTABLE.test(text), 'Remove the hidden control characters');

/** Free text, which may run over several lines. */
export const proseText = (max: number) =>
  z
    .string()
    .trim()
    .refine(
      text => codePoints(text) <= max,
      `Use at most ${max.toLocaleString('en-US')} characters`,
    )
    .refine(
      text => !UNPRINTABLE.test(text.replace(/[\t\n\r]/g, '')),
      'Remove the hidden control characters',
    );
