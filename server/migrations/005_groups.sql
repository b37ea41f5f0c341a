-- Up Migration

CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Drops case, accents and punctuation, and with the last of these LIKE's wildcards.
CREATE FUNCTION searchable(name text) RETURNS text IMMUTABLE PARALLEL SAFE
RETURN regexp_replace(lower(unaccent('unaccent', name) COLLATE "und-x-icu"), '[[:punct:]]', '', 'g');

CREATE TABLE groups (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  search_name text NOT NULL GENERATED ALWAYS AS (searchable(name)) STORED,
  is_public boolean NOT NULL,
  owner_id uuid NOT NULL REFERENCES users,
  journey_id uuid NOT NULL DEFAULT gen_random_uuid(),
  time_zone text NOT NULL CHECK (timestamptz 'epoch' AT TIME ZONE time_zone IS NOT NULL),
  member_count integer NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL,
  -- The Monday midnight at which its next week in lines is due.
  next_week_at timestamptz NOT NULL
);
CREATE INDEX ON groups (owner_id);
CREATE INDEX ON groups (journey_id);
CREATE INDEX ON groups (next_week_at);
CREATE INDEX ON groups (member_count, id) WHERE is_public;
CREATE INDEX ON groups USING gin (search_name gin_trgm_ops) WHERE is_public;

-- A group takes a copy of a ready-made journey, so that correcting one moves nobody.
CREATE TABLE journeys (
  id uuid PRIMARY KEY,
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  title text NOT NULL,
  is_template boolean NOT NULL,
  stops json NOT NULL,
  counts_from date NOT NULL,
  -- The furthest stop ever reached. It never goes back, so no town is announced twice.
  announced_stop integer NOT NULL DEFAULT 0,
  next_stop_m integer GENERATED ALWAYS AS ((stops -> (announced_stop + 1) ->> 'cumulativeM')::integer) STORED,
  completed_at timestamptz,
  final_progress_m bigint,
  CHECK ((completed_at IS NULL) = (final_progress_m IS NULL))
);
CREATE INDEX ON journeys (group_id);
ALTER TABLE groups ADD FOREIGN KEY (journey_id) REFERENCES journeys DEFERRABLE INITIALLY DEFERRED;

CREATE TYPE member_role AS ENUM ('owner', 'member');

CREATE TABLE memberships (
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  role member_role NOT NULL,
  visible boolean NOT NULL DEFAULT true,
  week_in_lines boolean NOT NULL,
  joined_at timestamptz NOT NULL,
  PRIMARY KEY (group_id, user_id)
);
CREATE INDEX ON memberships (user_id);

-- Invitations to one person. Links and codes are in `invites`.
CREATE TABLE group_invitations (
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  inviter_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (group_id, user_id, inviter_id)
);
CREATE INDEX ON group_invitations (user_id);
CREATE INDEX ON group_invitations (inviter_id);
CREATE INDEX ON group_invitations (expires_at);

CREATE TABLE group_removals (
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  removed_at timestamptz NOT NULL,
  PRIMARY KEY (group_id, user_id)
);
CREATE INDEX ON group_removals (user_id);
