-- The status "booked" depends on the clock, so it is derived on reading and never stored.
-- fuel_level is the percentage recorded at the latest check-out or return.
CREATE TABLE fleet_vehicles (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  dealer_id uuid NOT NULL REFERENCES organisations,
  created_by uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('test_drive', 'courtesy')),
  plate text NOT NULL,
  model_id uuid NOT NULL REFERENCES models,
  colour_hex text,
  status text NOT NULL DEFAULT 'available' CHECK (status IN ('available', 'out', 'maintenance')),
  mileage_km integer NOT NULL CHECK (mileage_km >= 0),
  fuel_level integer CHECK (fuel_level BETWEEN 0 AND 100),
  active boolean NOT NULL DEFAULT true,
  UNIQUE (id, dealer_id)
);

CREATE UNIQUE INDEX fleet_vehicles_unique_plate
  ON fleet_vehicles (dealer_id, translate(plate, ' -', ''));

CALL create_dealer_record_policies('fleet_vehicles');
GRANT INSERT, UPDATE ON fleet_vehicles TO showlane_dealer;
GRANT UPDATE (status, mileage_km, fuel_level) ON fleet_vehicles TO showlane_user;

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
  no_show boolean NOT NULL DEFAULT false,
  calendar_event_id text,
  checked_out_at timestamptz(3),
  returned_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  FOREIGN KEY (vehicle_id, dealer_id) REFERENCES fleet_vehicles (id, dealer_id),
  FOREIGN KEY (prospect_id, dealer_id, owner_id)
    REFERENCES prospects (id, dealer_id, owner_id) ON UPDATE CASCADE,
  CHECK ("end" > start),
  CHECK (in_km >= out_km),
  CHECK (NOT no_show OR state = 'cancelled'),
  CONSTRAINT bookings_no_overlap EXCLUDE USING gist (vehicle_id WITH =, tstzrange(start, "end") WITH &&)
    WHERE (state IN ('booked', 'out'))
);

CREATE INDEX ON bookings (prospect_id);
CREATE INDEX ON bookings (vehicle_id, coalesce(returned_at, "end"));
CREATE INDEX ON bookings (owner_id, start);
CREATE INDEX ON bookings (dealer_id, start);
CREATE INDEX ON bookings (start);
CREATE INDEX ON bookings (owner_id, start) WHERE state IN ('booked', 'out');
CREATE INDEX ON bookings (dealer_id, start) WHERE state IN ('booked', 'out');
CREATE INDEX ON bookings (start) WHERE state IN ('booked', 'out');
CREATE UNIQUE INDEX bookings_single_check_out ON bookings (vehicle_id) WHERE state = 'out';

CALL create_customer_record_policies('bookings');
GRANT INSERT, UPDATE ON bookings TO showlane_user, showlane_dealer;
