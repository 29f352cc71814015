-- user_id is who will do, or did, the activity. owner_id follows the prospect and sets visibility.
CREATE TABLE activities (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  prospect_id uuid NOT NULL,
  dealer_id uuid NOT NULL,
  owner_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  created_by uuid NOT NULL REFERENCES users,
  type text NOT NULL CHECK (type IN ('call', 'visit', 'email', 'sms', 'meeting')),
  due_at timestamptz(3) NOT NULL,
  duration_minutes integer NOT NULL DEFAULT 30 CHECK (duration_minutes > 0),
  done_at timestamptz(3),
  cancelled_at timestamptz(3),
  note text NOT NULL DEFAULT '',
  no_answer_count integer NOT NULL DEFAULT 0,
  sync_to_calendar boolean NOT NULL DEFAULT false,
  calendar_event_id text,
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  updated_at timestamptz(3) NOT NULL DEFAULT now(),
  FOREIGN KEY (prospect_id, dealer_id, owner_id)
    REFERENCES prospects (id, dealer_id, owner_id) ON UPDATE CASCADE,
  CHECK (done_at IS NULL OR cancelled_at IS NULL)
);

-- As for prospects, frequent vacuuming keeps the reports' scans index-only.
ALTER TABLE activities SET (
  autovacuum_vacuum_scale_factor = 0.005, autovacuum_vacuum_insert_scale_factor = 0.005
);

CREATE INDEX ON activities (prospect_id, due_at);
CREATE INDEX ON activities (owner_id, due_at, id);
CREATE INDEX ON activities (dealer_id, due_at, id);
CREATE INDEX ON activities (due_at, id);
CREATE INDEX ON activities (owner_id, due_at) WHERE done_at IS NULL AND cancelled_at IS NULL;

CREATE TRIGGER set_updated_at BEFORE UPDATE ON activities
  FOR EACH ROW EXECUTE FUNCTION set_updated_at();

CALL create_customer_record_policies('activities');
GRANT INSERT, UPDATE ON activities TO showlane_user, showlane_dealer;
