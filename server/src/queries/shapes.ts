import { randomBytes } from 'node:crypto';
import { refusal } from '@amblekin/core/contracts/refusals';
import type { ArtStyle, PastPartner, ShapeUpload } from '@amblekin/core/contracts/shapes';
import type { ShapePoint } from '@amblekin/core/rules/routeArt';
import type { Queryable } from '../database/pool';
import { announce } from './events';
import { audienceOf, isPresent, maySee, watchedBy } from './visibility';

const LINK_TOKEN_BYTES = 16;
const LINK_TOKEN = /^[0-9a-f]{32}/;

/** So that a summary which a partner has open gains or loses the shape. */
async function tellPartners(tx: Queryable, ownerId: string, sessionIds: string[]) {
  if (!sessionIds.length) return;
  const partners = await tx.rows<{ id: string }>(
    `SELECT DISTINCT user_id AS id FROM live_participants
     WHERE session_id = ANY ($2) AND user_id IN ${audienceOf('$1')}`,
    [ownerId, sessionIds],
  );
  await announce(
    tx,
    'changed',
    partners.map(partner => partner.id),
  );
}

export async function storeShape(
  tx: Queryable,
  ownerId: string,
  walkId: string,
  { date, points, sessionId, earlierSessionIds, linkOnly }: ShapeUpload,
  now: Date,
) {
  const sessionIds = linkOnly ? [] : earlierSessionIds.concat(sessionId ?? []);
  // The lock waits for sharing that is being turned off, so that no shape slips in behind it.
  const shape = await tx.maybe<{ id: string }>(
    `INSERT INTO shared_shapes (owner_id, walk_id, date, points, session_ids, link_only, created_at)
     SELECT u.id, $2, $3, $4, $5, $6, $7 FROM users u
     WHERE u.id = $1 AND u.share_route_shape AND ${isPresent('u')} FOR SHARE
     ON CONFLICT (owner_id, walk_id) DO UPDATE SET date = $3, points = $4, session_ids = $5, link_only = $6
     RETURNING id`,
    [ownerId, walkId, date, JSON.stringify(points), sessionIds, linkOnly, now],
  );
  if (!shape) throw refusal('shape-sharing-off');
  await tellPartners(tx, ownerId, sessionIds);
  return shape;
}

export async function removeShape(tx: Queryable, ownerId: string, walkId: string) {
  const removed = await tx.maybe<{ sessionIds: string[] }>(
    'DELETE FROM shared_shapes WHERE owner_id = $1 AND walk_id = $2 RETURNING session_ids AS "sessionIds"',
    [ownerId, walkId],
  );
  await tellPartners(tx, ownerId, removed?.sessionIds ?? []);
}

/** Removes every shape and link that a person has shared. */
export async function removeShapesOf(tx: Queryable, ownerId: string) {
  await tx.rows('DELETE FROM shared_shapes WHERE owner_id = $1', [ownerId]);
}

export async function linkTokenFor(
  db: Queryable,
  ownerId: string,
  walkId: string,
  style?: ArtStyle,
) {
  const link = await db.maybe<{ token: string }>(
    `UPDATE shared_shapes SET link_token = coalesce(link_token, $3), link_style = coalesce($4, link_style)
     WHERE owner_id = $1 AND walk_id = $2 RETURNING link_token AS token`,
    [ownerId, walkId, randomBytes(LINK_TOKEN_BYTES).toString('hex'), style],
  );
  if (!link) throw refusal('not-found', 'That walk has no shared shape.');
  return link.token;
}

/** Forgives capitals, and the full stop or bracket that a message leaves stuck to a link. */
export async function linkedShape(db: Queryable, typed: string) {
  const token = LINK_TOKEN.exec(typed.toLowerCase())?.[0];
  if (!token) return undefined;
  return db.maybe<{ points: ShapePoint[]; style: ArtStyle }>(
    `SELECT s.points, s.link_style AS style FROM shared_shapes s
     JOIN users u ON u.id = s.owner_id AND ${isPresent('u')} WHERE s.link_token = $1`,
    [token],
  );
}

/** Those whose time in a session overlapped the viewer's. A friend of a friend is named, without a shape. */
export const pastPartners = (db: Queryable, viewerId: string, sessionIds: string[]) =>
  db.rows<PastPartner>(
    `SELECT u.id AS "userId", u.display_name AS "displayName", (
       SELECT s.points FROM shared_shapes s
       WHERE s.owner_id = u.id AND s.session_ids && met.session_ids AND u.id IN ${watchedBy('$1')}
       ORDER BY s.created_at DESC LIMIT 1) AS points
     FROM (
       SELECT theirs.user_id, array_agg(theirs.session_id) AS session_ids, min(theirs.joined_at) AS since
       FROM live_participants mine
       JOIN live_participants theirs ON theirs.session_id = mine.session_id AND theirs.user_id <> $1
         AND theirs.joined_at <= coalesce(mine.left_at, 'infinity')
         AND mine.joined_at <= coalesce(theirs.left_at, 'infinity')
       WHERE mine.user_id = $1 AND mine.session_id = ANY ($2)
       GROUP BY theirs.user_id) met
     JOIN users u ON u.id = met.user_id AND ${maySee('$1', 'u')}
     ORDER BY met.since, u.id`,
    [viewerId, sessionIds],
  );
