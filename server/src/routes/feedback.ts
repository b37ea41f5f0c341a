import { sendFeedback } from '@amblekin/core/contracts/feedback';
import type { ServerParts } from '../parts';
import { spendAllowance } from '../queries/allowances';
import { insertFeedback } from '../queries/feedback';
import { route } from './route';

export const feedbackRoutes = (parts: ServerParts) => [
  route(sendFeedback, async ({ userId, body, now }) => {
    await spendAllowance(parts, userId, 'messages');
    await insertFeedback(parts.db, userId, body, now);
  }),
];
