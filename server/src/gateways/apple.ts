import { createHash } from 'node:crypto';
import { refusal, Refusal } from '@amblekin/core/contracts/refusals';
import { parseStored } from '@amblekin/core/rules/json';
import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';

export const APPLE_ORIGIN = 'https://appleid.apple.com';

export const sha256Hex = (text: string) => createHash('sha256').update(text).digest('hex');

// Apple writes these claims sometimes as booleans and sometimes as text.
const isTrue = (claim: unknown) => claim === true || claim === 'true';

const accountEvent = z.object({ type: z.string(), sub: z.string(), event_time: z.number() });

// Apple's examples give an event's time in seconds in one place and milliseconds in another.
const FIRST_MILLISECOND_STAMP = 1e11;

/** Checks what Apple has signed. */
export function createAppleGateway({
  keys,
  bundleId,
}: {
  keys: JWTVerifyGetKey;
  bundleId: string;
}) {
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

  async function claimsOf(token: string, now: Date) {
    try {
      return (
        await jwtVerify(token, keyFor, {
          algorithms: ['RS256'],
          issuer: APPLE_ORIGIN,
          audience: bundleId,
          currentDate: now,
        })
      ).payload;
    } catch (error) {
      throw error instanceof Refusal ? error : refusal('sign-in-failed');
    }
  }

  return {
    async verifyIdentity(identityToken: string, nonce: string, now: Date) {
      const claims = await claimsOf(identityToken, now);
      const nonceHash = sha256Hex(nonce);
      if (!claims.sub || !claims.exp || claims.nonce !== nonceHash) throw refusal('sign-in-failed');
      // A relay address is in nobody's contacts.
      const isOwnAddress = isTrue(claims.email_verified) && !isTrue(claims.is_private_email);
      const email = isOwnAddress && typeof claims.email === 'string' ? claims.email : null;
      return { subject: claims.sub, email, nonceHash, expiresAt: new Date(claims.exp * 1000) };
    },

    async verifyAccountEvent(payload: string, now: Date) {
      const { events } = await claimsOf(payload, now);
      const event = parseStored(
        accountEvent,
        typeof events === 'string' ? events : JSON.stringify(events),
      );
      if (!event) throw refusal('invalid', 'payload: It holds no account event');
      const at = new Date(
        event.event_time * (event.event_time < FIRST_MILLISECOND_STAMP ? 1000 : 1),
      );
      return { type: event.type, subject: event.sub, at };
    },
  };
}

export type AppleGateway = ReturnType<typeof createAppleGateway>;
