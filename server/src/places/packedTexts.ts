/** Many strings in one buffer. Text `n` runs from `starts[n]` to `starts[n + 1]`. */
export interface PackedTexts {
  utf8: Buffer;
  starts: Uint32Array;
}

export function packTexts(texts: string[]): PackedTexts {
  const starts = new Uint32Array(texts.length + 1);
  let end = 0;
  texts.forEach((text, index) => (starts[index + 1] = end += Buffer.byteLength(text)));
  return { utf8: Buffer.from(texts.join('')), starts };
}

export const textAt = ({ utf8, starts }: PackedTexts, index: number) =>
  utf8.toString('utf8', starts[index], starts[index + 1]);
