-- Up Migration

ALTER TABLE users ADD COLUMN muted_notices text[] NOT NULL DEFAULT '{}';

-- A notice holds references, not words, so that a rename, a block or a deletion reaches it too.
CREATE TABLE notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL,
  once_key text NOT NULL,
  actor_id uuid REFERENCES users ON DELETE CASCADE,
  group_id uuid REFERENCES groups ON DELETE CASCADE,
  session_id uuid,
  detail text,
  created_at timestamptz NOT NULL,
  -- The end of quiet hours, if it came during them. Null is only for someone in the app.
  due_at timestamptz,
  pushed boolean NOT NULL DEFAULT false,
  shown boolean NOT NULL DEFAULT false,
  UNIQUE (user_id, kind, once_key)
);
CREATE INDEX ON notices (actor_id);
CREATE INDEX ON notices (group_id) WHERE group_id IS NOT NULL;
CREATE INDEX ON notices (due_at) WHERE NOT pushed;
CREATE INDEX ON notices (created_at);
