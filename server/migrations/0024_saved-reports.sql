-- With a period_preset such as last_month, each run works out its own dates, and "from" and "to"
-- hold only the dates at the time of saving.
CREATE TABLE saved_reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  created_by uuid GENERATED ALWAYS AS (user_id) STORED,
  name text NOT NULL,
  metrics text[] NOT NULL CHECK (cardinality(metrics) > 0),
  group_by text NOT NULL CHECK (group_by IN ('region', 'dealer', 'user')),
  period_preset text,
  "from" date NOT NULL,
  "to" date NOT NULL,
  filters jsonb NOT NULL DEFAULT '{}',
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CHECK ("to" >= "from")
);

CREATE INDEX ON saved_reports (user_id, created_at, id);

ALTER TABLE saved_reports ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, DELETE ON saved_reports TO showlane_staff;
CREATE POLICY user_scope ON saved_reports TO showlane_staff
  USING (user_id = (SELECT get_current_user_id()));
