-- Up Migration

-- What each visible member has walked on the present journey, so that no read adds up days.
-- A row is written only while its person's row in `users` is locked.
CREATE TABLE contributions (
  group_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  distance_m bigint NOT NULL,
  PRIMARY KEY (group_id, user_id),
  FOREIGN KEY (group_id, user_id) REFERENCES memberships ON DELETE CASCADE
) WITH (fillfactor = 70);
CREATE INDEX ON contributions (user_id);

-- The few people whose contributions are left out.
CREATE INDEX absent_users ON users (id) WHERE deleted_at IS NOT NULL OR suspended_at IS NOT NULL;

CREATE FUNCTION counted_m(distance_m integer, flagged boolean, in_public boolean) RETURNS integer IMMUTABLE
RETURN CASE WHEN flagged AND in_public THEN 0 ELSE coalesce(distance_m, 0) END;

CREATE FUNCTION follow_distance() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE contributions c SET distance_m = c.distance_m + (
    SELECT counted_m(NEW.distance_m, NEW.flagged, g.is_public) - counted_m(OLD.distance_m, OLD.flagged, g.is_public)
    FROM groups g WHERE g.id = c.group_id)
  WHERE c.user_id = coalesce(NEW.user_id, OLD.user_id) AND coalesce(NEW.date, OLD.date) >= (
    SELECT counts_from FROM journeys WHERE group_id = c.group_id AND completed_at IS NULL);
  RETURN NULL;
END $$;

CREATE TRIGGER distance_added AFTER INSERT ON step_snapshots FOR EACH ROW
WHEN (NEW.distance_m > 0) EXECUTE FUNCTION follow_distance();

CREATE TRIGGER distance_changed AFTER UPDATE ON step_snapshots FOR EACH ROW
WHEN (NEW.distance_m <> OLD.distance_m OR NEW.flagged <> OLD.flagged) EXECUTE FUNCTION follow_distance();

CREATE TRIGGER distance_removed AFTER DELETE ON step_snapshots FOR EACH ROW
WHEN (OLD.distance_m > 0) EXECUTE FUNCTION follow_distance();
