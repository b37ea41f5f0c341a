import { signInWithApple, signOut as endSession } from '@amblekin/core/contracts/auth';
import { deleteMe, user as userSchema } from '@amblekin/core/contracts/me';
import { refusal } from '@amblekin/core/contracts/refusals';
import { parseStored } from '@amblekin/core/rules/json';
import { createStore } from 'zustand/vanilla';
import { problemText } from '../lib/messages';
import { toastNews } from '../lib/toast';
import { openAccount, type Account } from './account';
import type { Dependencies } from './dependencies';
import type { Preferences } from './preferences';

// Storage says who is signed in. The keychain cannot: it may be locked, and it outlives a reinstall.
const SIGNED_IN_KEY = 'signedIn';

type SessionState =
  | { status: 'starting' }
  | { status: 'storageFailed' }
  | { status: 'signedOut'; problem?: string }
  | { status: 'signedIn'; account: Account; appleName?: string | null };

export function startSession(dependencies: Dependencies, preferences: Preferences) {
  const { api, device } = dependencies;
  const state = createStore<SessionState>(() => ({ status: 'starting' }));
  const enter = (next: SessionState) => state.setState(next, true);
  // Stays open after a 401, so that a walk under way goes on being recorded.
  let account: Account | undefined;

  function onRefused() {
    const comfort = account?.outing.getState() ? ' Your walk is safe, and still under way.' : '';
    enter({ status: 'signedOut', problem: refusal('signed-out').message + comfort });
    device.keychain.clear().catch(() => {});
  }

  async function restore() {
    try {
      const user = parseStored(userSchema, await device.storage.getItem(SIGNED_IN_KEY));
      if (!user) {
        await device.keychain.clear().catch(() => {});
        return enter({ status: 'signedOut' });
      }
      account = await openAccount(dependencies, preferences, user, onRefused);
      enter({ status: 'signedIn', account });
      account.connection.open();
    } catch {
      enter({ status: 'storageFailed' });
    }
  }

  async function signIn() {
    try {
      const credential = await device.apple.request();
      if (!credential) return;
      const { givenName, ...proof } = credential;
      const { token, user } = await api.send(signInWithApple, {
        body: { ...proof, timeZone: device.region.timeZone() },
      });
      if (account?.userId !== user.id) await forget();
      await device.keychain.write(token);
      await device.storage.setItem(SIGNED_IN_KEY, JSON.stringify(user));
      account ??= await openAccount(dependencies, preferences, user, onRefused);
      account.profile.state.setState(user);
      enter({ status: 'signedIn', account, appleName: givenName });
      account.connection.open();
    } catch (error) {
      enter({ status: 'signedOut', problem: problemText(error) });
    }
  }

  async function forget() {
    await device.storage.removeMany([SIGNED_IN_KEY]);
    const leaving = account;
    account = undefined;
    await leaving?.close();
  }

  async function leave() {
    await forget();
    enter({ status: 'signedOut' });
    await device.keychain.clear().catch(() => {});
  }

  /** Works offline too: the token is destroyed here whether or not the server hears of it. */
  async function signOut() {
    const token = await device.keychain.read().catch(() => null);
    await leave();
    if (token) api.send(endSession, {}, token).catch(() => {});
  }

  async function deleteAccount({ eraseWalks }: { eraseWalks: boolean }) {
    const deleted = account;
    if (!deleted) return;
    await deleted.backend.call(deleteMe, {});
    await leave();
    await Promise.all([deleted.shelf.erase(), eraseWalks && deleted.walkShelf.erase()]);
    toastNews('Your account has been deleted');
  }

  void restore();
  return { state, restore, signIn, signOut, deleteAccount };
}
