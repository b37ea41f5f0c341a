import { getWeekInLines } from '@amblekin/core/contracts/weekInLines';
import type { ServerParts } from '../parts';
import { requireMember } from '../queries/groupAccess';
import { weeksOf } from '../queries/weekInLines';
import { route } from './route';

export const weekInLinesRoutes = ({ db }: ServerParts) => [
  route(getWeekInLines, async ({ userId, params, query }) => {
    await requireMember(db, params.id, userId);
    return weeksOf(db, params.id, userId, query);
  }),
];
