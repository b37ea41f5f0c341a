import { signInWithApple } from '@amblekin/core/contracts/auth';
import { patchMe } from '@amblekin/core/contracts/me';
import { putSteps } from '@amblekin/core/contracts/steps';
import { DAY_MS } from '@amblekin/core/rules/days';
import type { Api, Backend } from '../../mobile/src/lib/api';
import type { Clock } from '../../server/src/parts';
import { testCredential } from '../testLogins';
import { sampleWeek } from './days';
import type { SampleProfile } from './people';

/** A sample person, who uses the API as a phone would. */
export async function signInSample(api: Api, clock: Clock, profile: SampleProfile) {
  const { name, timeZone, usualSteps } = profile;
  const signIn = async () => ({
    at: clock.now().getTime(),
    ...(await api.send(signInWithApple, {
      body: { ...(await testCredential(api, name)), timeZone },
    })),
  });
  let session = await signIn();

  async function token() {
    // The dev clock can leap past a session's end.
    if (clock.now().getTime() - session.at > DAY_MS) session = await signIn();
    return session.token;
  }
  const call: Backend['call'] = async (endpoint, request) =>
    api.send(endpoint, request, await token());
  const isNew = !session.user.onboarded;
  if (isNew) await call(patchMe, { body: { displayName: name, onboarded: true } });

  return {
    ...profile,
    userId: session.user.id,
    isNew,
    token,
    call,
    uploadSteps() {
      const now = clock.now();
      // Swedish dates are written as ISO ones.
      const [date = '', hour] = now.toLocaleString('sv-SE', { timeZone }).split(/[ :]/);
      return call(putSteps, {
        body: {
          timeZone,
          readAt: now.toISOString(),
          days: sampleWeek(usualSteps, date, Number(hour)),
        },
      });
    },
  };
}

export type SamplePerson = Awaited<ReturnType<typeof signInSample>>;

export interface SampleCast {
  logins: SamplePerson[];
  friends: SamplePerson[];
  strangers: SamplePerson[];
}
