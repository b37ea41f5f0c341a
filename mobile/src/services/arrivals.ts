import { inviteCodeIn, invitePath } from '@amblekin/core/rules/inviteCode';
import { createStore } from 'zustand/vanilla';
import type { Device } from '../device';

const KEY = 'waitingInvite';

/** Holds where a link or a notification wants to go, until a signed-in screen can take it there. */
export function startArrivals({ shell, notifier, storage }: Device) {
  const state = createStore<{ path: string | null }>(() => ({ path: null }));
  const ignore = () => {};

  // An invite is saved too, since sign-up may be left and taken up again later.
  storage
    .getItem(KEY)
    .then(saved => state.setState(({ path }) => ({ path: path ?? saved })), ignore);
  shell.onLink(url => {
    const code = url.includes(invitePath('')) && inviteCodeIn(url);
    if (!code) return;
    storage.setItem(KEY, invitePath(code)).catch(ignore);
    state.setState({ path: invitePath(code) });
  });
  notifier.onTap(path => state.setState({ path }));

  return {
    state,
    settle() {
      state.setState({ path: null });
      storage.removeMany([KEY]).catch(ignore);
    },
  };
}
