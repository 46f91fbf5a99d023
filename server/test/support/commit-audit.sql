-- Records every commit that leaves a room overfull or matches a ticket out of order.
CREATE TABLE violations (kind text, ticket_id uuid);

CREATE FUNCTION audit_match() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO violations
  SELECT 'overfull', NEW.id FROM rooms
  WHERE id = NEW.room_id AND capacity < (SELECT count(*) FROM tickets WHERE room_id = NEW.room_id);

  INSERT INTO violations
  SELECT 'out of order', NEW.id FROM tickets
  WHERE state = 'waiting'
    AND (NOT priority, sequence_number) < (NOT NEW.priority, NEW.sequence_number);

  INSERT INTO violations SELECT 'second room', NEW.id FROM tickets
  WHERE user_id = NEW.user_id AND id <> NEW.id AND room_id IS NOT NULL;
  RETURN NULL;
END $$;

CREATE CONSTRAINT TRIGGER audit_match AFTER UPDATE ON tickets
DEFERRABLE INITIALLY DEFERRED FOR EACH ROW
WHEN (NEW.room_id IS NOT NULL AND NEW.room_id IS DISTINCT FROM OLD.room_id)
EXECUTE FUNCTION audit_match();
