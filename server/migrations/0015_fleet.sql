CREATE TABLE fleet_vehicles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  dealer_id uuid NOT NULL REFERENCES organisations,
  created_by uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('test_drive', 'courtesy')),
  plate text NOT NULL,
  model_id uuid NOT NULL REFERENCES models,
  colour_hex text,
  status text NOT NULL DEFAULT 'available' CHECK (status IN ('available', 'booked', 'out', 'maintenance')),
  mileage_km integer NOT NULL CHECK (mileage_km >= 0),
  active boolean NOT NULL DEFAULT true,
  UNIQUE (id, dealer_id)
);

CALL create_dealer_record_policies('fleet_vehicles');
GRANT INSERT, UPDATE ON fleet_vehicles TO showlane_dealer;

-- owner_id is the prospect's owner, or the creator when the booking has no prospect.
CREATE TABLE bookings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  vehicle_id uuid NOT NULL,
  prospect_id uuid,
  dealer_id uuid NOT NULL,
  owner_id uuid NOT NULL REFERENCES users,
  created_by uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('test_drive', 'courtesy')),
  customer_name text NOT NULL,
  customer_phone text,
  start timestamptz(3) NOT NULL,
  "end" timestamptz(3) NOT NULL,
  licence_checked boolean NOT NULL DEFAULT false,
  out_km integer,
  in_km integer,
  fuel_out integer CHECK (fuel_out BETWEEN 0 AND 100),
  fuel_in integer CHECK (fuel_in BETWEEN 0 AND 100),
  state text NOT NULL DEFAULT 'booked' CHECK (state IN ('booked', 'out', 'returned', 'cancelled')),
  calendar_event_id text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  FOREIGN KEY (vehicle_id, dealer_id) REFERENCES fleet_vehicles (id, dealer_id),
  FOREIGN KEY (prospect_id, dealer_id, owner_id)
    REFERENCES prospects (id, dealer_id, owner_id) ON UPDATE CASCADE,
  CHECK ("end" > start),
  CHECK (in_km >= out_km),
  CONSTRAINT bookings_no_overlap EXCLUDE USING gist (vehicle_id WITH =, tstzrange(start, "end") WITH &&)
    WHERE (state IN ('booked', 'out'))
);

CREATE INDEX ON bookings (prospect_id);

CALL create_customer_record_policies('bookings');
GRANT INSERT, UPDATE ON bookings TO showlane_user, showlane_dealer;
