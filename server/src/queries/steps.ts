import type { StepUpload } from '@amblekin/core/contracts/steps';
import { ACTIVE_DAYS } from '@amblekin/core/rules/limits';
import type { Queryable } from '../database/pool';

export async function storeSteps(tx: Queryable, userId: string, upload: StepUpload, now: Date) {
  await tx.rows('UPDATE users SET time_zone = $2, uploaded_at = $3 WHERE id = $1', [
    userId,
    upload.timeZone,
    now,
  ]);
  await tx.rows(
    `INSERT INTO step_snapshots AS stored (user_id, date, steps, distance_m, read_at, updated_at)
     SELECT DISTINCT ON (day.date) $1, day.date, day.steps, coalesce(day."distanceM", old.distance_m, 0),
            least($4::timestamptz, $5::timestamptz), $5
     FROM json_to_recordset($2) AS day (date date, steps int, "distanceM" int)
     LEFT JOIN step_snapshots old ON old.user_id = $1 AND old.date = day.date
     WHERE ($5::timestamptz AT TIME ZONE $3)::date - day.date BETWEEN 0 AND ${ACTIVE_DAYS - 1}
     ON CONFLICT (user_id, date) DO UPDATE SET
       steps = excluded.steps, distance_m = excluded.distance_m, read_at = excluded.read_at,
       updated_at = CASE WHEN stored.steps = excluded.steps THEN stored.updated_at ELSE $5 END
     WHERE stored.read_at <= excluded.read_at`,
    [userId, JSON.stringify(upload.days), upload.timeZone, upload.readAt, now],
  );
}
