-- Up Migration

-- What moderators use from the database console. It runs with its owner's rights, so a moderator's
-- role needs this schema and no table.
CREATE SCHEMA moderation;

CREATE VIEW moderation.open_reports AS
  SELECT r.id, r.created_at, r.reason, r.note,
         r.target_user_id, target.display_name AS target_name, target.suspended_at,
         count(*) OVER (PARTITION BY r.target_user_id) AS open_against_target,
         r.group_id, g.name AS group_name, r.reporter_id, reporter.display_name AS reporter_name
  FROM reports r
  JOIN users target ON target.id = r.target_user_id
  JOIN users reporter ON reporter.id = r.reporter_id
  LEFT JOIN groups g ON g.id = r.group_id
  WHERE r.closed_at IS NULL
  ORDER BY r.created_at;

CREATE INDEX ON step_snapshots (date) WHERE flagged;

CREATE VIEW moderation.flagged_days AS
  SELECT s.date, s.steps, s.distance_m, s.user_id, u.display_name
  FROM step_snapshots s JOIN users u ON u.id = s.user_id
  WHERE s.flagged
  ORDER BY s.date DESC;

CREATE VIEW moderation.feedback AS
  SELECT f.id, f.created_at, f.kind, f.text, f.user_id, u.display_name
  FROM feedback f JOIN users u ON u.id = f.user_id
  ORDER BY f.created_at DESC;

-- INTO STRICT makes a mistyped id an error instead of a change to nothing.

CREATE PROCEDURE moderation.close_report(report_id uuid, what_was_done text)
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE reports SET closed_at = now(), outcome = what_was_done
  WHERE id = report_id RETURNING id INTO STRICT report_id;
END $$;

CREATE PROCEDURE moderation.reset_name(person_id uuid)
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE users SET display_name = DEFAULT WHERE id = person_id RETURNING id INTO STRICT person_id;
  CALL announce_to_acquaintances(person_id);
END $$;

CREATE PROCEDURE moderation.remove_group(doomed_id uuid)
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  DELETE FROM groups WHERE id = doomed_id RETURNING id INTO STRICT doomed_id;
END $$;

CREATE PROCEDURE moderation.suspend(person_id uuid)
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE users SET suspended_at = now() WHERE id = person_id RETURNING id INTO STRICT person_id;
  DELETE FROM sessions WHERE user_id = person_id;
  PERFORM pg_notify('amblekin', json_build_object('kind', 'signedOut', 'ids', ARRAY[person_id])::text);
  CALL announce_to_acquaintances(person_id);
  PERFORM refresh_standings(ARRAY[person_id], now());
END $$;

-- They are back on the public boards with their next upload.
CREATE PROCEDURE moderation.reinstate(person_id uuid)
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE users SET suspended_at = NULL WHERE id = person_id RETURNING id INTO STRICT person_id;
END $$;
