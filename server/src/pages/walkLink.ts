import type { ArtStyle } from '@amblekin/core/contracts/shapes';
import { ART_SIDE, artMarks } from '@amblekin/core/rules/artStyles';
import type { ShapePoint } from '@amblekin/core/rules/routeArt';
import type { ServerParts } from '../parts';
import { linkedShape } from '../queries/shapes';
import type { PublicPage } from './frame';
import { html } from './html';

export const walkLinkPath = (token: string) => `/w/${token}`;

function picture(label: string, style: ArtStyle, points: ShapePoint[], height = ART_SIDE) {
  const paths = artMarks(style, points).map(
    ({ d, fill, stroke, strokeWidth, opacity }) =>
      html`<path
        d="${d}"
        fill="${fill}"
        stroke="${stroke}"
        stroke-width="${strokeWidth}"
        opacity="${opacity}"
      />`,
  );
  return html`<svg
    class="art"
    role="img"
    aria-label="${label}"
    viewBox="0 0 ${ART_SIDE} ${height}"
    stroke-linecap="round"
    stroke-linejoin="round"
  >
    ${paths}
  </svg>`;
}

// The same for a link that was withdrawn as for one that never existed.
const gone = {
  status: 404,
  title: 'This walk wandered off',
  body: html`${picture('An empty night sky', 'night', [], ART_SIDE / 2)}
    <p class="centred quiet">
      Its drawing is no longer shared, or the link is incomplete. Ask whoever sent it for another.
    </p>`,
};

export const walkLinkPages = ({ db }: ServerParts): PublicPage[] => [
  {
    path: walkLinkPath(':token'),
    async render(params) {
      const shape = await linkedShape(db, String(params.token));
      if (!shape) return gone;
      return {
        title: 'A walk, as a line',
        body: html`${picture('The shape of a walk', shape.style, shape.points)}
          <p class="centred">Someone drew this with their feet.</p>
          <p class="centred quiet">
            It is the shape of their route: no map, no coordinates. Amblekin is a free iPhone app
            that turns your walks into drawings too.
          </p>`,
      };
    },
  },
];
