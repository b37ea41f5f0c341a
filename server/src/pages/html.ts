import escapeHtml from 'escape-html';

export interface Html {
  markup: string;
}

type Piece = Html | Html[] | string | number;

const render = (piece: Piece): string =>
  Array.isArray(piece)
    ? piece.map(render).join('')
    : typeof piece === 'object'
      ? piece.markup
      : escapeHtml(String(piece));

/** A template in which every value is escaped, unless it is itself such a template. */
export const html = (parts: TemplateStringsArray, ...pieces: Piece[]): Html => ({
  markup: String.raw({ raw: parts }, ...pieces.map(render)),
});
