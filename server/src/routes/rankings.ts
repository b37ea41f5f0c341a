import { getBoard, getStandings } from '@amblekin/core/contracts/rankings';
import type { ServerParts } from '../parts';
import { standingsOf, wholeBoard } from '../queries/rankings';
import { route } from './route';

export const rankingRoutes = ({ db }: ServerParts) => [
  route(getStandings, ({ userId, now }) => standingsOf(db, userId, now)),
  route(getBoard, ({ userId, params, query, now }) =>
    wholeBoard(db, userId, params.scope, query.period, now),
  ),
];
