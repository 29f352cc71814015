-- Marketing consent belongs to an address, which several prospects at several dealers may share.
-- An address key is a fixed-size digest, so that joining and grouping a million of them is fast.

-- Phone numbers and e-mail addresses are stored normalised. Postal addresses are free text, so
-- their key ignores case, punctuation and line breaks.
CREATE FUNCTION build_address_key(channel text, address text) RETURNS uuid
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN md5(CASE channel
  WHEN 'post' THEN nullif(trim(regexp_replace(lower(address), '[[:space:][:punct:]]+', ' ', 'g')), '')
  ELSE address
END)::uuid;

ALTER TABLE prospects
  ADD phone_may_be_mobile boolean NOT NULL DEFAULT true,
  ADD email_address_key uuid GENERATED ALWAYS AS (build_address_key('email', email)) STORED,
  ADD sms_address_key uuid GENERATED ALWAYS AS (build_address_key('sms', phone)) STORED,
  ADD post_address_key uuid GENERATED ALWAYS AS (build_address_key('post', postal_address)) STORED;

CREATE INDEX ON prospects (email_address_key) WHERE consent_email;
CREATE INDEX ON prospects (sms_address_key) WHERE consent_sms;
CREATE INDEX ON prospects (post_address_key) WHERE post_address_key IS NOT NULL;

-- is_consented is the latest grant or withdrawal for the address, on any prospect. Until a second
-- prospect has had the address, it equals the only prospect's own flag. Queries therefore read
-- just the few rows with is_shared, which stays true.
CREATE TABLE contact_addresses (
  channel text NOT NULL,
  address_key uuid NOT NULL,
  prospect_count integer NOT NULL DEFAULT 1,
  is_shared boolean NOT NULL DEFAULT false,
  is_consented boolean NOT NULL,
  PRIMARY KEY (channel, address_key)
);

CREATE INDEX ON contact_addresses (channel, address_key) INCLUDE (is_consented) WHERE is_shared;

-- A row names no prospect or dealer. Queries reach it through the prospects that the role can see.
ALTER TABLE contact_addresses ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON contact_addresses TO showlane_dealer, showlane_region, showlane_national;
CREATE POLICY marketing_scope ON contact_addresses
  TO showlane_dealer, showlane_region, showlane_national USING (true);

-- OLD is null for an insert. A new prospect without consent withdraws nothing. A deletion withdraws
-- all of the person's addresses, so that marketing cannot reach them through another record.
CREATE FUNCTION update_contact_addresses() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  change record;
  is_deletion boolean := num_nonnulls(NEW.deletion_requested_at, NEW.erased_at)
    > num_nonnulls(OLD.deletion_requested_at, OLD.erased_at);
BEGIN
  FOR change IN
    SELECT * FROM (VALUES
      ('email', OLD.email_address_key, NEW.email_address_key, OLD.consent_email, NEW.consent_email),
      ('sms', OLD.sms_address_key, NEW.sms_address_key, OLD.consent_sms, NEW.consent_sms),
      ('post', OLD.post_address_key, NEW.post_address_key, OLD.consent_post, NEW.consent_post)
    ) AS changes (channel, old_key, new_key, had_consent, has_consent)
  LOOP
    IF change.old_key = change.new_key THEN
      UPDATE contact_addresses SET is_consented = change.has_consent AND NOT is_deletion
      WHERE channel = change.channel AND address_key = change.old_key
        AND (change.had_consent <> change.has_consent OR is_deletion);
      CONTINUE;
    END IF;

    IF change.old_key IS NOT NULL THEN
      DELETE FROM contact_addresses
      WHERE channel = change.channel AND address_key = change.old_key AND prospect_count = 1;

      UPDATE contact_addresses SET
        prospect_count = prospect_count - 1,
        is_consented = is_consented AND NOT change.had_consent AND NOT is_deletion
      WHERE channel = change.channel AND address_key = change.old_key;
    END IF;

    IF change.new_key IS NOT NULL THEN
      INSERT INTO contact_addresses AS stored (channel, address_key, is_consented)
      VALUES (change.channel, change.new_key, change.has_consent)
      ON CONFLICT (channel, address_key) DO UPDATE SET
        prospect_count = stored.prospect_count + 1,
        is_shared = true,
        is_consented = stored.is_consented OR change.has_consent;
    END IF;
  END LOOP;
  RETURN NULL;
END $$;

REVOKE EXECUTE ON FUNCTION update_contact_addresses FROM PUBLIC;

CREATE TRIGGER update_contact_addresses
  AFTER INSERT OR UPDATE OF email, phone, postal_address, consent_email, consent_sms, consent_post,
    deletion_requested_at, erased_at
  ON prospects
  FOR EACH ROW EXECUTE FUNCTION update_contact_addresses();
