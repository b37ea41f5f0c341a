import { z } from 'zod';
import { hasSlur } from '../rules/slurs';

const codePoints = (text: string) => [...text].length;

// Controls, lone surrogates and the marks that reverse the text around them.
const UNPRINTABLE = /[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069]/u;

// Some fillers count as letters or symbols, yet draw nothing.
const VISIBLE = /(?![\u115F\u1160\u2800\u3164\uFFA0])[\p{L}\p{N}\p{S}\p{P}]/u;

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
    .refine(text => !UNPRINTABLE.test(text), 'Remove the hidden control characters')
    .refine(text => VISIBLE.test(text), 'Use some letters that can be seen')
    .refine(text => !hasSlur(text), 'Please choose something that won’t offend others');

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
