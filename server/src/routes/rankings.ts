import { getBoard, getStandings } from '@amblekin/core/contracts/rankings';
import type { ServerParts } from '../parts';
import { boardPage, ownStandings, standingsOf } from '../queries/rankings';
import { route } from './route';

export const rankingRoutes = ({ db }: ServerParts) => [
  route(getStandings, async ({ userId, now }) =>
    ownStandings(await standingsOf(db, [userId], now), userId),
  ),
  route(getBoard, ({ userId, params, query, now }) =>
    boardPage(db, userId, { params, query }, now),
  ),
];
