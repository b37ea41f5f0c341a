-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  apple_subject text NOT NULL,
  display_name text NOT NULL DEFAULT 'Walker ' || (1000 + floor(random() * 9000)),
  -- The conversion raises an error for a zone that this PostgreSQL does not know.
  time_zone text NOT NULL CHECK (timestamptz 'epoch' AT TIME ZONE time_zone IS NOT NULL),
  home_city text,
  home_county text,
  home_state text,
  home_country text,
  home_country_code text,
  share_route_shape boolean NOT NULL DEFAULT false,
  hide_start_and_finish boolean NOT NULL DEFAULT true,
  live_step_timing boolean NOT NULL DEFAULT true,
  public_boards boolean NOT NULL DEFAULT true,
  findable_by_email boolean NOT NULL DEFAULT false,
  onboarded boolean NOT NULL DEFAULT false,
  created_at timestamptz NOT NULL,
  uploaded_at timestamptz,
  suspended_at timestamptz,
  deleted_at timestamptz
);

-- A deleted account frees its Apple user at once, before its rows are erased.
CREATE UNIQUE INDEX users_apple_subject ON users (apple_subject) WHERE deleted_at IS NULL;

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  created_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE used_nonces (
  nonce_hash text PRIMARY KEY,
  expires_at timestamptz NOT NULL
);
