-- Up Migration

-- Without a group, an invite is to be its maker's friend.
CREATE TABLE invites (
  code text PRIMARY KEY,
  maker_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  group_id uuid REFERENCES groups ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  revoked boolean NOT NULL DEFAULT false
);
CREATE INDEX ON invites (maker_id);
CREATE INDEX ON invites (group_id) WHERE group_id IS NOT NULL;
CREATE INDEX ON invites (expires_at);

-- A keyed hash of Apple's verified address. The address itself is never stored.
ALTER TABLE users ADD COLUMN email_digest text;
CREATE INDEX ON users (email_digest) WHERE findable_by_email;

CREATE TYPE report_reason AS ENUM ('spam', 'abuse', 'cheating', 'other');

CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reporter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  target_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  group_id uuid REFERENCES groups ON DELETE SET NULL,
  reason report_reason NOT NULL,
  note text NOT NULL CHECK (char_length(note) <= 500),
  created_at timestamptz NOT NULL,
  closed_at timestamptz,
  outcome text
);
CREATE INDEX ON reports (reporter_id);
CREATE INDEX ON reports (target_user_id);
CREATE INDEX ON reports (group_id) WHERE group_id IS NOT NULL;

-- The rate limits that every instance must agree on.
CREATE TABLE allowances (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  name text NOT NULL,
  used integer NOT NULL,
  renews_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, name)
);
