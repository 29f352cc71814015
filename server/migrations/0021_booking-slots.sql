-- A slot is a booking without its customer. A salesperson reads only their own rows of bookings,
-- and reads colleagues' slots through the functions below.
CREATE VIEW booking_slots WITH (security_invoker) AS
SELECT
  id, vehicle_id, dealer_id, owner_id, kind, start, "end", state, no_show, licence_checked,
  out_km, in_km, fuel_out, fuel_in, checked_out_at, returned_at
FROM bookings;

GRANT SELECT ON booking_slots TO showlane_staff;

-- The caller check of those functions, inside which row-level security does not apply.
CREATE FUNCTION is_vehicle_in_scope(target_vehicle_id uuid) RETURNS boolean
LANGUAGE plpgsql STABLE AS $$
BEGIN
  RETURN EXISTS (
    SELECT FROM fleet_vehicles, list_organisation_ancestors(fleet_vehicles.dealer_id) AS ancestor
    WHERE fleet_vehicles.id = target_vehicle_id AND ancestor.id = get_current_org_id()
  );
END $$;

-- A vehicle's slots that end after ends_after. A slot whose car is still out has not ended.
CREATE FUNCTION list_booking_slots(target_vehicle_id uuid, ends_after timestamptz DEFAULT '-infinity')
RETURNS SETOF booking_slots
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp ROWS 10 AS $$
  SELECT * FROM booking_slots
  WHERE vehicle_id = target_vehicle_id AND is_vehicle_in_scope(target_vehicle_id)
    AND (coalesce(returned_at, "end") > ends_after OR state = 'out')
$$;

CREATE FUNCTION find_booking_slot(booking_id uuid) RETURNS SETOF booking_slots
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp ROWS 1 AS $$
  SELECT * FROM booking_slots WHERE id = booking_id AND is_vehicle_in_scope(vehicle_id)
$$;

-- Anyone at the dealer can take a car back. Returns no row unless the booking's state was "out".
CREATE FUNCTION record_booking_return(booking_id uuid, new_in_km integer, new_fuel_in integer)
RETURNS SETOF uuid
LANGUAGE sql SECURITY DEFINER SET search_path = public, pg_temp ROWS 1 AS $$
  UPDATE bookings
  SET state = 'returned', in_km = new_in_km, fuel_in = new_fuel_in, returned_at = now()
  WHERE id = booking_id AND dealer_id = get_current_org_id() AND state = 'out'
  RETURNING id
$$;

REVOKE EXECUTE ON FUNCTION list_booking_slots, find_booking_slot, record_booking_return FROM PUBLIC;
GRANT EXECUTE ON FUNCTION list_booking_slots, find_booking_slot TO showlane_staff;
GRANT EXECUTE ON FUNCTION record_booking_return TO showlane_user, showlane_dealer;
