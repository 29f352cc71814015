-- subject_name and org_id are copied from the subject, whom an administrator may not read.
-- processed_by is null when the daily job processed the request.
CREATE TABLE deletion_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  subject_kind text NOT NULL CHECK (subject_kind IN ('user', 'prospect')),
  subject_id uuid NOT NULL,
  subject_name text NOT NULL,
  org_id uuid NOT NULL REFERENCES organisations,
  created_by uuid NOT NULL REFERENCES users,
  state text NOT NULL DEFAULT 'pending' CHECK (state IN ('pending', 'done')),
  requested_at timestamptz(3) NOT NULL DEFAULT now(),
  processed_at timestamptz(3),
  processed_by uuid REFERENCES users,
  UNIQUE (subject_kind, subject_id),
  CHECK ((state = 'done') = (processed_at IS NOT NULL))
);

CREATE INDEX ON deletion_requests (state, requested_at, id);

-- Devices ask which of their prospects were erased recently.
CREATE INDEX ON prospects (owner_id, erased_at) WHERE erased_at IS NOT NULL;
CREATE INDEX ON prospects (dealer_id, erased_at) WHERE erased_at IS NOT NULL;

ALTER TABLE deletion_requests ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT (id, subject_kind, subject_id, created_by) ON deletion_requests TO showlane_member;
GRANT UPDATE ON deletion_requests TO showlane_admin;
CREATE POLICY own_account_scope ON deletion_requests TO showlane_staff
  USING (subject_kind = 'user' AND subject_id = (SELECT get_current_user_id()));
CREATE POLICY visible_prospect_scope ON deletion_requests TO showlane_staff
  USING (subject_kind = 'prospect' AND EXISTS (SELECT FROM prospects WHERE prospects.id = subject_id));
CREATE POLICY admin_scope ON deletion_requests TO showlane_admin USING (true);

-- Copies the subject's details to a new request, and stops marketing to a prospect at once.
CREATE FUNCTION open_deletion_request() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  IF NEW.subject_kind = 'user' THEN
    SELECT name, org_id INTO NEW.subject_name, NEW.org_id FROM users WHERE id = NEW.subject_id;
  ELSE
    UPDATE prospects
    SET deletion_requested_at = NEW.requested_at,
      consent_email = false, consent_sms = false, consent_post = false
    WHERE id = NEW.subject_id
    RETURNING name, dealer_id INTO NEW.subject_name, NEW.org_id;
  END IF;
  RETURN NEW;
END $$;

REVOKE EXECUTE ON FUNCTION open_deletion_request FROM PUBLIC;

CREATE TRIGGER open_deletion_request BEFORE INSERT ON deletion_requests
  FOR EACH ROW EXECUTE FUNCTION open_deletion_request();
