-- Up Migration

-- Encrypted with a key drawn from the server's secret.
ALTER TABLE users ADD COLUMN apple_refresh_token text;
CREATE INDEX ON users (deleted_at) WHERE deleted_at IS NOT NULL;
CREATE INDEX ON sessions (expires_at);

-- Outlives its account for as long as Apple cannot be reached, so it names nobody.
CREATE TABLE apple_revocations (
  subject_digest text PRIMARY KEY,
  refresh_token text NOT NULL,
  attempts integer NOT NULL DEFAULT 0,
  due_at timestamptz NOT NULL
);

CREATE TYPE feedback_kind AS ENUM ('idea', 'problem');

CREATE TABLE feedback (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind feedback_kind NOT NULL,
  text text NOT NULL CHECK (char_length(text) <= 2000),
  created_at timestamptz NOT NULL
);
CREATE INDEX ON feedback (user_id);

-- Has everyone who may have this person on a screen reload it. The payload is a ServerEvent.
CREATE PROCEDURE announce_to_acquaintances(person_id uuid) LANGUAGE sql AS $$
  SELECT pg_notify('amblekin', json_build_object('kind', 'changed', 'ids', ARRAY[id])::text) FROM (
    SELECT unnest(ARRAY[requester_id, addressee_id]) AS id FROM friendships
      WHERE person_id IN (requester_id, addressee_id)
    UNION SELECT other.user_id FROM memberships own JOIN memberships other USING (group_id)
      WHERE own.user_id = person_id
  ) acquaintances
$$;
