-- Up Migration

CREATE TYPE member_role AS ENUM ('owner', 'member');

CREATE TABLE groups (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  is_public boolean NOT NULL,
  owner_id uuid NOT NULL REFERENCES users,
  time_zone text NOT NULL CHECK (timestamptz 'epoch' AT TIME ZONE time_zone IS NOT NULL),
  created_at timestamptz NOT NULL
);
CREATE INDEX ON groups (owner_id);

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
