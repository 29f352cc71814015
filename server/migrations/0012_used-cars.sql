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
  appraisal numeric(12, 2) CHECK (appraisal >= 0),
  asking numeric(12, 2) CHECK (asking >= 0),
  status text NOT NULL DEFAULT 'appraised' CHECK (status IN ('appraised', 'in_stock', 'reserved', 'sold')),
  trade_in_prospect_id uuid REFERENCES prospects,
  trade_in_offer numeric(12, 2) CHECK (trade_in_offer >= 0),
  reserved_prospect_id uuid REFERENCES prospects,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (dealer_id, vin)
);

CALL create_dealer_record_policies('used_cars');
GRANT INSERT, UPDATE ON used_cars TO showlane_user, showlane_dealer;
