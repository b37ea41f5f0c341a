import type { z } from 'zod';

/** The value in a JSON text, or undefined if the text is missing, broken or of another form. */
export function parseStored<S extends z.ZodType>(
  schema: S,
  text: string | null | undefined,
): z.output<S> | undefined {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}
