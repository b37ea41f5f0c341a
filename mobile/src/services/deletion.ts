import { deleteMe, getMe } from '@amblekin/core/contracts/me';
import { z } from 'zod';
import { openSavedState } from '../offline/savedState';
import type { AccountParts } from './accountParts';

const deletionWish = z.object({ eraseWalks: z.boolean() });
export type DeletionWish = z.infer<typeof deletionWish>;

/** Remembers a deletion that was asked for, since the server may carry it out and its reply be lost. */
export async function openDeletion({ shelf, backend, connection }: AccountParts) {
  const asked = await openSavedState(shelf, 'deletion', deletionWish.nullable(), null);
  let isAsking = false;
  let isTaken = false;

  connection.onOccasion(async () => {
    if (!asked.getState() || isAsking) return;
    await backend.call(getMe, {});
    // The account is still there, so the request never arrived.
    if (!isAsking) asked.setState(null, true);
  });

  return {
    wasAsked: () => asked.getState() !== null,

    async ask(wish: DeletionWish) {
      asked.setState(wish, true);
      isAsking = true;
      await backend.call(deleteMe, {}).finally(() => (isAsking = false));
    },

    /** The wish, once: the reply and the closing socket both bring the news. It stays saved until the shelf is erased. */
    take() {
      if (isTaken) return null;
      isTaken = true;
      return asked.getState();
    },
  };
}
