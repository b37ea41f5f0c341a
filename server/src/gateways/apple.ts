import { createHash } from 'node:crypto';
import { refusal, Refusal } from '@amblekin/core/contracts/refusals';
import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';

export const APPLE_ORIGIN = 'https://appleid.apple.com';

export interface AppleIdentity {
  subject: string;
  nonceHash: string;
  expiresAt: Date;
}

export interface AppleGateway {
  verifyIdentity(identityToken: string, nonce: string, now: Date): Promise<AppleIdentity>;
}

export const sha256Hex = (text: string) => createHash('sha256').update(text).digest('hex');

export function createAppleGateway({
  keys,
  bundleId,
}: {
  keys: JWTVerifyGetKey;
  bundleId: string;
}): AppleGateway {
  // A key that Apple does not list is the caller's fault. A list that cannot be had is not.
  const keyFor: JWTVerifyGetKey = async (header, token) => {
    try {
      return await keys(header, token);
    } catch (error) {
      const isUnlisted =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      throw refusal(isUnlisted ? 'sign-in-failed' : 'apple-unavailable');
    }
  };

  return {
    async verifyIdentity(identityToken, nonce, now) {
      const { payload } = await jwtVerify(identityToken, keyFor, {
        algorithms: ['RS256'],
        issuer: APPLE_ORIGIN,
        audience: bundleId,
        currentDate: now,
      }).catch((error: unknown) => {
        throw error instanceof Refusal ? error : refusal('sign-in-failed');
      });
      const nonceHash = sha256Hex(nonce);
      if (!payload.sub || !payload.exp || payload.nonce !== nonceHash)
        throw refusal('sign-in-failed');
      return { subject: payload.sub, nonceHash, expiresAt: new Date(payload.exp * 1000) };
    },
  };
}
