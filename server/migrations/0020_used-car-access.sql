-- Salespeople and used-car staff share one database role, so these functions tell them apart.

CREATE INDEX ON sales (used_car_id) WHERE used_car_id IS NOT NULL;

-- Null for a salesperson, and for a car outside the caller's organisation.
CREATE FUNCTION get_used_car_appraisal(used_car_id uuid) RETURNS numeric
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT appraisal
  FROM used_cars
  WHERE id = used_car_id
    AND get_current_user_role() IN ('used_sales', 'manager', 'director')
    AND get_current_org_id() IN (SELECT id FROM list_organisation_ancestors(dealer_id))
$$;

-- As above, except that a salesperson receives the offer made to their own prospect.
CREATE FUNCTION get_trade_in_offer(used_car_id uuid) RETURNS numeric
LANGUAGE sql STABLE SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT trade_in_offer
  FROM used_cars
  WHERE id = used_car_id
    AND trade_in_offer IS NOT NULL
    AND (
      get_current_user_role() IN ('used_sales', 'manager', 'director')
      OR trade_in_owner_id = get_current_user_id()
    )
    AND get_current_org_id() IN (SELECT id FROM list_organisation_ancestors(dealer_id))
$$;

-- The trade-ins at the caller's dealer that await an appraisal, except those of lost or erased
-- prospects. Used-car staff cannot read a colleague's prospect to find that out.
CREATE FUNCTION list_pending_appraisals() RETURNS TABLE (used_car_id uuid)
LANGUAGE sql STABLE ROWS 10 SECURITY DEFINER SET search_path = public, pg_temp AS $$
  SELECT used_cars.id
  FROM used_cars
  JOIN prospects ON prospects.id = used_cars.trade_in_prospect_id
  WHERE used_cars.dealer_id = get_current_org_id()
    AND get_current_user_role() IN ('used_sales', 'manager')
    AND used_cars.is_awaiting_appraisal
    AND prospects.status IS DISTINCT FROM 'lost'
    AND prospects.erased_at IS NULL
$$;

CREATE INDEX ON used_cars (dealer_id) WHERE is_awaiting_appraisal;

REVOKE EXECUTE ON FUNCTION get_used_car_appraisal, get_trade_in_offer, list_pending_appraisals
  FROM PUBLIC;
GRANT EXECUTE ON FUNCTION get_used_car_appraisal, get_trade_in_offer, list_pending_appraisals
  TO showlane_staff;

-- A policy cannot compare a row's old and new values, so a trigger limits a salesperson's writes.
CREATE FUNCTION check_salesperson_used_car_write() RETURNS trigger
LANGUAGE plpgsql AS $$
DECLARE
  user_id uuid := get_current_user_id();
  is_allowed boolean;
BEGIN
  IF TG_OP = 'INSERT' OR OLD.status = 'sold' THEN
    -- A car arrives or comes back only as their own trade-in, unpriced.
    is_allowed := NEW.trade_in_owner_id = user_id AND NEW.is_awaiting_appraisal AND NEW.asking IS NULL;
  ELSE
    is_allowed := (NEW.appraisal, NEW.asking) IS NOT DISTINCT FROM (OLD.appraisal, OLD.asking)
      -- They correct their own trade-in until it is appraised.
      AND (
        (NEW.vin, NEW.make, NEW.model, NEW.year, NEW.mileage_km, NEW.body_style, NEW.colour_hex)
          IS NOT DISTINCT FROM
          (OLD.vin, OLD.make, OLD.model, OLD.year, OLD.mileage_km, OLD.body_style, OLD.colour_hex)
        OR (OLD.trade_in_owner_id = user_id AND OLD.is_awaiting_appraisal)
      )
      -- They leave a colleague's trade-in alone.
      AND (
        (NEW.trade_in_prospect_id, NEW.trade_in_offer)
          IS NOT DISTINCT FROM (OLD.trade_in_prospect_id, OLD.trade_in_offer)
        OR coalesce(OLD.trade_in_owner_id, user_id) = user_id
      )
      -- They reserve, release and sell a car that is in stock or reserved by them.
      AND (
        (NEW.status, NEW.reserved_prospect_id) IS NOT DISTINCT FROM (OLD.status, OLD.reserved_prospect_id)
        OR (NEW.status <> 'appraised' AND (OLD.status = 'in_stock' OR OLD.reserved_owner_id = user_id))
      );
  END IF;

  IF is_allowed IS NOT TRUE THEN
    RAISE insufficient_privilege USING MESSAGE = format('permission denied for used car %s', NEW.id);
  END IF;
  RETURN NULL;
END $$;

CREATE TRIGGER check_salesperson_used_car_write AFTER INSERT OR UPDATE ON used_cars
  FOR EACH ROW WHEN (get_current_user_role() = 'sales')
  EXECUTE FUNCTION check_salesperson_used_car_write();
