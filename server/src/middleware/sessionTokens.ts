import { subtle } from 'node:crypto';
import { DAY_MS } from '@amblekin/core/rules/days';
import { jwtVerify, SignJWT, type CryptoKey } from 'jose';
import type { Queryable } from '../database/pool';
import type { ServerParts } from '../parts';
import { extendSession, insertSession, sessionOwner } from '../queries/sessions';

const SESSION_MS = 60 * DAY_MS;

export interface Caller {
  userId: string;
  /** The sign-in that this token belongs to, not a live walk. */
  signInId: string;
}

// Importing the key costs as much as checking a token, so it is done once.
const keys = new Map<string, Promise<CryptoKey>>();

function keyOf({ settings: { SERVER_SECRET: secret } }: ServerParts) {
  const key =
    keys.get(secret) ??
    subtle.importKey('raw', Buffer.from(secret), { name: 'HMAC', hash: 'SHA-256' }, false, [
      'sign',
      'verify',
    ]);
  keys.set(secret, key);
  return key;
}

const endFrom = (now: Date) => new Date(now.getTime() + SESSION_MS);

const tokenFor = async (parts: ServerParts, signInId: string, now: Date) =>
  new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setJti(signInId)
    .setExpirationTime(endFrom(now))
    .sign(await keyOf(parts));

export async function issueSessionToken(
  parts: ServerParts,
  tx: Queryable,
  userId: string,
  now: Date,
) {
  return tokenFor(parts, await insertSession(tx, userId, now, endFrom(now)), now);
}

/** The earlier token lasts to its own end, so a lost reply signs nobody out. */
export async function renewSessionToken(parts: ServerParts, signInId: string, now: Date) {
  await extendSession(parts.db, signInId, endFrom(now));
  return tokenFor(parts, signInId, now);
}

/** Whose token this is, if anyone's. A database fault is thrown, so that an outage signs nobody out. */
export async function callerWith(parts: ServerParts, token: string): Promise<Caller | undefined> {
  const currentDate = parts.clock.now();
  const verified = await jwtVerify(token, await keyOf(parts), {
    algorithms: ['HS256'],
    currentDate,
  }).catch(() => null);
  const signInId = verified?.payload.jti;
  const userId = signInId && (await sessionOwner(parts.db, signInId, currentDate));
  return signInId && userId ? { userId, signInId } : undefined;
}
