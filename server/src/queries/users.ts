import type { ProfileChanges, User } from '@amblekin/core/contracts/me';
import type { Queryable } from '../database/pool';

const USER_FIELDS = `
  id, display_name AS "displayName", created_at AS "createdAt", time_zone AS "timeZone",
  home_city AS "homeCity", home_county AS "homeCounty", home_state AS "homeState",
  home_country AS "homeCountry", home_country_code AS "homeCountryCode",
  share_route_shape AS "shareRouteShape", hide_start_and_finish AS "hideStartAndFinish",
  live_step_timing AS "liveStepTiming", public_boards AS "publicBoards",
  findable_by_email AS "findableByEmail", email_digest IS NOT NULL AS "hasEmail",
  muted_notices AS "mutedNotices", onboarded,
  encode(sha256(convert_to(apple_subject, 'UTF8')), 'hex') AS "walksKey"`;

export const userById = (db: Queryable, userId: string) =>
  db.one<User>(`SELECT ${USER_FIELDS} FROM users WHERE id = $1`, [userId]);

/** Finds the account of an Apple user, or opens one under a neutral name. Undefined if it is suspended. */
export const userForAppleSubject = (
  db: Queryable,
  {
    subject,
    emailDigest,
    timeZone,
  }: { subject: string; emailDigest: string | null; timeZone: string },
  now: Date,
) =>
  db.maybe<User>(
    `INSERT INTO users (apple_subject, time_zone, created_at, email_digest) VALUES ($1, $2, $3, $4)
     ON CONFLICT (apple_subject) WHERE deleted_at IS NULL
     DO UPDATE SET email_digest = coalesce($4, users.email_digest) WHERE users.suspended_at IS NULL
     RETURNING ${USER_FIELDS}`,
    [subject, timeZone, now, emailDigest],
  );

export const changeProfile = (db: Queryable, userId: string, changes: ProfileChanges) =>
  db.one<User>(
    `UPDATE users SET
       display_name = coalesce($2, display_name),
       time_zone = coalesce($3, time_zone),
       share_route_shape = coalesce($4, share_route_shape),
       hide_start_and_finish = coalesce($5, hide_start_and_finish),
       live_step_timing = coalesce($6, live_step_timing),
       public_boards = coalesce($7, public_boards),
       findable_by_email = coalesce($8, findable_by_email),
       onboarded = coalesce($9, onboarded),
       muted_notices = coalesce($10, muted_notices)
     WHERE id = $1 RETURNING ${USER_FIELDS}`,
    [
      userId,
      changes.displayName,
      changes.timeZone,
      changes.shareRouteShape,
      changes.hideStartAndFinish,
      changes.liveStepTiming,
      changes.publicBoards,
      changes.findableByEmail,
      changes.onboarded,
      changes.mutedNotices,
    ],
  );
