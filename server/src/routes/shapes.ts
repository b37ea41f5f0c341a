import { deleteShape, getPastPartners, linkShape, putShape } from '@amblekin/core/contracts/shapes';
import { walkLinkPath } from '../pages/walkLink';
import type { ServerParts } from '../parts';
import { linkTokenFor, pastPartners, removeShape, storeShape } from '../queries/shapes';
import { route } from './route';

export const shapeRoutes = ({ db, settings }: ServerParts) => [
  route(putShape, ({ userId, params, body, now }) =>
    db.transaction(tx => storeShape(tx, userId, params.walkId, body, now)),
  ),

  route(deleteShape, ({ userId, params }) =>
    db.transaction(tx => removeShape(tx, userId, params.walkId)),
  ),

  route(linkShape, async ({ userId, params, body }) => {
    const token = await linkTokenFor(db, userId, params.walkId, body.style);
    return { url: new URL(walkLinkPath(token), settings.PUBLIC_URL).href };
  }),

  route(getPastPartners, async ({ userId, query }) => ({
    partners: await pastPartners(db, userId, query.sessionIds),
  })),
];
