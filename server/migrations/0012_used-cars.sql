-- Gives a table with dealer_id the scopes of records that a whole dealer shares.
CREATE PROCEDURE create_dealer_record_policies(table_name regclass)
LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format($policies$
    ALTER TABLE %1$s ENABLE ROW LEVEL SECURITY;
    GRANT SELECT ON %1$s TO showlane_staff;
    CREATE POLICY dealer_scope ON %1$s TO showlane_user, showlane_dealer
      USING (dealer_id = (SELECT get_current_org_id()));
    CREATE POLICY region_scope ON %1$s FOR SELECT TO showlane_region
      USING (dealer_id = ANY (ARRAY(SELECT id FROM current_region_dealers)));
    CREATE POLICY national_scope ON %1$s FOR SELECT TO showlane_national USING (true);
  $policies$, table_name);
END $$;

-- The two owner columns follow their prospects, so colleagues can be told whose deal a car is part
-- of without seeing the customer. buyer_prospect_id identifies the latest sale of a sold car.
CREATE TABLE used_cars (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  dealer_id uuid NOT NULL REFERENCES organisations,
  created_by uuid NOT NULL REFERENCES users,
  vin char(17) NOT NULL CHECK (vin ~ '^[A-HJ-NPR-Z0-9]{17}$'),
  make text NOT NULL,
  model text NOT NULL,
  year integer NOT NULL,
  mileage_km integer NOT NULL CHECK (mileage_km >= 0),
  body_style text CHECK (body_style IN ('hatchback', 'saloon', 'estate', 'suv', 'coupe', 'van')),
  colour_hex text,
  search_text text NOT NULL DEFAULT '',
  appraisal numeric(12, 2) CHECK (appraisal >= 0),
  asking numeric(12, 2) CHECK (asking >= 0),
  status text NOT NULL DEFAULT 'appraised' CHECK (status IN ('appraised', 'in_stock', 'reserved', 'sold')),
  is_awaiting_appraisal boolean GENERATED ALWAYS AS (status = 'appraised' AND appraisal IS NULL) STORED,
  trade_in_prospect_id uuid,
  trade_in_owner_id uuid,
  trade_in_offer numeric(12, 2) CHECK (trade_in_offer >= 0),
  reserved_prospect_id uuid,
  reserved_owner_id uuid,
  buyer_prospect_id uuid REFERENCES prospects,
  arrived_at timestamptz(3) NOT NULL DEFAULT now(),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (dealer_id, vin),
  FOREIGN KEY (trade_in_prospect_id, dealer_id, trade_in_owner_id)
    REFERENCES prospects (id, dealer_id, owner_id) ON UPDATE CASCADE,
  FOREIGN KEY (reserved_prospect_id, dealer_id, reserved_owner_id)
    REFERENCES prospects (id, dealer_id, owner_id) ON UPDATE CASCADE,
  CONSTRAINT linked_prospects_are_visible CHECK (
    (trade_in_prospect_id IS NULL) = (trade_in_owner_id IS NULL)
    AND (reserved_prospect_id IS NULL) = (reserved_owner_id IS NULL)
  ),
  CHECK (status NOT IN ('in_stock', 'reserved') OR asking IS NOT NULL),
  CHECK (status = 'reserved' OR reserved_prospect_id IS NULL),
  CHECK (status = 'sold' OR buyer_prospect_id IS NULL)
);

CREATE INDEX ON used_cars (dealer_id, status) INCLUDE (asking);
CREATE INDEX ON used_cars ((status <> 'appraised'), arrived_at, id);
CREATE INDEX ON used_cars (trade_in_prospect_id) WHERE trade_in_prospect_id IS NOT NULL;
CREATE INDEX ON used_cars (reserved_prospect_id) WHERE reserved_prospect_id IS NOT NULL;

CALL create_dealer_record_policies('used_cars');
GRANT INSERT, UPDATE ON used_cars TO showlane_user, showlane_dealer;

-- Every column but two, which only get_used_car_appraisal and get_trade_in_offer return.
REVOKE SELECT ON used_cars FROM showlane_staff;
GRANT SELECT (
  id, dealer_id, created_by, vin, make, model, year, mileage_km, body_style, colour_hex, search_text,
  asking, status, is_awaiting_appraisal, trade_in_prospect_id, trade_in_owner_id,
  reserved_prospect_id, reserved_owner_id, buyer_prospect_id, arrived_at, created_at
) ON used_cars TO showlane_staff;

-- Runs under the caller's policies, so a prospect that they cannot see yields no owner and
-- violates linked_prospects_are_visible. OLD is null for an insert.
CREATE FUNCTION set_used_car_owner_ids() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  IF NEW.trade_in_prospect_id IS DISTINCT FROM OLD.trade_in_prospect_id THEN
    NEW.trade_in_owner_id := (SELECT owner_id FROM prospects WHERE id = NEW.trade_in_prospect_id);
  END IF;
  IF NEW.reserved_prospect_id IS DISTINCT FROM OLD.reserved_prospect_id THEN
    NEW.reserved_owner_id := (SELECT owner_id FROM prospects WHERE id = NEW.reserved_prospect_id);
  END IF;
  RETURN NEW;
END $$;

CREATE TRIGGER set_used_car_owner_ids
  BEFORE INSERT OR UPDATE OF trade_in_prospect_id, reserved_prospect_id ON used_cars
  FOR EACH ROW EXECUTE FUNCTION set_used_car_owner_ids();
