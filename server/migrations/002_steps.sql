-- Up Migration

CREATE TABLE step_snapshots (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  date date NOT NULL,
  steps integer NOT NULL CHECK (steps >= 0),
  distance_m integer NOT NULL CHECK (distance_m >= 0),
  flagged boolean NOT NULL GENERATED ALWAYS AS (steps > 100000 OR distance_m > 100000) STORED,
  read_at timestamptz NOT NULL,
  -- No finer than a JavaScript Date, so that ties break alike in SQL, in cursors and on the phone.
  updated_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, date)
) WITH (fillfactor = 90);

-- Each upload rewrites its sender's row. Room on the page spares the indexes.
ALTER TABLE users SET (fillfactor = 90);

-- The first instant at which someone has been silent for more than 30 days.
CREATE FUNCTION silent_from(uploaded_at timestamptz) RETURNS timestamptz
LANGUAGE sql STABLE PARALLEL SAFE
RETURN uploaded_at + interval '720 hours 1 millisecond';

CREATE FUNCTION newest_day(person uuid) RETURNS SETOF step_snapshots
LANGUAGE sql STABLE PARALLEL SAFE AS $$
  SELECT * FROM step_snapshots WHERE user_id = person ORDER BY date DESC LIMIT 1
$$;

-- Every board takes its totals from here. In public, a flagged day adds nothing.
CREATE FUNCTION step_total(person uuid, first_date date, last_date date, in_public boolean)
RETURNS TABLE (steps integer, distance_m integer, flagged boolean, updated_at timestamptz)
LANGUAGE sql STABLE PARALLEL SAFE AS $$
  SELECT
    coalesce(sum(steps) FILTER (WHERE NOT (flagged AND in_public)), 0)::integer,
    coalesce(sum(distance_m) FILTER (WHERE NOT (flagged AND in_public)), 0)::integer,
    coalesce(bool_or(flagged), false),
    coalesce(
      max(updated_at) FILTER (WHERE NOT (flagged AND in_public)),
      (SELECT updated_at FROM newest_day(person)))
  FROM step_snapshots WHERE user_id = person AND date BETWEEN first_date AND last_date
$$;
