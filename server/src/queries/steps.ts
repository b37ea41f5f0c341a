import type { StepUpload } from '@amblekin/core/contracts/steps';
import { ACTIVE_DAYS } from '@amblekin/core/rules/limits';
import type { Database, Queryable } from '../database/pool';
import { localDateOf } from './calendar';
import { announce } from './events';
import { refreshStandings } from './standings';
import { idsIn } from './totals';
import { isPresent } from './visibility';

export interface ReceivedUpload extends StepUpload {
  userId: string;
  receivedAt: Date;
}

// Batches on other instances may share people, so all lock them in the same order.
const LOCK_SENDERS = {
  name: 'lock-senders',
  text: `SELECT FROM users WHERE id = ANY (${idsIn('$1')}) ORDER BY id FOR NO KEY UPDATE`,
};

const STORE_UPLOADS = {
  name: 'store-uploads',
  text: `WITH upload AS (
           SELECT sent."userId" AS user_id, sent."timeZone" AS time_zone, sent."receivedAt" AS received_at, sent.days,
             least(sent."readAt", sent."receivedAt") AS read_at,
             sent."timeZone" <> u.time_zone OR (sent."receivedAt" < silent_from(u.uploaded_at)) IS NOT TRUE AS moved_or_returned
           FROM json_to_recordset($1) AS sent
             ("userId" uuid, "timeZone" text, "readAt" timestamptz, "receivedAt" timestamptz, days json),
             LATERAL (SELECT * FROM users WHERE id = sent."userId" LIMIT 1) u
           WHERE ${isPresent('u')}
         ), reading AS (
           SELECT upload.user_id, upload.read_at, upload.received_at, day.date, day.steps,
             coalesce(day."distanceM", old.distance_m, 0) AS distance_m, old.updated_at,
             coalesce(old.read_at <= upload.read_at, true) AS wins,
             day.steps <> coalesce(old.steps, 0) AS new_steps,
             day."distanceM" <> coalesce(old.distance_m, 0) AS new_distance
           FROM upload CROSS JOIN json_to_recordset(upload.days) AS day (date date, steps integer, "distanceM" integer)
           LEFT JOIN LATERAL (SELECT * FROM step_snapshots WHERE user_id = upload.user_id AND date = day.date LIMIT 1) old ON true
           WHERE ${localDateOf('upload', 'upload.received_at')} - day.date BETWEEN 0 AND ${ACTIVE_DAYS - 1}
         ), senders AS (
           UPDATE users u SET time_zone = upload.time_zone, uploaded_at = greatest(
             u.uploaded_at, CASE WHEN u.id IN (SELECT user_id FROM reading) THEN upload.received_at END)
           FROM upload WHERE u.id = upload.user_id AND u.id = ANY (${idsIn('$2')})
         ), snapshots AS (
           INSERT INTO step_snapshots (user_id, date, steps, distance_m, read_at, updated_at)
           SELECT user_id, date, steps, distance_m, read_at, CASE
             WHEN new_steps THEN received_at
             WHEN updated_at IS NOT NULL THEN updated_at
             WHEN bool_or(new_steps) OVER (PARTITION BY user_id) THEN received_at
             -- A new day that is still at zero changes no count, so it must not lose a tie.
             ELSE coalesce((SELECT updated_at FROM newest_day(reading.user_id)), received_at) END
           FROM reading WHERE wins
           ON CONFLICT (user_id, date) DO UPDATE SET steps = excluded.steps, distance_m = excluded.distance_m,
             read_at = excluded.read_at, updated_at = excluded.updated_at
         )
         SELECT user_id AS id FROM upload WHERE moved_or_returned
         UNION SELECT user_id FROM reading WHERE wins AND (new_steps OR new_distance)`,
};

/** A statement may write a row only once, so a person's second upload goes in a second round. */
function inRounds(uploads: ReceivedUpload[]) {
  const rounds: ReceivedUpload[][] = [];
  const sentSoFar = new Map<string, number>();
  for (const upload of uploads) {
    const round = sentSoFar.get(upload.userId) ?? 0;
    sentSoFar.set(upload.userId, round + 1);
    (rounds[round] ??= []).push({
      ...upload,
      // PostgreSQL refuses some offsets that ISO 8601 allows.
      readAt: new Date(upload.readAt).toISOString(),
      days: [...new Map(upload.days.map(day => [day.date, day])).values()],
    });
  }
  return rounds;
}

export const sendersOf = (uploads: ReceivedUpload[]) => [
  ...new Set(uploads.map(upload => upload.userId)),
];

async function storeTogether(tx: Queryable, uploads: ReceivedUpload[], now: Date) {
  await tx.rows(LOCK_SENDERS, [sendersOf(uploads)]);
  for (const round of inRounds(uploads)) {
    const changed = await tx.rows<{ id: string }>(STORE_UPLOADS, [
      JSON.stringify(round),
      sendersOf(round),
    ]);
    await announce(
      tx,
      'steps',
      changed.map(person => person.id),
    );
  }
  await refreshStandings(tx, sendersOf(uploads), now);
}

/** Stores a batch in one transaction, or failing that each upload alone. Returns the errors of those left out. */
export async function storeUploads(db: Database, uploads: ReceivedUpload[], now: Date) {
  const failures = new Map<ReceivedUpload, unknown>();
  async function store(some: ReceivedUpload[]) {
    try {
      await db.transaction(tx => storeTogether(tx, some, now));
    } catch (error) {
      if (some.length > 1) await Promise.all(some.map(upload => store([upload])));
      else some.forEach(upload => failures.set(upload, error));
    }
  }
  await store(uploads);
  return failures;
}
