import { signInWithApple, signOut as endSession } from '@amblekin/core/contracts/auth';
import { user as userSchema, type User } from '@amblekin/core/contracts/me';
import { refusal } from '@amblekin/core/contracts/refusals';
import { parseStored } from '@amblekin/core/rules/json';
import { createStore } from 'zustand/vanilla';
import { problemText } from '../lib/messages';
import { toastNews } from '../lib/toast';
import { openAccount, type Account } from './account';
import type { DeletionWish } from './deletion';
import type { Dependencies } from './dependencies';
import type { Preferences } from './preferences';

// Storage says who is signed in. The keychain cannot: it may be locked, and it outlives a reinstall.
const SIGNED_IN_KEY = 'signedIn';
// Apple gives the name only once, so it has to outlast a failed sign-in or a kill.
const APPLE_NAME_KEY = 'appleName';

type SessionState =
  | { status: 'starting' }
  | { status: 'storageFailed' }
  | { status: 'signedOut'; problem?: string; isRecording?: boolean }
  | { status: 'signedIn'; account: Account; appleName: string | null };

export function startSession(dependencies: Dependencies, preferences: Preferences) {
  const { api, device } = dependencies;
  const state = createStore<SessionState>(() => ({ status: 'starting' }));
  const enter = (next: SessionState) => state.setState(next, true);
  // It outlasts a 401 only to go on recording a walk.
  let account: Account | undefined;
  const showSignIn = (problem?: string) =>
    enter({ status: 'signedOut', problem, isRecording: account && true });

  async function admit(user: User) {
    account ??= await openAccount(
      dependencies,
      preferences,
      user,
      () => void onRefused().catch(() => showSignIn()),
    );
    enter({ status: 'signedIn', account, appleName: await device.storage.getItem(APPLE_NAME_KEY) });
    account.connection.open();
  }

  async function forget() {
    await device.storage.removeMany([SIGNED_IN_KEY]);
    const leaving = account;
    account = undefined;
    await Promise.allSettled([leaving?.close(), device.keychain.clear()]);
  }

  async function leave(problem?: string) {
    await Promise.all([forget(), device.storage.removeMany([APPLE_NAME_KEY])]);
    showSignIn(problem);
  }

  async function eraseDeleted(deleted: Account) {
    const wish = deleted.deletion.take();
    if (!wish) return;
    await leave();
    await deleted.shelf.erase();
    if (wish.eraseWalks)
      await Promise.all([deleted.walkShelf.erase(), deleted.watchRelay.eraseWalks()]);
    toastNews('Your account has been deleted');
  }

  async function onRefused() {
    if (account?.deletion.wasAsked()) return eraseDeleted(account);
    const { message } = refusal('signed-out');
    const walk = account?.outing.getState();
    if (walk?.on !== 'phone' || walk.paused) return leave(message);
    showSignIn(message);
    await device.keychain.clear();
  }

  async function restore() {
    try {
      const user = parseStored(userSchema, await device.storage.getItem(SIGNED_IN_KEY));
      if (user) return await admit(user);
      await device.keychain.clear().catch(() => {});
      showSignIn();
    } catch {
      enter({ status: 'storageFailed' });
    }
  }

  async function signIn() {
    try {
      const credential = await device.apple.request();
      if (!credential) return;
      const { givenName, ...proof } = credential;
      if (givenName) await device.storage.setItem(APPLE_NAME_KEY, givenName);
      const { token, user } = await api.send(signInWithApple, {
        body: { ...proof, timeZone: device.region.timeZone() },
      });
      if (account?.userId !== user.id) await forget();
      await device.keychain.write(token);
      await device.storage.setItem(SIGNED_IN_KEY, JSON.stringify(user));
      await admit(user);
    } catch (error) {
      showSignIn(problemText(error));
    }
  }

  void restore();
  return {
    state,
    restore,
    signIn,

    /** Works offline too: the token is destroyed here whether or not the server hears of it. */
    async signOut() {
      const token = await device.keychain.read().catch(() => null);
      await leave();
      if (token) api.send(endSession, {}, token).catch(() => {});
    },

    async deleteAccount(wish: DeletionWish) {
      const doomed = account;
      if (!doomed) return;
      await doomed.deletion.ask(wish);
      await eraseDeleted(doomed);
    },

    /** For the walk that a 401 left recording. */
    async finishWalk() {
      await account?.walks.recorder.finish();
      await leave();
      toastNews('Your walk is saved on this phone');
    },
  };
}
