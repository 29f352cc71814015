-- Gives a table with owner_id and dealer_id the four scopes of customer records.
CREATE PROCEDURE create_customer_record_policies(table_name regclass)
LANGUAGE plpgsql AS $$
BEGIN
  EXECUTE format($policies$
    ALTER TABLE %1$s ENABLE ROW LEVEL SECURITY;
    GRANT SELECT ON %1$s TO showlane_staff;
    CREATE POLICY user_scope ON %1$s TO showlane_user
      USING (owner_id = (SELECT get_current_user_id()))
      WITH CHECK (owner_id = get_current_user_id() AND dealer_id = get_current_org_id());
    CREATE POLICY dealer_scope ON %1$s TO showlane_dealer
      USING (dealer_id = (SELECT get_current_org_id()));
    CREATE POLICY region_scope ON %1$s FOR SELECT TO showlane_region
      USING (dealer_id = ANY (ARRAY(SELECT id FROM current_region_dealers)));
    CREATE POLICY national_scope ON %1$s FOR SELECT TO showlane_national USING (true);
  $policies$, table_name);
END $$;

-- first_owner_id and closed_owner_id store credit when it is earned, so that reassigning
-- never rewrites past figures. last_open_status is the status that reopening restores.
CREATE TABLE prospects (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  dealer_id uuid NOT NULL REFERENCES organisations,
  owner_id uuid NOT NULL REFERENCES users,
  first_owner_id uuid NOT NULL REFERENCES users,
  closed_owner_id uuid REFERENCES users,
  created_by uuid NOT NULL REFERENCES users,
  name text NOT NULL,
  phone text,
  email text,
  postal_address text,
  search_text text NOT NULL,
  consent_email boolean NOT NULL DEFAULT false,
  consent_sms boolean NOT NULL DEFAULT false,
  consent_post boolean NOT NULL DEFAULT false,
  source text NOT NULL CHECK (source IN ('walk_in', 'phone', 'web', 'referral', 'campaign', 'fleet')),
  model_interest_id uuid REFERENCES models,
  fleet_customer_id uuid REFERENCES fleet_customers,
  status text NOT NULL DEFAULT 'new'
    CHECK (status IN ('new', 'contacted', 'test_drive', 'quoted', 'won', 'lost')),
  last_open_status text CHECK (last_open_status IN ('new', 'contacted', 'test_drive', 'quoted')),
  lost_reason text CHECK (lost_reason IN ('price', 'finance', 'competitor', 'no_stock', 'other')),
  lost_competitor text,
  duplicate_of_id uuid REFERENCES prospects,
  first_contacted_at timestamptz(3),
  last_contacted_at timestamptz(3),
  closed_at timestamptz(3),
  deletion_requested_at timestamptz(3),
  erased_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  -- Child tables reference these three columns, so a child row always has its prospect's scope.
  UNIQUE (id, dealer_id, owner_id),
  CHECK ((status IN ('won', 'lost')) = (closed_at IS NOT NULL)),
  CHECK ((status = 'lost') = (lost_reason IS NOT NULL)),
  CHECK (lost_reason IS DISTINCT FROM 'competitor' OR lost_competitor IS NOT NULL),
  CHECK (NOT consent_email OR email IS NOT NULL),
  CHECK (NOT consent_sms OR phone IS NOT NULL),
  CHECK (NOT consent_post OR postal_address IS NOT NULL)
);

-- Index-only scans skip a table's page only if it was vacuumed since its last change. Free space
-- in a page lets an update that changes no indexed column leave the indexes alone.
ALTER TABLE prospects SET (
  autovacuum_vacuum_scale_factor = 0.005, autovacuum_vacuum_insert_scale_factor = 0.005, fillfactor = 90
);

-- The list indexes, one for each scope. They hold every column that a list filters or counts by.
CREATE INDEX prospects_owner_list ON prospects (owner_id, created_at, id)
  INCLUDE (dealer_id, status, source, search_text, duplicate_of_id, closed_at, erased_at);
CREATE INDEX prospects_dealer_list ON prospects (dealer_id, created_at, id)
  INCLUDE (
    status, source, search_text, duplicate_of_id, closed_at, erased_at,
    -- For metric_created_prospects.
    first_owner_id, first_contacted_at, last_open_status
  );
CREATE INDEX prospects_national_list ON prospects (created_at, id)
  INCLUDE (dealer_id, status, source, search_text, duplicate_of_id, closed_at, erased_at);

CREATE INDEX ON prospects (owner_id, status) WHERE duplicate_of_id IS NULL;
CREATE INDEX ON prospects (phone) WHERE phone IS NOT NULL;
CREATE INDEX ON prospects (email) WHERE email IS NOT NULL;

CREATE TRIGGER set_updated_at BEFORE UPDATE ON prospects
  FOR EACH ROW EXECUTE FUNCTION set_updated_at();

CALL create_customer_record_policies('prospects');
GRANT INSERT, UPDATE ON prospects TO showlane_user, showlane_dealer;
