import type { Queryable } from '../database/pool';

/** The account that an Apple user had at a given moment. One opened since is not that one. */
export async function accountAt(db: Queryable, subject: string, at: Date) {
  return (
    await db.maybe<{ id: string }>(
      'SELECT id FROM users WHERE apple_subject = $1 AND deleted_at IS NULL AND created_at <= $2',
      [subject, at],
    )
  )?.id;
}

export async function keepRefreshToken(db: Queryable, userId: string, sealedToken: string) {
  await db.rows('UPDATE users SET apple_refresh_token = $2 WHERE id = $1', [userId, sealedToken]);
}

export async function queueRevocation(
  tx: Queryable,
  subjectDigest: string,
  sealedToken: string,
  now: Date,
) {
  await tx.rows(
    'INSERT INTO apple_revocations (subject_digest, refresh_token, due_at) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [subjectDigest, sealedToken, now],
  );
}

export async function dropRevocation(db: Queryable, subjectDigest: string) {
  await db.rows('DELETE FROM apple_revocations WHERE subject_digest = $1', [subjectDigest]);
}

/** Takes the due revocations, and books each one's next try: in a minute, then two, up to a day. */
export const claimDueRevocations = (db: Queryable, now: Date) =>
  db.rows<{ subjectDigest: string; sealedToken: string; attempts: number }>(
    `UPDATE apple_revocations SET attempts = attempts + 1,
       due_at = $1::timestamptz + least(2 ^ attempts, 1440) * interval '1 minute'
     WHERE subject_digest IN (SELECT subject_digest FROM apple_revocations WHERE due_at <= $1 LIMIT 50 FOR UPDATE SKIP LOCKED)
     RETURNING subject_digest AS "subjectDigest", refresh_token AS "sealedToken", attempts`,
    [now],
  );
