import { refusal } from '@amblekin/core/contracts/refusals';
import {
  blockPerson,
  getBlocked,
  sendReport,
  unblockPerson,
} from '@amblekin/core/contracts/safety';
import type { ServerParts } from '../parts';
import { spendAllowance } from '../queries/allowances';
import { deleteBlock, insertBlock, insertReport, peopleBlockedBy } from '../queries/safety';
import { route } from './route';

export const safetyRoutes = (parts: ServerParts) => [
  route(getBlocked, async ({ userId }) => ({ people: await peopleBlockedBy(parts.db, userId) })),
  route(blockPerson, async ({ userId, params, now }) => {
    if (params.userId === userId) throw refusal('invalid', 'You cannot block yourself.');
    await parts.db.transaction(tx => insertBlock(tx, userId, params.userId, now));
  }),
  route(unblockPerson, ({ userId, params }) =>
    parts.db.transaction(tx => deleteBlock(tx, userId, params.userId)),
  ),
  route(sendReport, async ({ userId, body, now }) => {
    await spendAllowance(parts, userId, 'messages');
    await insertReport(parts.db, userId, body, now);
  }),
];
