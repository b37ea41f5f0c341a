import { refusal } from '@amblekin/core/contracts/refusals';
import type { ServerParts } from '../parts';

const allowances = {
  inviteGuesses: [20, '1 hour', 'Too many wrong codes. Try again in an hour.'],
  contactMatches: [
    10,
    '1 day',
    'You have checked your contacts ten times today. Try again tomorrow.',
  ],
  homeChanges: [5, '1 day', 'The home area can be checked five times a day. Try again tomorrow.'],
  invitations: [500, '1 day', 'You have sent a great many invitations today. Try again tomorrow.'],
  messages: [
    50,
    '1 day',
    'You have sent a great many reports and messages today. Try again tomorrow.',
  ],
} as const;

type Allowance = keyof typeof allowances;

/** Counts one use across all instances, in real time. Call it outside a transaction, which could undo it. */
export async function spendAllowance(
  { db, rateScale }: ServerParts,
  userId: string,
  name: Allowance,
) {
  const [limit, span, message] = allowances[name];
  const { used } = await db.one<{ used: number }>(
    `INSERT INTO allowances AS a VALUES ($1, $2, 1, statement_timestamp() + $3::interval)
     ON CONFLICT (user_id, name) DO UPDATE SET
       used = CASE WHEN a.renews_at <= statement_timestamp() THEN 1 ELSE a.used + 1 END,
       renews_at = CASE WHEN a.renews_at <= statement_timestamp() THEN excluded.renews_at ELSE a.renews_at END
     RETURNING used`,
    [userId, name, span],
  );
  if (used > limit * rateScale) throw refusal('too-fast', message);
}

export async function refundAllowance({ db }: ServerParts, userId: string, name: Allowance) {
  await db.rows(
    'UPDATE allowances SET used = greatest(used - 1, 0) WHERE user_id = $1 AND name = $2',
    [userId, name],
  );
}
