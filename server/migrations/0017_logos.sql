-- organisations.branding refers to a logo by logo_id. A logo never changes, so it can be cached.
CREATE TABLE logos (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  content_type text NOT NULL CHECK (content_type IN ('image/png', 'image/jpeg')),
  content bytea NOT NULL
);

ALTER TABLE logos ENABLE ROW LEVEL SECURITY;
GRANT SELECT ON logos TO showlane_member;
GRANT INSERT ON logos TO showlane_admin;
CREATE POLICY member_scope ON logos TO showlane_member USING (true);
