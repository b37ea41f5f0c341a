-- Up Migration

CREATE TYPE live_status AS ENUM ('active', 'ended');

CREATE TABLE live_sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  host_id uuid REFERENCES users ON DELETE SET NULL,
  status live_status NOT NULL DEFAULT 'active',
  started_at timestamptz NOT NULL,
  -- Where its last walker went, so that two who join each other at once still meet.
  moved_to uuid
);
CREATE INDEX ON live_sessions (host_id);
CREATE INDEX ON live_sessions (started_at) WHERE status = 'active';

-- A row outlasts the walk, so that partners can see each other's shapes afterward.
CREATE TABLE live_participants (
  session_id uuid NOT NULL REFERENCES live_sessions ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  walk_id uuid NOT NULL,
  unlisted boolean NOT NULL DEFAULT false,
  steps integer NOT NULL DEFAULT 0,
  elapsed_s integer NOT NULL DEFAULT 0,
  paused boolean NOT NULL DEFAULT false,
  -- The walk's counts when its walker was last alone. Null until the first frame.
  alone_steps integer,
  alone_s integer,
  -- Today's total less the walk's steps, for a client that does not send that total.
  day_base integer NOT NULL,
  today_date date NOT NULL,
  today_steps integer NOT NULL DEFAULT 0,
  joined_at timestamptz NOT NULL,
  counted_at timestamptz NOT NULL,
  heard_at timestamptz NOT NULL,
  left_at timestamptz,
  PRIMARY KEY (session_id, user_id)
) WITH (fillfactor = 60);
CREATE INDEX ON live_participants (user_id);
CREATE UNIQUE INDEX one_live_session_each ON live_participants (user_id) WHERE left_at IS NULL;
