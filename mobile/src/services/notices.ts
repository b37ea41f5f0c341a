import {
  getNotices,
  markNoticesShown,
  registerPushToken,
  type Notice,
} from '@amblekin/core/contracts/notices';
import { inTurn } from '@amblekin/core/rules/inTurn';
import { z } from 'zod';
import type { PushReceiver } from '../lib/pushReceiver';
import { toastNews } from '../lib/toast';
import { openSavedState } from '../offline/savedState';
import type { AccountParts } from './accountParts';

const REMEMBERED = 200;

/** Collects notices by push, over the socket and on each wake, and shows each once. */
export async function startNotices(
  { device, shelf, backend, connection, profile }: AccountParts,
  push?: PushReceiver,
) {
  const shown = await openSavedState(
    shelf,
    'shownNotices',
    z.object({ ids: z.array(z.string()) }),
    { ids: [] },
  );
  const turn = inTurn();

  const showOnce = ({ kind, ...banner }: Notice) =>
    turn(async () => {
      if (!connection.isOpen() || shown.getState().ids.includes(banner.id)) return;
      const inApp = device.shell.isInFront();
      // In the app, the socket has already shown a cheer.
      if (!inApp || kind !== 'cheer') {
        if ((await device.notifier.access()) === 'granted') await device.notifier.show(banner);
        else if (inApp) toastNews(banner.title);
      }
      shown.setState(({ ids }) => ({ ids: [...ids.slice(1 - REMEMBERED), banner.id] }));
    });

  async function collect() {
    const { notices } = await backend.call(getNotices, {
      query: { inApp: String(device.shell.isInFront()) },
    });
    if (!notices.length) return;
    await Promise.all(notices.map(showOnce));
    await backend.call(markNoticesShown, { body: { ids: notices.map(notice => notice.id) } });
  }

  connection.onFrame(frame => {
    if (frame.type === 'noticesWaiting') collect().catch(() => {});
    if (frame.type === 'cheered' && !profile.state.getState().mutedNotices.includes('cheer'))
      toastNews(`${frame.displayName} is cheering you on`);
  });
  connection.onOccasion(occasion => occasion !== 'minute' && collect());
  connection.onOccasion(async occasion => {
    if (push && occasion === 'reconnected')
      await backend.call(registerPushToken, { body: { token: await push.token() } });
  });
  const stopListening = push?.listen(notice => void showOnce(notice).catch(() => {}));
  return { close: () => stopListening?.() };
}
