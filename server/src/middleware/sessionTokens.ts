import { refusal } from '@amblekin/core/contracts/refusals';
import { DAY_MS } from '@amblekin/core/rules/days';
import { jwtVerify, SignJWT } from 'jose';
import type { Queryable } from '../database/pool';
import type { ServerParts } from '../parts';
import { insertSession, sessionOwner } from '../queries/sessions';

const SESSION_MS = 60 * DAY_MS;

export interface Caller {
  userId: string;
  /** The sign-in that this token belongs to, not a live walk. */
  signInId: string;
}

const keyOf = ({ settings }: ServerParts) => Buffer.from(settings.SERVER_SECRET);

export async function issueSessionToken(
  parts: ServerParts,
  tx: Queryable,
  userId: string,
  now: Date,
) {
  const expiresAt = new Date(now.getTime() + SESSION_MS);
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setJti(await insertSession(tx, userId, now, expiresAt))
    .setExpirationTime(expiresAt)
    .sign(keyOf(parts));
}

/** A database fault passes through as itself, so that an outage signs nobody out. */
export async function requireSession(parts: ServerParts, token: string): Promise<Caller> {
  const currentDate = parts.clock.now();
  const verified = await jwtVerify(token, keyOf(parts), {
    algorithms: ['HS256'],
    currentDate,
  }).catch(() => null);
  const signInId = verified?.payload.jti;
  const userId = signInId && (await sessionOwner(parts.db, signInId, currentDate));
  if (!signInId || !userId) throw refusal('signed-out');
  return { userId, signInId };
}
