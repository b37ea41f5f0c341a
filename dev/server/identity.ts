import { createLocalJWKSet, importJWK, SignJWT, type JWK } from 'jose';
import type { Queryable } from '../../server/src/database/pool';
import { APPLE_ORIGIN, sha256Hex } from '../../server/src/gateways/apple';

const header = { alg: 'RS256', kid: 'dev' };
const LIFETIME_S = 600;

/** Stands in for Apple's signing service. Its tokens go through the same checks as Apple's. */
export async function openDevApple(db: Queryable, bundleId: string) {
  const { jwk } = await db.one<{ jwk: JWK }>('SELECT signing_key AS jwk FROM dev.state');
  const privateKey = await importJWK(jwk, header.alg);

  function sign(claims: object, now: Date) {
    const iat = Math.floor(now.getTime() / 1000);
    return new SignJWT({ iss: APPLE_ORIGIN, aud: bundleId, iat, exp: iat + LIFETIME_S, ...claims })
      .setProtectedHeader(header)
      .sign(privateKey);
  }

  return {
    sign,
    keys: createLocalJWKSet({ keys: [{ ...header, kty: jwk.kty, n: jwk.n, e: jwk.e }] }),
    identityToken: (
      { subject, nonce, email }: { subject: string; nonce: string; email?: string },
      now: Date,
    ) =>
      sign(
        { sub: subject, nonce: sha256Hex(nonce), ...(email && { email, email_verified: 'true' }) },
        now,
      ),
  };
}
