import type { Feedback } from '@amblekin/core/contracts/feedback';
import type { Queryable } from '../database/pool';

export async function insertFeedback(
  db: Queryable,
  userId: string,
  { kind, text }: Feedback,
  now: Date,
) {
  await db.rows('INSERT INTO feedback (user_id, kind, text, created_at) VALUES ($1, $2, $3, $4)', [
    userId,
    kind,
    text,
    now,
  ]);
}
