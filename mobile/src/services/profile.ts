import { getMe, patchMe, user, type ProfileChanges, type User } from '@amblekin/core/contracts/me';
import type { Device } from '../device';
import { openSavedState } from '../offline/savedState';
import type { Shelf } from '../offline/shelf';
import { inTurn } from '@amblekin/core/rules/inTurn';
import type { Connection } from './connection';

/** The signed-in person as the server last described them. */
export async function openProfile(
  device: Device,
  shelf: Shelf,
  { backend, onOccasion }: Connection,
  known: User,
) {
  const state = await openSavedState(shelf, 'profile', user, known);
  // In turn, so that a slow read cannot undo a later change.
  const turn = inTurn();
  const adopt = <Reply extends { user: User }>(request: () => Promise<Reply>) =>
    turn(async () => {
      const reply = await request();
      state.setState(reply.user);
      return reply;
    });
  const change = (changes: ProfileChanges | ((latest: User) => ProfileChanges)) =>
    adopt(() =>
      backend.call(patchMe, {
        body: typeof changes === 'function' ? changes(state.getState()) : changes,
      }),
    );

  onOccasion(async occasion => {
    if (occasion === 'minute') return;
    await adopt(() => backend.call(getMe, {}));
    const timeZone = device.region.timeZone();
    if (timeZone !== state.getState().timeZone) await change({ timeZone });
  });

  return { state, change, adopt };
}

export type Profile = Awaited<ReturnType<typeof openProfile>>;
