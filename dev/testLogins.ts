import { v4 as randomId } from 'uuid';
import type { AppleCredential } from '../mobile/src/device/signIn';
import type { Api } from '../mobile/src/lib/api';
import { signDevIdentity } from './contracts';

/** In the sample world these two are friends already. Any other name is a new person. */
export const TEST_LOGINS = ['Maya', 'Theo'];

const handleOf = (name: string) =>
  encodeURIComponent(name.normalize('NFC').trim().toLowerCase().replace(/\s+/g, '.'));

export const testEmailOf = (name: string) => `${handleOf(name)}@example.com`;

/** What Apple would give for a person of this name. */
export async function testCredential(api: Api, name: string): Promise<AppleCredential> {
  const nonce = randomId();
  const { identityToken } = await api.send(signDevIdentity, {
    body: { subject: `dev.${handleOf(name)}`, email: testEmailOf(name), nonce },
  });
  return { identityToken, nonce, authorizationCode: null, givenName: name.trim() };
}
