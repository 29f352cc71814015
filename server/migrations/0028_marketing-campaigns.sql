-- The three outcome counts change in the same statement as the messages that they count.
CREATE TABLE marketing_campaigns (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  created_by uuid NOT NULL REFERENCES users,
  name text NOT NULL,
  channel text NOT NULL CHECK (channel IN ('post', 'email', 'sms')),
  segment jsonb NOT NULL DEFAULT '{}',
  subject text NOT NULL DEFAULT '',
  body text NOT NULL DEFAULT '',
  state text NOT NULL DEFAULT 'draft' CHECK (state IN ('draft', 'sending', 'sent', 'failed')),
  recipient_count integer NOT NULL DEFAULT 0,
  sent_count integer NOT NULL DEFAULT 0,
  failed_count integer NOT NULL DEFAULT 0,
  skipped_count integer NOT NULL DEFAULT 0,
  sent_at timestamptz(3),
  created_at timestamptz(3) NOT NULL DEFAULT now()
);

CREATE INDEX ON marketing_campaigns (org_id, created_at, id);
CREATE INDEX ON marketing_campaigns (created_at, id);
CREATE INDEX ON marketing_campaigns (id) WHERE state = 'sending';

ALTER TABLE marketing_campaigns ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE, DELETE ON marketing_campaigns
  TO showlane_dealer, showlane_region, showlane_national;
CREATE POLICY own_scope ON marketing_campaigns TO showlane_dealer, showlane_region, showlane_national
  USING (org_id = (SELECT get_current_org_id()));
CREATE POLICY region_scope ON marketing_campaigns FOR SELECT TO showlane_region
  USING (org_id = ANY (ARRAY(SELECT id FROM current_region_dealers)));
CREATE POLICY national_scope ON marketing_campaigns FOR SELECT TO showlane_national USING (true);

-- 12 letters and digits hold 71 random bits, and keep the link in an SMS short.
CREATE FUNCTION generate_opt_out_token() RETURNS text
LANGUAGE sql VOLATILE
RETURN left(translate(encode(sha256(uuid_send(gen_random_uuid())), 'base64'), '+/', ''), 12);

-- A message holds no name or address: both are read from the prospect when it is sent.
-- "skipped" means that consent was gone by then, and "exported" that it is in an address file.
CREATE TABLE messages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  campaign_id uuid NOT NULL REFERENCES marketing_campaigns,
  prospect_id uuid NOT NULL REFERENCES prospects,
  channel text NOT NULL,
  address_key uuid,
  opt_out_token text NOT NULL UNIQUE DEFAULT generate_opt_out_token(),
  provider_id text,
  state text NOT NULL DEFAULT 'queued'
    CHECK (state IN ('queued', 'sending', 'sent', 'delivered', 'failed', 'skipped', 'exported')),
  failure_reason text CHECK (failure_reason IN ('rejected', 'unavailable', 'unconfirmed')),
  attempt_count integer NOT NULL DEFAULT 0,
  next_attempt_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (campaign_id, address_key)
);

CREATE INDEX ON messages (campaign_id, state, next_attempt_at);
CREATE INDEX ON messages (prospect_id);

ALTER TABLE messages ENABLE ROW LEVEL SECURITY;
GRANT SELECT, INSERT, UPDATE ON messages TO showlane_dealer, showlane_region, showlane_national;
CREATE POLICY read_scope ON messages FOR SELECT TO showlane_dealer, showlane_region, showlane_national
  USING (campaign_id IN (SELECT id FROM marketing_campaigns));
CREATE POLICY send_scope ON messages FOR INSERT TO showlane_dealer, showlane_region, showlane_national
  WITH CHECK (campaign_id IN (SELECT id FROM marketing_campaigns WHERE org_id = get_current_org_id()));
CREATE POLICY retry_scope ON messages FOR UPDATE TO showlane_dealer, showlane_region, showlane_national
  USING (campaign_id IN (SELECT id FROM marketing_campaigns WHERE org_id = get_current_org_id()));

-- An address key can be matched to a known address, and a provider's id to the provider's log.
CREATE FUNCTION erase_message_identifiers() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  UPDATE messages SET address_key = NULL, provider_id = NULL WHERE prospect_id = NEW.id;
  RETURN NULL;
END $$;

REVOKE EXECUTE ON FUNCTION erase_message_identifiers FROM PUBLIC;

CREATE TRIGGER erase_message_identifiers AFTER UPDATE OF erased_at ON prospects
  FOR EACH ROW WHEN (NEW.erased_at IS NOT NULL) EXECUTE FUNCTION erase_message_identifiers();
