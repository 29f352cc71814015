-- One database role per visibility scope, so that each policy is a single indexable condition.
-- showlane_member holds what every signed-in user may do; showlane_staff what all but
-- administrators may do.

CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS btree_gist;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Roles belong to the cluster, so another database may have created them, possibly concurrently.
DO $$
DECLARE
  role_definition record;
BEGIN
  FOR role_definition IN
    SELECT * FROM (VALUES
      ('showlane_member', ''),
      ('showlane_admin', 'IN ROLE showlane_member'),
      ('showlane_staff', 'IN ROLE showlane_member'),
      ('showlane_user', 'IN ROLE showlane_staff'),
      ('showlane_dealer', 'IN ROLE showlane_staff'),
      ('showlane_region', 'IN ROLE showlane_staff'),
      ('showlane_national', 'IN ROLE showlane_staff')
    ) AS definitions (name, membership)
  LOOP
    BEGIN
      IF to_regrole(role_definition.name) IS NULL THEN
        EXECUTE format('CREATE ROLE %I NOLOGIN %s', role_definition.name, role_definition.membership);
      END IF;
      IF NOT pg_has_role(role_definition.name, 'USAGE') THEN
        EXECUTE format('GRANT %I TO CURRENT_USER', role_definition.name);
      END IF;
    EXCEPTION WHEN duplicate_object OR unique_violation THEN
      NULL;
    END;
  END LOOP;
END $$;

-- An unset setting reads '' on a reused connection.
CREATE FUNCTION get_current_user_id() RETURNS uuid
LANGUAGE sql STABLE PARALLEL SAFE
RETURN nullif(current_setting('showlane.user_id', true), '')::uuid;

CREATE FUNCTION get_current_org_id() RETURNS uuid
LANGUAGE sql STABLE PARALLEL SAFE
RETURN nullif(current_setting('showlane.org_id', true), '')::uuid;

CREATE FUNCTION get_current_user_role() RETURNS text
LANGUAGE sql STABLE PARALLEL SAFE
RETURN nullif(current_setting('showlane.user_role', true), '');

CREATE FUNCTION set_updated_at() RETURNS trigger
LANGUAGE plpgsql AS $$
BEGIN
  NEW.updated_at := now();
  RETURN NEW;
END $$;
