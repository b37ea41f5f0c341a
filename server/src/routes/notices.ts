import { getNotices, markNoticesShown, registerPushToken } from '@amblekin/core/contracts/notices';
import type { ServerParts } from '../parts';
import { markShown, waitingNotices } from '../queries/notices';
import { route } from './route';

export const noticeRoutes = ({ db, log, push }: ServerParts) => [
  route(getNotices, async ({ userId, query, now }) => ({
    notices: await waitingNotices(db, userId, query.inApp, now),
  })),
  route(markNoticesShown, ({ userId, body }) => markShown(db, userId, body.ids)),
  route(registerPushToken, async ({ userId, body }) => {
    try {
      await push?.register({ userId, device: body.token });
    } catch (err) {
      log.warn({ err }, 'the push gateway failed');
    }
  }),
];
