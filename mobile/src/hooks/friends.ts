import type { Period, Person } from '@amblekin/core/contracts/fields';
import {
  acceptFriend,
  cancelFriendRequest,
  CONTACT_HASHES_MAX,
  declineFriend,
  getFriends,
  matchContacts,
  removeFriend,
  requestFriend,
} from '@amblekin/core/contracts/friends';
import { emailHash } from '@amblekin/core/rules/emailHash';
import { useQuery } from '@tanstack/react-query';
import { useAccount } from '../context/AccountContext';
import { queryFor } from '../lib/queries';
import { toastNews } from '../lib/toast';
import { useChange } from './useChange';
import { useServerQuery } from './useServerQuery';

export const useFriends = (period: Period) => useServerQuery(getFriends, { query: { period } });

/** How one stands with a person. Undefined until the friends board has loaded. */
export function useRelation(userId: string) {
  const { data } = useQuery(
    queryFor(useAccount().backend, getFriends, { query: { period: 'today' } }),
  );
  const isThem = (person: Person) => person.userId === userId;
  return (
    data && {
      isFriend: [...data.rows, ...data.unranked].some(isThem),
      incoming: data.incoming.find(isThem),
      outgoing: data.outgoing.find(isThem),
    }
  );
}

export function useFriendActions() {
  const { notifier } = useAccount().device;
  const change = useChange();
  // A first friend is when notifications start to matter. iOS asks only once.
  const offerNotifications = () => void notifier.requestAccess().catch(() => {});
  return {
    async request({ userId, displayName }: Person, code?: string) {
      const { status } = await change(requestFriend, { body: code ? { code } : { userId } });
      toastNews(
        status === 'accepted'
          ? `You and ${displayName} are friends`
          : `Request sent to ${displayName}`,
      );
      offerNotifications();
    },
    accept: (id: string) => change(acceptFriend, { params: { id } }).then(offerNotifications),
    decline: (id: string) => change(declineFriend, { params: { id } }),
    cancel: (id: string) => change(cancelFriendRequest, { params: { id } }),
    remove: (userId: string) => change(removeFriend, { params: { userId } }),
  };
}

export function useContactsMatch() {
  const { backend, device } = useAccount();
  return async (): Promise<Person[] | 'denied'> => {
    const emails = await device.addressBook.emails();
    if (emails === 'denied') return emails;
    const hashes = [...new Set(emails.map(emailHash))];
    const found: Person[] = [];
    while (hashes.length) {
      const { people } = await backend.call(matchContacts, {
        body: { emailHashes: hashes.splice(0, CONTACT_HASHES_MAX) },
      });
      found.push(...people);
    }
    return found;
  };
}
