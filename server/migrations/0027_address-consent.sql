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

-- Holds the addresses whose latest consent change, on any prospect, was a grant.
CREATE TABLE consented_addresses (
  channel text NOT NULL,
  address_key uuid NOT NULL,
  PRIMARY KEY (channel, address_key)
);

-- A row names no prospect or dealer. Queries reach it through the prospects that the role can see.
ALTER TABLE consented_addresses ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON consented_addresses TO showlane_dealer, showlane_region, showlane_national;
CREATE POLICY marketing_scope ON consented_addresses
  TO showlane_dealer, showlane_region, showlane_national USING (true);

CREATE FUNCTION apply_consent_change() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
DECLARE
  changed_key uuid := build_address_key(NEW.channel, NEW.address);
BEGIN
  IF NEW.granted AND changed_key IS NOT NULL THEN
    INSERT INTO consented_addresses VALUES (NEW.channel, changed_key) ON CONFLICT DO NOTHING;
  ELSE
    DELETE FROM consented_addresses WHERE channel = NEW.channel AND address_key = changed_key;
  END IF;
  RETURN NULL;
END $$;

REVOKE EXECUTE ON FUNCTION apply_consent_change FROM PUBLIC;

CREATE TRIGGER apply_consent_change AFTER INSERT ON consent_changes
  FOR EACH ROW EXECUTE FUNCTION apply_consent_change();

-- A deletion request withdraws all of the person's addresses, so that marketing cannot reach them
-- through another record.
CREATE FUNCTION withdraw_deleted_addresses() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  DELETE FROM consented_addresses
  WHERE (channel, address_key) IN (
    ('email', OLD.email_address_key), ('sms', OLD.sms_address_key), ('post', OLD.post_address_key)
  );
  RETURN NULL;
END $$;

REVOKE EXECUTE ON FUNCTION withdraw_deleted_addresses FROM PUBLIC;

CREATE TRIGGER withdraw_deleted_addresses
  AFTER UPDATE OF deletion_requested_at, erased_at ON prospects
  FOR EACH ROW WHEN (
    (OLD.deletion_requested_at IS NULL AND NEW.deletion_requested_at IS NOT NULL)
    OR (OLD.erased_at IS NULL AND NEW.erased_at IS NOT NULL)
  )
  EXECUTE FUNCTION withdraw_deleted_addresses();
