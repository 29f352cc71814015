-- Triggers write both tables, so no code path can change a status or a consent unrecorded.
-- user_id is null when no user made the change, as with an unsubscribe link.

CREATE TABLE status_changes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  prospect_id uuid NOT NULL,
  dealer_id uuid NOT NULL,
  owner_id uuid NOT NULL,
  user_id uuid REFERENCES users,
  previous_status text NOT NULL,
  status text NOT NULL,
  changed_at timestamptz(3) NOT NULL DEFAULT now(),
  FOREIGN KEY (prospect_id, dealer_id, owner_id)
    REFERENCES prospects (id, dealer_id, owner_id) ON UPDATE CASCADE
);

CREATE INDEX ON status_changes (prospect_id);

CREATE TABLE consent_changes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  prospect_id uuid NOT NULL,
  dealer_id uuid NOT NULL,
  owner_id uuid NOT NULL,
  user_id uuid REFERENCES users,
  channel text NOT NULL CHECK (channel IN ('post', 'email', 'sms')),
  address text,
  granted boolean NOT NULL,
  changed_at timestamptz(3) NOT NULL DEFAULT now(),
  FOREIGN KEY (prospect_id, dealer_id, owner_id)
    REFERENCES prospects (id, dealer_id, owner_id) ON UPDATE CASCADE
);

CREATE INDEX ON consent_changes (prospect_id);

CALL create_customer_record_policies('status_changes');
CALL create_customer_record_policies('consent_changes');
GRANT INSERT ON status_changes, consent_changes TO showlane_user, showlane_dealer;

CREATE FUNCTION record_status_change() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO status_changes (prospect_id, dealer_id, owner_id, user_id, previous_status, status)
  VALUES (NEW.id, NEW.dealer_id, NEW.owner_id, get_current_user_id(), OLD.status, NEW.status);
  RETURN NULL;
END $$;

CREATE TRIGGER record_status_change AFTER UPDATE OF status ON prospects
  FOR EACH ROW WHEN (OLD.status <> NEW.status) EXECUTE FUNCTION record_status_change();

-- Consent belongs to an address: changing a consented address withdraws the old one and grants
-- the new one. OLD is null for an insert.
CREATE FUNCTION record_consent_changes() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO consent_changes (prospect_id, dealer_id, owner_id, user_id, channel, address, granted)
  SELECT NEW.id, NEW.dealer_id, NEW.owner_id, get_current_user_id(), channel, address, granted
  FROM (VALUES
    ('email', CASE WHEN OLD.consent_email THEN OLD.email END,
      CASE WHEN NEW.consent_email THEN NEW.email END),
    ('sms', CASE WHEN OLD.consent_sms THEN OLD.phone END,
      CASE WHEN NEW.consent_sms THEN NEW.phone END),
    ('post', CASE WHEN OLD.consent_post THEN OLD.postal_address END,
      CASE WHEN NEW.consent_post THEN NEW.postal_address END)
  ) AS consented (channel, old_address, new_address)
  CROSS JOIN LATERAL (VALUES (old_address, false), (new_address, true)) AS change (address, granted)
  WHERE old_address IS DISTINCT FROM new_address AND address IS NOT NULL;
  RETURN NULL;
END $$;

CREATE TRIGGER record_consent_changes
  AFTER INSERT OR UPDATE OF consent_email, consent_sms, consent_post, email, phone, postal_address
  ON prospects
  FOR EACH ROW WHEN (NEW.erased_at IS NULL) EXECUTE FUNCTION record_consent_changes();
