-- Up Migration

CREATE TABLE shared_shapes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  owner_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  walk_id uuid NOT NULL,
  -- The walker's own date at Start.
  date date NOT NULL,
  -- [{x, y}] within 0-1.
  points jsonb NOT NULL,
  -- The live sessions whose partners may see it.
  session_ids uuid[] NOT NULL DEFAULT '{}',
  -- Shown to those who hold its link, and never to partners or groups.
  link_only boolean NOT NULL DEFAULT false,
  link_token text UNIQUE,
  link_style text NOT NULL DEFAULT 'night',
  created_at timestamptz NOT NULL,
  UNIQUE (owner_id, walk_id)
);
CREATE INDEX ON shared_shapes (owner_id, date);
