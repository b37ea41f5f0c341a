-- Up Migration

CREATE TABLE weeks_in_lines (
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  week_start date NOT NULL,
  -- A shape that arrives after this is too late for the picture.
  closes_at timestamptz NOT NULL,
  PRIMARY KEY (group_id, week_start)
);

-- Who had opted in when the picture was made. Their shapes are looked up on each reading, which is
-- how a late one joins it and a withdrawn one leaves.
CREATE TABLE week_members (
  group_id uuid NOT NULL,
  week_start date NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (group_id, week_start, user_id),
  FOREIGN KEY (group_id, week_start) REFERENCES weeks_in_lines ON DELETE CASCADE,
  FOREIGN KEY (group_id, user_id) REFERENCES memberships ON DELETE CASCADE
);
CREATE INDEX ON week_members (user_id, group_id);
