import type { Api } from '../../mobile/src/lib/api';
import type { PushReceiver } from '../../mobile/src/lib/pushReceiver';
import { takeDevPushes } from '../contracts';

const ASK_EVERY_MS = 2000;

/** The phone's half of the local gateway. What it hears is raised through the notifier: Notifee on iOS. */
export const localPushReceiver = (api: Api, token: string): PushReceiver => ({
  token: () => Promise.resolve(token),
  listen(raise) {
    const timer = setInterval(() => {
      api.send(takeDevPushes, { body: { token } }).then(
        ({ notices }) => notices.forEach(raise),
        () => {},
      );
    }, ASK_EVERY_MS);
    return () => clearInterval(timer);
  },
});
