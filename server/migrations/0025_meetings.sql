-- targets holds one { user_id, ...counts } per person. actions holds the ids of the
-- meeting_actions that the meeting went through, whether raised there or carried forward.
CREATE TABLE meeting_notes (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  dealer_id uuid NOT NULL REFERENCES organisations,
  date date NOT NULL,
  results_date date NOT NULL CHECK (results_date <= date),
  targets jsonb NOT NULL DEFAULT '[]',
  actions jsonb NOT NULL DEFAULT '[]',
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE (dealer_id, date)
);
CREATE INDEX ON meeting_notes (date, id);

-- An action has its own row because it outlives its meeting, and its owner may update only it.
CREATE TABLE meeting_actions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  dealer_id uuid NOT NULL,
  meeting_date date NOT NULL,
  owner_id uuid NOT NULL REFERENCES users,
  text text NOT NULL,
  done_at timestamptz(3),
  FOREIGN KEY (dealer_id, meeting_date) REFERENCES meeting_notes (dealer_id, date)
);
CREATE INDEX ON meeting_actions (dealer_id, meeting_date);
CREATE INDEX ON meeting_actions (dealer_id, done_at);
CREATE INDEX ON meeting_actions (owner_id, done_at);

ALTER TABLE meeting_notes ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON meeting_notes TO showlane_dealer, showlane_region, showlane_national;
GRANT INSERT, UPDATE (results_date, targets, actions) ON meeting_notes TO showlane_dealer;
CREATE POLICY dealer_scope ON meeting_notes TO showlane_dealer
  USING (dealer_id = (SELECT get_current_org_id()));
CREATE POLICY region_scope ON meeting_notes FOR SELECT TO showlane_region
  USING (dealer_id = ANY (ARRAY(SELECT id FROM current_region_dealers)));
CREATE POLICY national_scope ON meeting_notes FOR SELECT TO showlane_national USING (true);

ALTER TABLE meeting_actions ENABLE ROW LEVEL SECURITY;
GRANT SELECT, UPDATE (done_at) ON meeting_actions TO showlane_staff;
GRANT INSERT, UPDATE (owner_id, text), DELETE ON meeting_actions TO showlane_dealer;
CREATE POLICY user_scope ON meeting_actions TO showlane_user
  USING (owner_id = (SELECT get_current_user_id()) AND dealer_id = (SELECT get_current_org_id()));
CREATE POLICY dealer_scope ON meeting_actions TO showlane_dealer
  USING (dealer_id = (SELECT get_current_org_id()));
CREATE POLICY region_scope ON meeting_actions FOR SELECT TO showlane_region
  USING (dealer_id = ANY (ARRAY(SELECT id FROM current_region_dealers)));
CREATE POLICY national_scope ON meeting_actions FOR SELECT TO showlane_national USING (true);
