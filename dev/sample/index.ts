import { requestFriend } from '@amblekin/core/contracts/friends';
import { putHome } from '@amblekin/core/contracts/places';
import { MINUTE_MS, SECOND_MS } from '@amblekin/core/rules/days';
import { httpApi } from '../../mobile/src/lib/httpApi';
import type { ServerParts } from '../../server/src/parts';
import { TEST_LOGINS } from '../testLogins';
import { makeSampleGroups } from './groups';
import { loginProfile, sampleFriends, sampleStrangers, type SampleProfile } from './people';
import { signInSample, type SampleCast, type SamplePerson } from './samplePerson';
import { keepWalking } from './walker';

const ask = (from: SamplePerson, to: SamplePerson) =>
  from.call(requestFriend, { body: { userId: to.userId } });

const settle = (person: SamplePerson) => person.call(putHome, { body: person.home });

async function makeFriends({ logins, friends, strangers: [hopeful] }: SampleCast) {
  for (const login of logins) {
    for (const other of [...logins, ...friends].filter(person => person !== login)) {
      await ask(login, other);
      await ask(other, login);
    }
    if (hopeful) await ask(hopeful, login);
  }
}

/** Fills the dev database through the API, once, and keeps its people walking. Returns its stop. */
export async function startSampleWorld(serverUrl: string, parts: ServerParts) {
  const api = httpApi(serverUrl);
  const signIn = (profiles: SampleProfile[]) =>
    Promise.all(profiles.map(profile => signInSample(api, parts.clock, profile)));
  const [friends, strangers] = [await signIn(sampleFriends), await signIn(sampleStrangers)];
  const everyone = [...friends, ...strangers];

  const dueMs = new Map<SamplePerson, number>();
  async function uploadIfDue(person: SamplePerson, index: number) {
    const nowMs = parts.clock.now().getTime();
    if (nowMs < (dueMs.get(person) ?? 0)) return;
    dueMs.set(person, nowMs + (11 + 2 * index) * MINUTE_MS);
    await person.uploadSteps();
  }
  await Promise.all(everyone.map(uploadIfDue));

  if (friends.every(friend => friend.isNew)) {
    const cast = { logins: await signIn(TEST_LOGINS.map(loginProfile)), friends, strangers };
    await Promise.all([...cast.logins, ...everyone].map(settle));
    await makeFriends(cast);
    await makeSampleGroups(cast, parts);
  }

  const timer = setInterval(
    () => void Promise.allSettled(everyone.map(uploadIfDue)),
    5 * SECOND_MS,
  );
  const stopWalking = friends[0] && keepWalking(serverUrl, friends[0]);
  return () => {
    clearInterval(timer);
    stopWalking?.();
  };
}
