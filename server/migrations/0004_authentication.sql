-- Only the owner connection reads the secrets in these tables.

CREATE TABLE user_passwords (
  user_id uuid PRIMARY KEY REFERENCES users,
  password_hash text NOT NULL
);

-- generation is that of the newest refresh token that has been presented.
CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  generation integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL
);

CREATE INDEX ON sessions (user_id);

CREATE TABLE refresh_tokens (
  token_hash text PRIMARY KEY,
  session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
  generation integer NOT NULL
);

CREATE INDEX ON refresh_tokens (session_id);

-- The single-use links in invitation and forgotten-password e-mails.
CREATE TABLE password_links (
  token_hash text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  expires_at timestamptz(3) NOT NULL
);

CREATE INDEX ON password_links (user_id);

-- Counted here so that a limit holds across server instances. key_hash hides the e-mail address.
CREATE TABLE attempt_counters (
  key_hash text PRIMARY KEY,
  attempt_count integer NOT NULL,
  expires_at timestamptz(3) NOT NULL
);

ALTER TABLE user_passwords ENABLE ROW LEVEL SECURITY;
ALTER TABLE sessions ENABLE ROW LEVEL SECURITY;
ALTER TABLE refresh_tokens ENABLE ROW LEVEL SECURITY;
ALTER TABLE password_links ENABLE ROW LEVEL SECURITY;
ALTER TABLE attempt_counters ENABLE ROW LEVEL SECURITY;

-- Administrators see who has accepted an invitation, never a hash.
GRANT SELECT (user_id) ON user_passwords TO showlane_admin;
CREATE POLICY admin_scope ON user_passwords FOR SELECT TO showlane_admin USING (true);

-- A link sent to a previous address stops working, and reactivation revives no session.
CREATE FUNCTION revoke_user_access() RETURNS trigger
LANGUAGE plpgsql SECURITY DEFINER SET search_path = public, pg_temp AS $$
BEGIN
  DELETE FROM password_links WHERE user_id = NEW.id;
  DELETE FROM sessions WHERE user_id = NEW.id AND NOT NEW.active;
  RETURN NULL;
END $$;

REVOKE EXECUTE ON FUNCTION revoke_user_access FROM PUBLIC;

CREATE TRIGGER revoke_user_access AFTER UPDATE OF active, email ON users
  FOR EACH ROW WHEN (NOT NEW.active OR OLD.email IS DISTINCT FROM NEW.email)
  EXECUTE FUNCTION revoke_user_access();

-- Switches the current transaction to the session's user and returns that user.
-- Returns no row, and switches nothing, if the session has ended or the user is inactive.
CREATE FUNCTION assume_session_user(session_id uuid)
RETURNS TABLE (id uuid, org_id uuid, role text, name text, org_level text, time_zone text)
LANGUAGE plpgsql ROWS 1 AS $$
BEGIN
  SELECT users.id, users.org_id, users.role, users.name, organisations.level, organisations.time_zone
  INTO id, org_id, role, name, org_level, time_zone
  FROM sessions
  JOIN users ON users.id = sessions.user_id
  JOIN organisations ON organisations.id = users.org_id
  WHERE sessions.id = session_id AND sessions.expires_at > now() AND users.active;

  IF FOUND THEN
    PERFORM
      set_config('showlane.user_id', id::text, true),
      set_config('showlane.org_id', org_id::text, true),
      set_config('showlane.user_role', role, true),
      set_config('role', 'showlane_' || CASE
        WHEN role IN ('manager', 'director') THEN org_level
        WHEN role = 'admin' THEN 'admin'
        ELSE 'user'
      END, true);
    RETURN NEXT;
  END IF;
END $$;

REVOKE EXECUTE ON FUNCTION assume_session_user FROM PUBLIC;
