-- dealer_id is the flagged dealer, or the flagged user's dealer, and sets visibility. A dealer's
-- staff cannot read a director's user row, so source_org_id tells them where a flag came from.
CREATE TABLE improvement_flags (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  target_org_id uuid REFERENCES organisations,
  target_user_id uuid REFERENCES users,
  dealer_id uuid NOT NULL REFERENCES organisations,
  area text NOT NULL,
  note text NOT NULL,
  state text NOT NULL DEFAULT 'open' CHECK (state IN ('open', 'done')),
  source_org_id uuid NOT NULL REFERENCES organisations,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  done_by uuid REFERENCES users,
  done_at timestamptz(3),
  CHECK (num_nonnulls(target_org_id, target_user_id) = 1),
  CHECK (target_org_id = dealer_id),
  CHECK ((state = 'done') = (done_at IS NOT NULL))
);
CREATE INDEX ON improvement_flags (state, created_at, id);
CREATE INDEX ON improvement_flags (created_at, id);
CREATE INDEX ON improvement_flags (dealer_id, state);
CREATE INDEX ON improvement_flags (target_user_id);

ALTER TABLE improvement_flags ENABLE ROW LEVEL SECURITY;
GRANT SELECT, UPDATE (state, done_by, done_at) ON improvement_flags TO showlane_staff;
GRANT INSERT ON improvement_flags TO showlane_region, showlane_national;
CREATE POLICY user_scope ON improvement_flags TO showlane_user, showlane_dealer
  USING (target_user_id = (SELECT get_current_user_id()));
CREATE POLICY dealer_scope ON improvement_flags FOR SELECT TO showlane_dealer
  USING (dealer_id = (SELECT get_current_org_id()));
CREATE POLICY dealer_owner_scope ON improvement_flags FOR UPDATE TO showlane_dealer
  USING (target_org_id = (SELECT get_current_org_id()));
CREATE POLICY region_scope ON improvement_flags TO showlane_region
  USING (dealer_id = ANY (ARRAY(SELECT id FROM current_region_dealers)));
CREATE POLICY national_scope ON improvement_flags TO showlane_national USING (true);
