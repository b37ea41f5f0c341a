import { randomInt } from 'node:crypto';
import type { Person } from '@amblekin/core/contracts/fields';
import type { Invite } from '@amblekin/core/contracts/invites';
import { refusal } from '@amblekin/core/contracts/refusals';
import { DAY_MS } from '@amblekin/core/rules/days';
import {
  INVITE_ALPHABET,
  INVITE_DAYS,
  INVITE_LENGTH,
  invitePath,
} from '@amblekin/core/rules/inviteCode';
import type { Queryable } from '../database/pool';
import type { ServerParts } from '../parts';
import { refundAllowance, spendAllowance } from './allowances';
import { maySee } from './visibility';

const randomCode = () =>
  Array.from(
    { length: INVITE_LENGTH },
    () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)],
  ).join('');

/** An invite to a group, or with no group to be friends. One made within the hour is given again. */
export async function makeInvite(
  { db, settings }: { db: Queryable; settings: ServerParts['settings'] },
  makerId: string,
  groupId: string | null,
  now: Date,
): Promise<Invite> {
  const invite = await db.one<Omit<Invite, 'url'>>(
    `WITH recent AS (
       SELECT * FROM invites WHERE maker_id = $2 AND group_id IS NOT DISTINCT FROM $3 AND NOT revoked
       AND created_at > $4::timestamptz - interval '1 hour' LIMIT 1
     ), made AS (
       INSERT INTO invites (code, maker_id, group_id, created_at, expires_at)
       SELECT $1, $2, $3, $4, $5 WHERE NOT EXISTS (SELECT FROM recent) RETURNING *
     )
     SELECT code, expires_at AS "expiresAt" FROM (TABLE recent UNION ALL TABLE made) invite`,
    [randomCode(), makerId, groupId, now, new Date(now.getTime() + INVITE_DAYS * DAY_MS)],
  );
  return { ...invite, url: new URL(invitePath(invite.code), settings.PUBLIC_URL).href };
}

/** What a code is for, or the reason it cannot be used. Wrong codes count against the caller. */
export async function openInvite(parts: ServerParts, userId: string, code: string, now: Date) {
  // Spent first and given back, so that guesses sent all at once are counted too.
  await spendAllowance(parts, userId, 'inviteGuesses');
  const invite = await parts.db.maybe<
    Person & { groupId: string | null; revoked: boolean; expired: boolean; visible: boolean }
  >(
    `SELECT u.id AS "userId", u.display_name AS "displayName", i.group_id AS "groupId", i.revoked,
            i.expires_at <= $3 AS expired, ${maySee('$1', 'u')} AS visible
     FROM invites i JOIN users u ON u.id = i.maker_id WHERE i.code = $2`,
    [userId, code, now],
  );
  if (!invite) throw refusal('invite-unknown');
  await refundAllowance(parts, userId, 'inviteGuesses');
  if (invite.revoked) throw refusal('invite-revoked');
  if (invite.expired) throw refusal('invite-expired');
  if (!invite.visible) throw refusal('not-allowed');
  return {
    from: { userId: invite.userId, displayName: invite.displayName },
    groupId: invite.groupId,
  };
}

export async function revokeFriendInvitesOf(db: Queryable, makerId: string) {
  await db.rows('UPDATE invites SET revoked = true WHERE maker_id = $1 AND group_id IS NULL', [
    makerId,
  ]);
}
