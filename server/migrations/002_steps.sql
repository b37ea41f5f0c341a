-- Up Migration

CREATE TABLE step_snapshots (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  date date NOT NULL,
  steps integer NOT NULL CHECK (steps >= 0),
  distance_m integer NOT NULL CHECK (distance_m >= 0),
  flagged boolean NOT NULL GENERATED ALWAYS AS (steps > 100000 OR distance_m > 100000) STORED,
  read_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, date)
);
