-- Activities and test drives in one shape, for Today, the agenda, timelines and calendar sync.
CREATE VIEW agenda_items WITH (security_invoker) AS
SELECT
  id, prospect_id, dealer_id, owner_id, user_id, type, due_at, duration_minutes, note,
  CASE
    WHEN done_at IS NOT NULL THEN 'done'
    WHEN cancelled_at IS NOT NULL THEN 'cancelled'
    ELSE 'open'
  END AS state,
  -- Equal to state = 'open', in the form that the partial indexes match.
  done_at IS NULL AND cancelled_at IS NULL AS is_open,
  done_at, cancelled_at, no_answer_count, sync_to_calendar, calendar_event_id
FROM activities
UNION ALL
SELECT
  id, prospect_id, dealer_id, owner_id, owner_id, kind, start,
  (extract(epoch FROM "end" - start) / 60)::integer,
  (
    SELECT models.name || ' · ' || fleet_vehicles.plate
    FROM fleet_vehicles JOIN models ON models.id = fleet_vehicles.model_id
    WHERE fleet_vehicles.id = bookings.vehicle_id
  ),
  CASE state WHEN 'returned' THEN 'done' WHEN 'cancelled' THEN 'cancelled' ELSE 'open' END,
  state IN ('booked', 'out'),
  NULL, NULL, 0, true, calendar_event_id
FROM bookings
WHERE kind = 'test_drive';

-- The one definition of a prospect's next steps.
CREATE VIEW planned_steps WITH (security_invoker) AS
SELECT id, prospect_id, dealer_id, owner_id, type, due_at FROM agenda_items WHERE is_open;

GRANT SELECT ON agenda_items, planned_steps TO showlane_staff;

-- Reassigning a prospect cascades to owner_id. Open work then moves to the new owner, whose phone
-- makes its own calendar event. Completed work keeps its credit.
CREATE FUNCTION reassign_activity() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  NEW.user_id := NEW.owner_id;
  RETURN NEW;
END $$;

CREATE FUNCTION clear_calendar_event_id() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  NEW.calendar_event_id := NULL;
  RETURN NEW;
END $$;

CREATE TRIGGER reassign_activity BEFORE UPDATE OF owner_id ON activities
  FOR EACH ROW
  WHEN (OLD.owner_id <> NEW.owner_id AND NEW.done_at IS NULL AND NEW.cancelled_at IS NULL)
  EXECUTE FUNCTION reassign_activity();

-- A device may turn sync off without knowing that another has claimed the event.
CREATE TRIGGER clear_calendar_event_id BEFORE UPDATE OF owner_id, sync_to_calendar ON activities
  FOR EACH ROW
  WHEN (OLD.owner_id <> NEW.owner_id OR (OLD.sync_to_calendar AND NOT NEW.sync_to_calendar))
  EXECUTE FUNCTION clear_calendar_event_id();

CREATE TRIGGER clear_calendar_event_id BEFORE UPDATE OF owner_id ON bookings
  FOR EACH ROW WHEN (OLD.owner_id <> NEW.owner_id) EXECUTE FUNCTION clear_calendar_event_id();
